import { readFileSync } from 'node:fs';
import { InputError, LimitError } from '../../../common/errors.js';
import { formatBytes, formatNumber } from '../../../common/format.js';
import {
  createRowLimitError,
  findHeader,
  findHeaderProblems,
  isCommentColumn,
  MAX_SHEET_ROW_COUNT,
  normalizeColumnName,
} from './header.js';
import { readCsvSheets } from './readCsvSheets.js';
import { Row } from './Row.js';

const MAX_SPREADSHEET_BYTES = 100_000_000;

async function readSheets(file, table) {
  if (file.sizeBytes > MAX_SPREADSHEET_BYTES) {
    throw new LimitError(
      `The file is ${formatBytes(file.sizeBytes)}. The limit is ${formatBytes(MAX_SPREADSHEET_BYTES)} a spreadsheet.`,
    );
  }
  const buffer = readFileSync(file.absolutePath);
  if (file.extension === 'csv') return readCsvSheets(buffer, table);

  // ExcelJS is slow to load, so a source without workbooks does not load it.
  const { readXlsxSheets } = await import('./readXlsxSheets.js');
  return readXlsxSheets(buffer, table);
}

function chooseSheet(sheets, table) {
  const candidates = sheets
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows, table) }))
    .filter(({ header }) => header.knownColumnCount > 0)
    .sort((first, second) => second.header.knownColumnCount - first.header.knownColumnCount);

  if (candidates.length === 0) {
    const expectedColumns = table.requiredColumns.join(', ') || table.columns[0];
    throw new InputError(`No header row was found. Expected a row of column names such as: ${expectedColumns}.`);
  }
  if (candidates[1]?.header.knownColumnCount >= Math.max(table.requiredColumns.length, 1)) {
    throw new InputError(
      `Both sheets "${candidates[0].name}" and "${candidates[1].name}" have this table's columns. Delete or hide one.`,
    );
  }
  return candidates[0];
}

function isFilled(cell) {
  return typeof cell !== 'string' || cell.trim() !== '';
}

function cleanCell(cell) {
  if (typeof cell !== 'string') return cell;
  // A parsed cell is a slice that keeps the whole file's text in memory, so it is copied.
  return structuredClone(cell.replace(/\r\n?/g, '\n').trim().normalize('NFC'));
}

function createRow({ file, number, cells, names, table, problems }) {
  const row = new Row({ file, number, cellsByColumn: new Map(), problems });
  for (const [index, cell] of cells.entries()) {
    if (!isFilled(cell)) continue;
    if (names[index]) row.cellsByColumn.set(names[index], cleanCell(cell));
    else row.addProblem(String(index + 1), 'The cell has a value, but its column has no name.');
  }
  for (const column of table.requiredColumns) {
    if (names.includes(column) && !row.has(column)) row.addProblem(column, 'A value is required.');
  }
  return row;
}

function readRows({ rows, header }, { file, table, problems }) {
  if (rows.length > MAX_SHEET_ROW_COUNT) throw createRowLimitError(table);

  const names = rows[header.rowIndex].map(normalizeColumnName);
  const dataRows = rows
    .map((cells, index) => ({ cells, number: index + 1 }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some((cell, index) => isFilled(cell) && !isCommentColumn(names[index])));

  if (dataRows.length === 0 && table.isEmptyInvalid) throw new InputError('The file has no rows below its header.');
  if (dataRows.length > table.rowLimit?.count) {
    const { count, unit } = table.rowLimit;
    throw new LimitError(
      `The file has ${formatNumber(dataRows.length)} rows. The limit is ${formatNumber(count)} ${unit}.`,
    );
  }
  for (const problem of findHeaderProblems(names, table)) problems.push({ file, row: header.rowIndex + 1, ...problem });
  return dataRows.map(({ cells, number }) => createRow({ file, number, cells, names, table, problems }));
}

/** Returns the data rows of a .csv or .xlsx file, or undefined when it is unreadable. Problems go into problems. */
export async function readSpreadsheet(file, table, problems) {
  try {
    const sheet = chooseSheet(await readSheets(file, table), table);
    return readRows(sheet, { file: file.relativePath, table, problems });
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    problems.push({
      file: file.relativePath,
      row: error.rowNumber,
      message: error.message,
      isLimit: error instanceof LimitError,
    });
    return undefined;
  }
}
