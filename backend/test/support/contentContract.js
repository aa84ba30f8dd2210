import assert from 'node:assert/strict';
import { symlinkSync, writeFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { sendRequest } from './http.js';
import { createPublishedProject, DELPHI_ROW, PLAN, readFixture, SITES_HEADER } from './project.js';

const LONG_TEXT = 'Sanctuary of Apollo. '.repeat(100);
const GZIP = { 'Accept-Encoding': 'gzip' };
const INDEX_PATHS = ['/catalogue.json', '/sites/delphi/en/manifest.json', '/sites/delphi/gsl/manifest.json'];
const CONTENT_TYPES = {
  jpg: 'image/jpeg',
  json: 'application/json',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  mp4: 'video/mp4',
  svg: 'image/svg+xml',
  vtt: 'text/vtt',
  webp: 'image/webp',
};

const createSitesCsv = (lastWord) => `${SITES_HEADER},description_en\n${DELPHI_ROW},${LONG_TEXT}${lastWord}`;
const SOURCE_FILES = {
  'sites.csv': createSitesCsv('000'),
  'delphi/points.csv': `code,title_en,text_en,audio_en,video,subtitles_en\n1,Temple,${LONG_TEXT},a.m4a,v.mp4,s.vtt\n2,Stoa,,a.mp3,,`,
  'delphi/floors.csv': 'id,plan_file,label_en\nground,plan.svg,Ground floor',
  'delphi/a.m4a': readFixture('tone.m4a'),
  'delphi/a.mp3': readFixture('tone.mp3'),
  'delphi/v.mp4': readFixture('clip.mp4'),
  'delphi/s.vtt': 'WEBVTT\n',
  'delphi/plan.svg': PLAN,
};

/** Defines the tests that every content server must pass. startServer(contentDirectory) resolves to { port, stop }. */
export function testContentContract(startServer) {
  let project, server;
  const request = (path, options) => sendRequest(server.port, path, options);
  const getFileKey = (extension) => project.readManifest('en').files.find((file) => file.path.endsWith(extension)).path;
  const getFilePath = (extension) => `/sites/delphi/${getFileKey(extension)}`;

  before(async () => {
    project = await createPublishedProject(SOURCE_FILES);
    server = await startServer(project.outputDirectory);
  });
  after(() => server.stop());

  for (const path of INDEX_PATHS) {
    test(`${path} must be revalidated, and answers 304 while unchanged`, async () => {
      const { headers } = await request(path);
      assert.equal(headers['cache-control'], 'no-cache');
      assert.equal((await request(path, { headers: { 'If-None-Match': headers.etag } })).status, 304);
    });

    test(`${path} is compressed`, async () => {
      const { body } = await request(path, { headers: GZIP });
      assert.deepEqual(gunzipSync(body), (await request(path)).body);
    });
  }

  test('a same-size edit within one second changes the ETag of the catalogue and the manifests', async () => {
    // Three publishes take less than two seconds, so at least two of them share a second.
    for (const lastWord of ['001', '002', '003']) {
      const previousResponses = await Promise.all(INDEX_PATHS.map((path) => request(path)));
      project.writeFiles({ 'sites.csv': createSitesCsv(lastWord) });
      await project.publish();

      for (const [index, previous] of previousResponses.entries()) {
        const { status, body } = await request(INDEX_PATHS[index], {
          headers: { 'If-None-Match': previous.headers.etag },
        });
        assert.deepEqual({ status, size: body.length }, { status: 200, size: previous.body.length });
      }
    }
  });

  for (const [extension, contentType] of Object.entries(CONTENT_TYPES)) {
    test(`.${extension} is served as ${contentType}`, async () => {
      assert.equal((await request(getFilePath(extension))).headers['content-type'].split(';')[0], contentType);
    });
  }

  test('a site file is immutable for a year', async () => {
    assert.equal((await request(getFilePath('m4a'))).headers['cache-control'], 'public, max-age=31536000, immutable');
  });

  test('a Range request gets exactly those bytes', async () => {
    const audio = readFixture('tone.m4a');
    const { status, headers, body } = await request(getFilePath('m4a'), { headers: { Range: 'bytes=100-199' } });
    assert.deepEqual(
      [status, headers['content-range'], body],
      [206, `bytes 100-199/${audio.length}`, audio.subarray(100, 200)],
    );
  });

  test('a Range request for a compressible file is not compressed', async () => {
    const { status, body } = await request(getFilePath('json'), { headers: { ...GZIP, Range: 'bytes=0-1999' } });
    assert.deepEqual([status, body], [206, project.readFile(getFileKey('json')).subarray(0, 2000)]);
  });

  test('a Range past the end answers 416', async () => {
    assert.equal((await request(getFilePath('m4a'), { headers: { Range: 'bytes=999999-' } })).status, 416);
  });

  test('a page on another origin may send Range', async () => {
    const headers = {
      Origin: 'http://localhost:8082',
      'Access-Control-Request-Method': 'GET',
      'Access-Control-Request-Headers': 'range',
    };
    const response = await request(getFilePath('m4a'), { method: 'OPTIONS', headers });
    assert.deepEqual([response.status, response.headers['access-control-allow-headers']], [204, 'range']);
  });

  test('a page on another origin may read and embed a file', async () => {
    const { headers } = await request(getFilePath('webp'));
    assert.equal(headers['access-control-allow-origin'], '*');
    assert.equal(headers['cross-origin-resource-policy'], 'cross-origin');
    assert.match(headers['access-control-expose-headers'], /Content-Range/);
  });

  test('a missing file answers 404, readable from another origin and not cacheable', async () => {
    const { status, headers } = await request(`/sites/delphi/files/${'0'.repeat(32)}.m4a`);
    assert.deepEqual(
      [status, headers['cache-control'], headers['access-control-allow-origin']],
      [404, 'no-store', '*'],
    );
  });

  for (const path of [
    '/.publisher/cache.json',
    '/%2Epublisher/cache.json',
    '/sites/../.publisher/cache.json',
    '/sites/',
    '/',
  ]) {
    test(`${path} is not served`, async () => assert.equal((await request(path)).status, 404));
  }

  test('a stray file in the output directory is not served', async () => {
    writeFileSync(project.getOutputPath('notes.json'), '{}');
    assert.equal((await request('/notes.json')).status, 404);
  });

  test('a symbolic link out of the output directory is not followed', async () => {
    const linkPath = `sites/delphi/files/${'1'.repeat(32)}.json`;
    symlinkSync(`${project.sourceDirectory}/sites.csv`, project.getOutputPath(linkPath));
    assert.equal((await request(`/${linkPath}`)).status, 404);
  });

  test('/health answers ok', async () => {
    assert.deepEqual(JSON.parse((await request('/health')).body), { status: 'ok' });
  });
}
