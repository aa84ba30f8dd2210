import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { InputError } from '../../../common/errors.js';
import { findHeader, HEADER_SEARCH_ROW_COUNT, MAX_SHEET_ROW_COUNT } from './header.js';

const DELIMITERS = [',', ';', '\t'];

/** The delimiter is the one that reveals the most known columns. For a single column, the one that splits least. */
function chooseDelimiter(text, table) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data: rows } = Papa.parse(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT });
    return { delimiter, knownColumnCount: findHeader(rows, table).knownColumnCount, cellCount: rows.flat().length };
  });
  candidates.sort(
    (first, second) => second.knownColumnCount - first.knownColumnCount || first.cellCount - second.cellCount,
  );
  return candidates[0].delimiter;
}

export function readCsvSheets(buffer, table) {
  if (!isUtf8(buffer) || buffer.includes(0)) {
    throw new InputError(
      'The file is not UTF-8 text. In Excel choose File > Save As > "CSV UTF-8", in LibreOffice choose the character ' +
        'set "Unicode (UTF-8)", or save it as .xlsx.',
    );
  }

  const text = new TextDecoder().decode(buffer).replace(/\r+\n|\r/g, '\n');
  const delimiter = chooseDelimiter(text, table);
  const { data: rows, errors } = Papa.parse(text, { delimiter, newline: '\n', preview: MAX_SHEET_ROW_COUNT + 1 });
  if (errors.length > 0) {
    const error = new InputError(
      'A cell that starts with a quotation mark does not end with one. Write a quotation mark inside such a cell twice.',
    );
    throw Object.assign(error, { rowNumber: errors[0].row + 1 });
  }
  return [{ rows }];
}
