import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { prune } from '../src/modules/publishing/index.js';
import { createPublishedProject, DELPHI_ROW, SECOND_SITE_FILES, SITES_HEADER } from './support/project.js';

const getDate = (day) => new Date(Date.UTC(2026, 0, day));
const pruneOnDay = ({ outputDirectory }, day) => prune({ outputDirectory, now: getDate(day) });

async function publishTitle(project, title, day) {
  project.writeFiles({ 'delphi/points.csv': `code,title_en\n1,${title}` });
  await project.publish({ now: getDate(day) });
  return project.getOutputPath(`sites/delphi/${project.readSite().detailsKey}`);
}

/** The first details file is written on day 1 and becomes unreferenced on day 20. */
async function createEditedProject() {
  const project = await createPublishedProject({}, { now: getDate(1) });
  const oldDetailsPath = await publishTitle(project, 'Temple', 1);
  await publishTitle(project, 'Stoa', 20);
  return { project, oldDetailsPath };
}

test('keeps an old file that has been unreferenced for 6 days', async () => {
  const { project, oldDetailsPath } = await createEditedProject();
  await pruneOnDay(project, 26);

  assert.equal(existsSync(oldDetailsPath), true);
});

test('deletes only the file that has been unreferenced for 7 days', async () => {
  const { project, oldDetailsPath } = await createEditedProject();
  const { deletedCount } = await pruneOnDay(project, 27);

  assert.deepEqual([deletedCount, existsSync(oldDetailsPath)], [1, false]);
});

test('counts the 7 days again after a rollback', async () => {
  const { project, oldDetailsPath } = await createEditedProject();
  await publishTitle(project, 'Temple', 21);
  await publishTitle(project, 'Stoa', 30);
  await pruneOnDay(project, 31);

  assert.equal(existsSync(oldDetailsPath), true);
});

test('deletes the directory of a removed site', async () => {
  const project = await createPublishedProject(SECOND_SITE_FILES);
  project.writeFiles({ 'sites.csv': `${SITES_HEADER}\n${DELPHI_ROW}` });
  await project.publish({ removedSlugs: ['argos'], now: getDate(1) });
  await pruneOnDay(project, 8);

  assert.equal(existsSync(project.getOutputPath('sites/argos')), false);
});

test('keeps the files of both versions after a publish that stopped before the catalogue', async () => {
  const project = await createPublishedProject();
  const oldCatalogue = readFileSync(project.getOutputPath('catalogue.json'));
  await publishTitle(project, 'Stoa', 1);
  writeFileSync(project.getOutputPath('catalogue.json'), oldCatalogue);
  await pruneOnDay(project, 2);

  assert.equal((await pruneOnDay(project, 30)).deletedCount, 0);
});

test('keeps a file that the publisher did not write', async () => {
  const project = await createPublishedProject();
  writeFileSync(project.getOutputPath('sites/delphi/notes.txt'), '');
  await pruneOnDay(project, 1);

  assert.equal((await pruneOnDay(project, 30)).deletedCount, 0);
});

test('refuses to run without a catalogue', async () => {
  const project = await createPublishedProject();
  rmSync(project.getOutputPath('catalogue.json'));

  await assert.rejects(pruneOnDay(project, 1), /catalogue.json is missing or damaged/);
});
