import ExcelJS from 'exceljs';
import { InputError } from '../../../common/errors.js';
import { createRowLimitError, MAX_SHEET_ROW_COUNT } from './header.js';

// Formatting rules and drawings hold no content, and a validation rule on a whole column expands to a million cells.
const IGNORED_NODES = ['dataValidations', 'conditionalFormatting', 'drawing', 'picture', 'tableParts', 'extLst'];

/** Returns the cell's text, or { problem } when the cell holds a value that cannot be what the editor typed. */
function readCellValue(value) {
  if (value === null || value === undefined) return '';
  if (typeof value !== 'object') return String(value);
  if (value instanceof Date) return { problem: 'The cell holds a date. Format it as text and type the value again.' };
  if (value.error) return { problem: `The cell holds the spreadsheet error ${value.error}.` };
  if (value.richText) return value.richText.map((run) => run.text).join('');
  return readCellValue(value.hyperlink ? value.text : value.result);
}

function readRows(worksheet) {
  const rows = Array.from({ length: worksheet.rowCount }, () => []);
  worksheet.eachRow((row, rowNumber) => {
    rows[rowNumber - 1] = Array.from({ length: row.cellCount }, (_, index) => {
      const cell = row.getCell(index + 1);
      return readCellValue(cell.formula ? cell.result : cell.value);
    });
  });
  return rows;
}

export async function readXlsxSheets(buffer, table) {
  const workbook = new ExcelJS.Workbook();
  try {
    await workbook.xlsx.load(buffer, { maxRows: MAX_SHEET_ROW_COUNT, ignoreNodes: IGNORED_NODES });
  } catch (error) {
    if (error.message.startsWith('Max row count')) throw createRowLimitError(table);
    throw new InputError('The file is not a readable workbook. Save it again as .xlsx, without a password.');
  }
  return workbook.worksheets
    .filter((worksheet) => worksheet.state !== 'hidden' && worksheet.state !== 'veryHidden')
    .map((worksheet) => ({ name: worksheet.name, rows: readRows(worksheet) }));
}
