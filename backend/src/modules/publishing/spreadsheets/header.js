import { closest, distance } from 'fastest-levenshtein';
import { LimitError } from '../../../common/errors.js';
import { formatNumber } from '../../../common/format.js';

export const HEADER_SEARCH_ROW_COUNT = 50;
/** Counts empty rows too, so it is far above the limit of any table. Reading stops here. */
export const MAX_SHEET_ROW_COUNT = 20_000;

const MAX_COLUMN_NAME_LENGTH = 40;
const MAX_SUGGESTION_DISTANCE = 3;
const COMMENT_COLUMN_PATTERN = /^#|^(note|comment|remark)s?$/;

export function createRowLimitError(table) {
  const limit = table.rowLimit ? `${formatNumber(table.rowLimit.count)} ${table.rowLimit.unit}, and ` : '';
  return new LimitError(
    `The file has too many rows. The limit is ${limit}${formatNumber(MAX_SHEET_ROW_COUNT)} rows including empty ones.`,
  );
}

export function normalizeColumnName(cell) {
  if (typeof cell !== 'string') return '';
  return cell
    .trim()
    .slice(0, MAX_COLUMN_NAME_LENGTH)
    .toLowerCase()
    .replace(/[\s_-]+/g, '_');
}

export function isCommentColumn(name = '') {
  return COMMENT_COLUMN_PATTERN.test(name);
}

/** The header is the first row with the most known columns, so titles and notes above it are skipped. */
export function findHeader(rows, table) {
  const knownColumnCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells) => {
    const names = new Set(cells.map(normalizeColumnName));
    return table.columns.filter((column) => names.has(column)).length;
  });
  const knownColumnCount = Math.max(0, ...knownColumnCounts);
  return { rowIndex: knownColumnCounts.indexOf(knownColumnCount), knownColumnCount };
}

function describeUnknownColumn(name, table) {
  const suggestion = closest(name, table.columns);
  return distance(name, suggestion) <= MAX_SUGGESTION_DISTANCE
    ? `Unknown column. Did you mean "${suggestion}"?`
    : `Unknown column. To keep a column of notes, start its name with "#".`;
}

/** Returns { column, message } for each unknown, repeated or missing column. */
export function findHeaderProblems(names, table) {
  const problems = [];
  for (const [index, column] of names.entries()) {
    if (column === '' || isCommentColumn(column)) continue;
    if (!table.columns.includes(column)) problems.push({ column, message: describeUnknownColumn(column, table) });
    else if (names.indexOf(column) < index) problems.push({ column, message: 'The column appears twice.' });
  }
  for (const column of table.requiredColumns) {
    if (!names.includes(column)) problems.push({ column, message: 'This required column is missing.' });
  }
  return problems;
}
