import { CONTENT_LANGUAGES } from '@meandros/protocol';
import { InputError, LimitError } from '../../../common/errors.js';

const LIST_SEPARATOR = /[|\n]/;

const parseText = (text) => text;

/** One data row. A read that fails adds a located problem and returns undefined, so one run finds every problem. */
export class Row {
  constructor({ file, number, cellsByColumn, problems }) {
    this.file = file;
    this.number = number;
    this.cellsByColumn = cellsByColumn;
    this.problems = problems;
  }

  has(column) {
    return Boolean(this.cellsByColumn.get(column));
  }

  getLocation(column) {
    return { file: this.file, row: this.number, column };
  }

  addProblem(column, message) {
    this.problems.push({ ...this.getLocation(column), message });
  }

  /** parse(text, location) returns the value or throws an InputError. */
  read(column, parse = parseText) {
    const cell = this.cellsByColumn.get(column);
    if (cell?.problem) return this.addProblem(column, cell.problem);
    return cell ? this.#parseCell(column, cell, parse) : undefined;
  }

  readList(column, parse, { isRequired } = {}) {
    const items = (this.read(column) ?? '')
      .split(LIST_SEPARATOR)
      .map((item) => item.trim())
      .filter(Boolean);
    if (isRequired && this.has(column) && items.length === 0) this.addProblem(column, 'The list is empty.');
    return items.map((item) => this.#parseCell(column, item, parse)).filter((value) => value !== undefined);
  }

  /** Reads the columns <prefix>_<language> into a map by language. */
  readLanguages(prefix, parse) {
    const entries = CONTENT_LANGUAGES.map((language) => [language, this.read(`${prefix}_${language}`, parse)]);
    return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
  }

  /** Reports each empty cell of a group that must be filled together or not at all. */
  requireTogether(columns) {
    const filledColumn = columns.find((column) => this.has(column));
    if (!filledColumn) return;
    for (const column of columns) {
      if (!this.has(column)) this.addProblem(column, `A value is required because ${filledColumn} has one.`);
    }
  }

  #parseCell(column, text, parse) {
    try {
      return parse(text, this.getLocation(column));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      this.problems.push({ ...this.getLocation(column), message: error.message, isLimit: error instanceof LimitError });
      return undefined;
    }
  }
}
