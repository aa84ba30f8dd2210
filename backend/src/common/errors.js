import { formatCount } from './format.js';

/** An error that the editor can fix. The command line prints its message without a stack trace. */
export class InputError extends Error {}

/** Input past a stated limit, which is refused without the slower checks. */
export class LimitError extends InputError {}

function formatProblem({ file, row, column, message }) {
  const location = [file, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ');
  return `${location}: ${message}`;
}

function compareProblems(first, second) {
  return first.file.localeCompare(second.file, 'en') || (first.row ?? 0) - (second.row ?? 0);
}

/** Holds every problem of a source directory, each as { file, row, column, message }. */
export class InvalidContentError extends InputError {
  constructor(problems) {
    const sortedProblems = problems.toSorted(compareProblems);
    const summary = `Found ${formatCount(problems.length, 'problem')}. Nothing was written.`;
    super([...sortedProblems.map(formatProblem), '', summary].join('\n'));
    this.problems = sortedProblems;
  }
}
