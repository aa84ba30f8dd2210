import ExcelJS from 'exceljs';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertProblem, publishPoints } from './support/project.js';

const POINTS = 'delphi/points.xlsx';
const HEADER = ['code', 'title_en'];

async function createWorkbookFiles(...sheets) {
  const workbook = new ExcelJS.Workbook();
  for (const rows of sheets) workbook.addWorksheet().addRows(rows);
  return { 'delphi/points.csv': null, [POINTS]: Buffer.from(await workbook.xlsx.writeBuffer()) };
}

const TITLE_CELLS = {
  'plain text': 'Temple of Apollo',
  'rich text': { richText: [{ text: 'Temple of ' }, { text: 'Apollo', font: { italic: true } }] },
  'a link': { text: 'Temple of Apollo', hyperlink: 'https://example.org' },
  'a formula': { formula: '"Temple of "&"Apollo"', result: 'Temple of Apollo' },
};

for (const [description, cell] of Object.entries(TITLE_CELLS)) {
  test(`reads the text of a cell with ${description}`, async () => {
    const [point] = await publishPoints(await createWorkbookFiles([HEADER, [12, cell]]));

    assert.deepEqual([point.code, point.titles.en], [12, 'Temple of Apollo']);
  });
}

test('keeps line breaks in a cell', async () => {
  const [point] = await publishPoints(
    await createWorkbookFiles([
      [...HEADER, 'text_en'],
      [1, 'Temple', 'One\nTwo'],
    ]),
  );

  assert.equal(point.texts.en, 'One\nTwo');
});

test('finds the table behind a sheet of notes', async () => {
  const [point] = await publishPoints(await createWorkbookFiles([['Read me first']], [HEADER, [1, 'Temple']]));

  assert.equal(point.titles.en, 'Temple');
});

test('numbers rows from the top of the sheet', async () => {
  const files = await createWorkbookFiles([['Delphi'], [], [null, ...HEADER], [], [null, 0, 'Temple']]);

  await assertProblem(files, [POINTS, 5, 'code'], /from 1 to 9999/);
});

test('reports two sheets that both hold the table', async () => {
  await assertProblem(await createWorkbookFiles([HEADER, [1, 'Old']], [HEADER, [1, 'New']]), [POINTS], /Both sheets/);
});

test('reports a cell that the spreadsheet turned into a date', async () => {
  await assertProblem(
    await createWorkbookFiles([HEADER, [1, new Date(2026, 0, 2)]]),
    [POINTS, 2, 'title_en'],
    /holds a date/,
  );
});

test('reports a formula error', async () => {
  const files = await createWorkbookFiles([HEADER, [1, { formula: 'A0', result: { error: '#REF!' } }]]);

  await assertProblem(files, [POINTS, 2, 'title_en'], /#REF!/);
});

test('reports a damaged workbook', () =>
  assertProblem({ 'delphi/points.csv': null, [POINTS]: 'code,title_en' }, [POINTS], /not a readable workbook/));

test('reports a table that exists in both formats', () =>
  assertProblem({ [POINTS]: '' }, ['delphi/points.csv'], /Both points.csv and points.xlsx/));
