import { buildSite } from '../../../../test/fixtures';
import { findDamagedKeys, startScenario, waitUntil } from '../../../../test/support/downloads';
import * as faults from '../../../../test/support/faults';
import { SEGMENT_BYTES } from './defaults';

const VIDEO_BYTES = 2.5 * SEGMENT_BYTES;
const RANGES = ['bytes=0-1048575', 'bytes=1048576-2097151', 'bytes=2097152-2621439'];

const delphi = buildSite({ slug: 'delphi', points: [{ code: 1, hasVideo: true, videoBytes: VIDEO_BYTES }] });
const { videoKey, audioKeys } = delphi.details.points[0];
const otherKeys = delphi.manifests.en.files.map((file) => file.path).filter((fileKey) => fileKey !== videoKey);

const isSecondSegment = (request) => request.headers.range === RANGES[1];
const listVideoRanges = (app) => app.listRequests(videoKey).map((request) => request.headers.range);

test('fetches a large file in Range segments of 1 MiB', async () => {
  const app = await startScenario({ sites: [delphi] });

  await app.download('delphi');

  expect(listVideoRanges(app)).toEqual(RANGES);
});

test('fetches a small file whole and uncompressed', async () => {
  const app = await startScenario({ sites: [delphi] });

  await app.download('delphi');

  const [{ headers }] = app.listRequests(audioKeys.en);
  expect([headers.range, headers['accept-encoding']]).toEqual([undefined, 'identity']);
});

test.each([
  ['never answers', faults.neverReply],
  ['stalls in its body', faults.stallBody],
])('retries a request that %s after the stall timeout', async (_, fault) => {
  const app = await startScenario({ sites: [delphi], timing: { stallTimeoutMs: 1000 } });
  app.server.addFault(audioKeys.en, fault, { count: 1 });

  await app.download('delphi');

  expect(app.listRequests(audioKeys.en)).toHaveLength(2);
});

test.each([
  ['ends early', faults.truncateBody],
  ['is cut off', faults.dropConnection],
  ['is a sign-in page', faults.replyWithSignInPage],
])('resumes from the last whole segment when a body %s', async (_, fault) => {
  const app = await startScenario({ sites: [delphi] });
  app.server.addFault(isSecondSegment, fault, { count: 1 });

  await app.download('delphi');

  expect(listVideoRanges(app)).toEqual([RANGES[0], RANGES[1], RANGES[1], RANGES[2]]);
  expect(findDamagedKeys(app.device, delphi)).toEqual([]);
});

test('is never ready while a file keeps arriving short', async () => {
  const app = await startScenario({ sites: [delphi] });
  app.server.addFault(audioKeys.en, faults.truncateBody);

  await app.download('delphi', 'failed');

  expect(app.getRecord('delphi').isInstalled).toBe(false);
});

test('discards a file of the right size with the wrong bytes and fetches it again', async () => {
  const app = await startScenario({ sites: [delphi] });
  app.server.addFault(isSecondSegment, faults.corruptBody, { count: 1 });

  await app.download('delphi');

  expect(listVideoRanges(app)).toEqual([...RANGES, ...RANGES]);
  expect(findDamagedKeys(app.device, delphi)).toEqual([]);
});

test('fails after 3 retries of a file that always has the wrong bytes', async () => {
  const app = await startScenario({ sites: [delphi] });
  app.server.addFault(videoKey, faults.corruptBody);

  await app.download('delphi', 'failed');

  expect(listVideoRanges(app)).toEqual([...RANGES, ...RANGES, ...RANGES, ...RANGES]);
});

test('takes the whole file from a server that ignores Range', async () => {
  const app = await startScenario({ sites: [delphi] });
  app.server.addFault(isSecondSegment, faults.ignoreRange);

  await app.download('delphi');

  expect(listVideoRanges(app)).toEqual(RANGES.slice(0, 2));
  expect(findDamagedKeys(app.device, delphi)).toEqual([]);
});

test('restarts only the file whose Range is answered with 416', async () => {
  const app = await startScenario({ sites: [delphi] });
  app.server.addFault(isSecondSegment, faults.replyWithStatus(416));

  await app.download('delphi');

  expect(app.takeRequestedKeys()).toEqual([...otherKeys, videoKey, videoKey, videoKey].sort());
  expect(findDamagedKeys(app.device, delphi)).toEqual([]);
});

test('completes over a connection that drops 20 times, and fetches no verified file twice', async () => {
  const site = buildSite({ points: [{ code: 1, hasVideo: true, videoBytes: 10 * SEGMENT_BYTES }] });
  const app = await startScenario({ sites: [site] });
  const longVideoKey = site.details.points[0].videoKey;
  const isDropped = ({ url }) => url.includes(longVideoKey) && app.listRequests(longVideoKey).length % 3 !== 0;
  app.server.addFault(isDropped, faults.dropConnection);

  await app.download('delphi');

  expect(app.listRequests(longVideoKey)).toHaveLength(10 + 20);
  expect(app.listRequests('/files/')).toHaveLength(10 + 20 + site.manifests.en.files.length - 1);
});

test('consumes no retry when the connection is lost', async () => {
  const app = await startScenario({ sites: [delphi] });
  const removeFault = app.server.addFault(audioKeys.en, faults.stallBody);
  await app.downloads.download('delphi');

  for (let lossCount = 1; lossCount <= 6; lossCount += 1) {
    await waitUntil(() => app.listRequests(audioKeys.en).length === lossCount);
    app.controls.setState({ networkType: 'none' });
    await app.waitForIdle();
    if (lossCount === 6) removeFault();
    app.controls.setState({ networkType: 'wifi' });
  }

  await app.waitForState('delphi', 'ready');
  expect(findDamagedKeys(app.device, delphi)).toEqual([]);
});

test('fetches the manifest again after a 404 and reuses the finished files', async () => {
  const nextDelphi = buildSite({ contentVersion: 2, points: [{ code: 1 }] });
  const app = await startScenario({ sites: [delphi], limits: { workerCount: 1 } });
  app.server.addFault(videoKey, (response) => {
    app.server.publish([nextDelphi], { prune: true });
    faults.replyWithStatus(404)(response);
  });

  await app.download('delphi');

  expect(app.getRecord('delphi').contentVersion).toBe(2);
  expect(app.listRequests(delphi.site.coverImageKey)).toHaveLength(1);
});

test('fetches the manifest again only once for a file that stays 404', async () => {
  const app = await startScenario({ sites: [delphi] });
  app.server.addFault(audioKeys.en, faults.replyWithStatus(404));

  await app.download('delphi', 'failed');

  expect(app.listRequests('manifest.json')).toHaveLength(2);
});

test.each([
  ['a path with ../', { path: '../../preferences.json' }],
  ['an absolute URL', { path: 'https://content.example/files/a.mp4' }],
  ['a negative size', { sizeBytes: -1 }],
])('rejects a manifest with %s before any write', async (_, changes) => {
  const app = await startScenario({ sites: [delphi] });
  const { site, files } = delphi.manifests.en;
  const manifest = { site, files: [...files, { ...files[1], ...changes }] };
  app.server.addFault('manifest.json', faults.replyWithBody(JSON.stringify(manifest)));

  await app.download('delphi', 'failed');

  expect(app.device.listFiles()).toEqual([]);
});
