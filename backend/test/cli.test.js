import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCli } from './support/cli.js';
import {
  createPublishedProject,
  DELPHI_ROW,
  Project,
  readFixture,
  SECOND_SITE_FILES,
  SITES_HEADER,
} from './support/project.js';

const PUBLISH = 'publish source --output output';
const WITHOUT_FFMPEG = { PATH: '' };
const MEDIA_FILES = {
  'delphi/points.csv':
    'code,title_en,text_el,audio_el,audio_en,sign_video\n1,Temple,Ναός,a.m4a,a.mp3,v.mp4\n2,Stoa,Στοά,,,',
  'delphi/a.m4a': readFixture('tone.m4a'),
  'delphi/a.mp3': readFixture('tone.mp3'),
  'delphi/v.mp4': readFixture('clip.mp4'),
};

test('publishes .m4a, .mp3 and .mp4 files without ffmpeg', () => {
  const project = new Project(MEDIA_FILES);
  runCli(project, PUBLISH, WITHOUT_FFMPEG);

  assert.deepEqual(project.readFile(project.readDetails().points[0].audioKeys.el), readFixture('tone.m4a'));
});

test('names the WAV file and what to install when ffmpeg is missing', () => {
  const project = new Project({
    'delphi/points.csv': 'code,title_en,audio_en\n1,Temple,studio.wav',
    'delphi/studio.wav': '',
  });

  assert.match(
    runCli(project, PUBLISH, WITHOUT_FFMPEG).stderr,
    /delphi\/studio.wav: .*needs ffmpeg.*apt install ffmpeg/,
  );
});

test('prints the file, row and column of a problem and exits with status 1', () => {
  const { status, stderr } = runCli(new Project({ 'delphi/points.csv': 'code,title_en\n1,' }), 'validate source');

  assert.equal(status, 1);
  assert.match(stderr, /^delphi\/points.csv, row 2, column title_en: A value is required.$/m);
});

test('validate prints the text, audio, sign-language video and download size of a language', () => {
  assert.match(runCli(new Project(MEDIA_FILES), 'validate source').stdout, /^ +gsl +2\/2 +1\/2 +0\.1 +1\/2 +\d+ KB$/m);
});

test('--dry-run names the changed points and writes nothing', async () => {
  const project = await createPublishedProject({ 'delphi/points.csv': 'code,title_en\n1,Temple\n2,Stoa\n3,Gate' });
  const expectedSnapshot = project.snapshotOutput();
  project.writeFiles({ 'delphi/points.csv': 'code,title_en\n1,Temple\n2,Portico\n4,Spring' });

  assert.match(
    runCli(project, `${PUBLISH} --dry-run`).stdout,
    /^Updated +delphi: point 4 added; point 2 changed; point 3 removed$/m,
  );
  assert.deepEqual(project.snapshotOutput(), expectedSnapshot);
});

test('--remove-site withdraws a site', async () => {
  const project = await createPublishedProject(SECOND_SITE_FILES);
  project.writeFiles({ 'sites.csv': `${SITES_HEADER}\n${DELPHI_ROW}` });

  assert.match(runCli(project, `${PUBLISH} --remove-site argos`).stdout, /^Removed +argos$/m);
});

test('prune prints what it deleted', async () => {
  assert.match(runCli(await createPublishedProject(), 'prune output').stdout, /^Deleted 0 files/);
});

test('names a source directory that does not exist', () => {
  assert.match(runCli(new Project(), 'validate sorce').stderr, /source directory does not exist: .*sorce/);
});

test('export-signs lists the sites when the slug is unknown', () => {
  const { stderr } = runCli(new Project(), 'export-signs source --site delfi --output signs.pdf');

  assert.match(stderr, /Unknown site "delfi". The sites are: delphi/);
});
