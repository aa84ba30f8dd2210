import assert from 'node:assert/strict';
import { existsSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  createImage,
  createPublishedProject,
  DELPHI_ROW,
  findProblems,
  JPEG,
  Project,
  SECOND_SITE_FILES,
  SITES_HEADER,
} from './support/project.js';

const ORIGINAL_POINTS = { 'delphi/points.csv': 'code,title_en\n1,Temple' };
const EDITED_POINTS = { 'delphi/points.csv': 'code,title_en\n1,Temple of Apollo' };
const ONE_SITE = { 'sites.csv': `${SITES_HEADER}\n${DELPHI_ROW}` };
const now = new Date('2026-05-01T10:00:00Z');
const UNIX_SECONDS = now.getTime() / 1000;

test('unchanged content changes no file', async () => {
  const project = await createPublishedProject({}, { now });
  const expectedSnapshot = project.snapshotOutput();
  await project.publish();

  assert.deepEqual(project.snapshotOutput(), expectedSnapshot);
});

test('a lost cache changes no version', async () => {
  const project = await createPublishedProject({}, { now });
  rmSync(project.getOutputPath('.publisher'), { recursive: true });

  assert.equal((await project.publish()).version, UNIX_SECONDS);
});

test('a text edit converts no media', async () => {
  const project = await createPublishedProject();
  project.writeFiles(EDITED_POINTS);

  assert.equal((await project.publish()).convertedCount, 0);
});

test('an image that was saved again with the same bytes is not converted', async () => {
  const project = await createPublishedProject();
  project.writeFiles({ 'delphi/cover.jpg': JPEG });

  assert.equal((await project.publish()).convertedCount, 0);
});

test('an image replaced under the same size and mtime is converted', async () => {
  const createCover = async (color) => ({
    'delphi/cover.jpg': Buffer.concat([await createImage({ color }).jpeg().toBuffer()], 1000),
  });
  const project = new Project();
  const coverKeys = new Set();
  for (const color of ['red', 'blue']) {
    project.writeFiles(await createCover(color));
    utimesSync(`${project.sourceDirectory}/delphi/cover.jpg`, now, now);
    await project.publish();
    coverKeys.add(project.readSite().coverImageKey);
  }

  assert.equal(coverKeys.size, 2);
});

test('an edit raises the version of its own site and of the catalogue only', async () => {
  const project = await createPublishedProject(SECOND_SITE_FILES, { now });
  project.writeFiles(EDITED_POINTS);
  await project.publish({ now });
  const { version, sites } = project.readCatalogue();

  assert.deepEqual(
    [version, ...sites.map((site) => site.contentVersion)],
    [UNIX_SECONDS + 1, UNIX_SECONDS + 1, UNIX_SECONDS],
  );
});

test('a version rises even when the clock went back', async () => {
  const project = await createPublishedProject({}, { now });
  project.writeFiles(EDITED_POINTS);

  assert.equal((await project.publish({ now: new Date(0) })).version, UNIX_SECONDS + 1);
});

test('publishing an earlier source restores its files under a higher version', async () => {
  const project = await createPublishedProject(ORIGINAL_POINTS, { now });
  const originalSite = project.readSite();
  for (const files of [EDITED_POINTS, ORIGINAL_POINTS]) {
    project.writeFiles(files);
    await project.publish({ now });
  }

  assert.deepEqual(project.readSite(), { ...originalSite, contentVersion: UNIX_SECONDS + 2 });
});

test('a missing published file is written again', async () => {
  const project = await createPublishedProject();
  const coverPath = project.getOutputPath(`sites/delphi/${project.readSite().coverImageKey}`);
  rmSync(coverPath);
  await project.publish();

  assert.ok(statSync(coverPath).size > 0);
});

test('a damaged manifest is repaired under the same version', async () => {
  const project = await createPublishedProject({}, { now });
  writeFileSync(project.getOutputPath('sites/delphi/fr/manifest.json'), '{"site":');
  await project.publish();

  assert.equal(project.readManifest('fr').site.contentVersion, UNIX_SECONDS);
});

test('invalid media leaves the served files as they were', async () => {
  const project = await createPublishedProject();
  const listServedFiles = () =>
    Object.entries(project.snapshotOutput()).filter(([path]) => !path.startsWith('.publisher'));
  const expectedFiles = listServedFiles();
  project.writeFiles({
    'delphi/points.csv': 'code,title_en,images\n1,Temple,new.jpg|broken.jpg',
    'delphi/new.jpg': await createImage({ color: 'red' }).jpeg().toBuffer(),
    'delphi/broken.jpg': 'not an image',
  });
  await findProblems(project);

  assert.deepEqual(listServedFiles(), expectedFiles);
});

test('a dry run creates no output directory', async () => {
  const project = await createPublishedProject({}, { isDryRun: true });

  assert.equal(existsSync(project.outputDirectory), false);
});

test('a dry run returns the summary of the real run', async () => {
  const project = await createPublishedProject({}, { now });
  project.writeFiles({
    ...SECOND_SITE_FILES,
    ...EDITED_POINTS,
    'argos/cover.jpg': await createImage().png().toBuffer(),
  });

  assert.deepEqual(await project.publish({ now, isDryRun: true }), await project.publish({ now }));
});

test('dropping a site is refused without its slug in removedSlugs', async () => {
  const project = await createPublishedProject(SECOND_SITE_FILES);
  project.writeFiles(ONE_SITE);

  await assert.rejects(project.publish(), /--remove-site argos/);
});

test('removing a site that sites.csv still lists is refused', async () => {
  await assert.rejects(new Project().publish({ removedSlugs: ['delphi'] }), /delete the site's row/);
});

test('a removed site leaves the catalogue and keeps its files', async () => {
  const project = await createPublishedProject(SECOND_SITE_FILES);
  project.writeFiles(ONE_SITE);
  await project.publish({ removedSlugs: ['argos'] });

  assert.equal(project.readSite('argos'), undefined);
  assert.ok(project.readFile(project.readManifest('en', 'argos').site.detailsKey, 'argos').length > 0);
});

test('a publish that failed on one file does not convert the others again', async () => {
  const project = new Project({
    'delphi/points.csv': 'code,title_en,images\n1,Temple,broken.jpg',
    'delphi/broken.jpg': '',
  });
  await findProblems(project);
  project.writeFiles(ORIGINAL_POINTS);

  assert.equal((await project.publish()).convertedCount, 0);
});
