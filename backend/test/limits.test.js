import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { test } from 'node:test';
import { assertProblem, DELPHI_ROW, findProblems, Project, publishPoints, SITES_HEADER } from './support/project.js';

const POINTS = 'delphi/points.csv';

function createCsv(header, rowCount, createRow) {
  return [header, ...Array.from({ length: rowCount }, (_, index) => createRow(index + 1))].join('\n');
}

const createPointsCsv = (pointCount) => createCsv('code,title_en', pointCount, (code) => `${code},Temple`);

test('accepts 2,000 points', async () => {
  assert.equal((await publishPoints({ [POINTS]: createPointsCsv(2000) })).length, 2000);
});

test('refuses 2,001 points', () =>
  assertProblem({ [POINTS]: createPointsCsv(2001) }, [POINTS], /limit is 2,000 points a site/));

test('stops reading a file that is far beyond the limit', () =>
  assertProblem({ [POINTS]: createPointsCsv(100_000) }, [POINTS], /too many rows. The limit is 2,000 points a site/));

test('refuses 401 sites', () => {
  const sitesCsv = createCsv(SITES_HEADER, 401, (number) => `${number}-${DELPHI_ROW}`);
  return assertProblem({ 'sites.csv': sitesCsv }, ['sites.csv'], /limit is 400 sites/);
});

test('refuses a catalogue whose texts exceed 8 MB', () => {
  const sitesCsv = `${SITES_HEADER},description_en\n${DELPHI_ROW},${'a'.repeat(8_000_000)}`;
  return assertProblem({ 'sites.csv': sitesCsv }, ['sites.csv'], /limit is 8 MB/);
});

test('refuses a catalogue that exceeds 8 MB only with its generated fields', () => {
  const sitesCsv = `${SITES_HEADER},description_en\n${DELPHI_ROW},${'a'.repeat(7_999_800)}`;
  return assertProblem({ 'sites.csv': sitesCsv }, ['sites.csv'], /limit is 8 MB/);
});

test('refuses a file above 200 MB', async () => {
  const project = new Project({ [POINTS]: 'code,title_en,video\n1,Temple,long.mp4', 'delphi/long.mp4': '' });
  truncateSync(`${project.sourceDirectory}/delphi/long.mp4`, 200_000_001);

  assert.match((await findProblems(project))[0].message, /limit is 200 MB a file/);
});

test('refuses input past a limit without opening any media', () =>
  assertProblem({ [POINTS]: createPointsCsv(2001), 'delphi/cover.jpg': 'not an image' }, [POINTS], /limit/));
