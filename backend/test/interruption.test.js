import { LANGUAGES } from '@meandros/protocol';
import assert from 'node:assert/strict';
import { mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { hashBuffer } from '../src/common/hashing.js';
import { prune } from '../src/modules/publishing/index.js';
import { runCli } from './support/cli.js';
import { createPublishedProject, Project } from './support/project.js';

const ORIGINAL_FILES = { 'delphi/points.csv': 'code,title_en\n1,Temple' };
const EDITED_FILES = {
  'delphi/points.csv': 'code,title_en\n1,Stoa',
  'delphi/floors.csv': 'id,plan_file,label_en\nground,plan.svg,Ground',
  'delphi/plan.svg': '<svg viewBox="0 0 1 1"/>',
};

/** Returns whether the run was killed, which it is not when it makes fewer than renameNumber renames. */
function killPublish(project, renameNumber) {
  const env = {
    NODE_OPTIONS: `--import ${new URL('support/killAtRename.js', import.meta.url)}`,
    KILL_AT_RENAME: renameNumber,
  };
  return runCli(project, 'publish source --output output', env).signal === 'SIGKILL';
}

function assertConsistent(project) {
  assert.equal(project.readDetails().points.length, 1);
  for (const language of LANGUAGES) {
    const { site, files } = project.readManifest(language);
    assert.ok(site.contentVersion >= project.readSite().contentVersion);
    for (const file of files) assert.equal(hashBuffer(project.readFile(file.path)), file.md5);
  }
}

test('a kill before any rename leaves consistent content, and the next publish completes it', async () => {
  let killCount = 0;
  for (;;) {
    const project = await createPublishedProject(ORIGINAL_FILES);
    project.writeFiles(EDITED_FILES);
    if (!killPublish(project, killCount + 1)) break;
    killCount += 1;
    assertConsistent(project);

    await project.publish();
    assertConsistent(project);
    assert.equal(project.readDetails().points[0].titles.en, 'Stoa');
    for (const language of LANGUAGES) assert.deepEqual(project.readManifest(language).site, project.readSite());
  }
  assert.ok(killCount > LANGUAGES.length);
});

test('undoing an edit whose publish was killed among the manifests gives a still higher version', async () => {
  const project = await createPublishedProject(ORIGINAL_FILES);
  project.writeFiles({ 'delphi/points.csv': 'code,title_en\n1,Stoa' });
  killPublish(project, 6);
  const interruptedVersion = project.readManifest('el').site.contentVersion;
  assert.ok(interruptedVersion > project.readSite().contentVersion);

  project.writeFiles(ORIGINAL_FILES);
  await project.publish();

  assert.ok(project.readSite().contentVersion > interruptedVersion);
});

test('a publish in another process is refused while one is running', async () => {
  const project = new Project();
  let secondRun;
  await project.publish({ onProgress: () => (secondRun = runCli(project, 'publish source --output output')) });

  assert.equal(secondRun.status, 1);
  assert.match(secondRun.stderr, /Another publish or prune is running/);
});

test('prune takes the same lock', async () => {
  const project = await createPublishedProject();
  const pruning = prune(project);

  await assert.rejects(prune(project), /Another publish or prune is running/);
  await pruning;
});

test('a lock that another host stopped refreshing is taken over', async () => {
  const project = new Project();
  const lockPath = project.getOutputPath('.publisher/locks/1@another-host@id');
  mkdirSync(project.getOutputPath('.publisher/locks'), { recursive: true });
  writeFileSync(lockPath, '');
  utimesSync(lockPath, 0, 0);

  assert.equal((await project.publish()).hasChanges, true);
});
