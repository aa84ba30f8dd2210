import { buildSite } from '../../../../test/fixtures';
import { findDamagedKeys, listExpectedPaths, startScenario, waitUntil } from '../../../../test/support/downloads';
import { createReplyGate, neverReply, replyWithStatus } from '../../../../test/support/faults';

const delphi = buildSite({ slug: 'delphi' });
const olympia = buildSite({ slug: 'olympia' });
const lastAudioKey = delphi.details.points[1].audioKeys.en;

/** Starts a download of Delphi and holds back its last file until release() is called. */
async function startHeldDownload() {
  const app = await startScenario({ sites: [delphi, olympia] });
  const { fault, release } = createReplyGate();
  app.server.addFault(lastAudioKey, fault);
  await app.downloads.download('delphi');
  await waitUntil(() => app.downloads.getState().progress?.bytesDone > 0 && app.listRequests(lastAudioKey).length > 0);
  return { app, release };
}

test('goes from none through queued and downloading to ready', async () => {
  const app = await startScenario({ sites: [delphi] });
  const states = new Set([app.getState('delphi')]);
  app.downloads.subscribe(() => states.add(app.getState('delphi')));

  await app.download('delphi');

  expect([...states]).toEqual(['none', 'queued', 'downloading', 'ready']);
});

test('stores exactly the files of the manifest', async () => {
  const app = await startScenario({ sites: [delphi] });

  await app.download('delphi');

  expect(findDamagedKeys(app.device, delphi)).toEqual([]);
  expect(app.device.listFiles()).toEqual(listExpectedPaths(delphi, app.downloads.getState().installed.delphi));
});

test('reports the size and version of a ready site', async () => {
  const app = await startScenario({ sites: [delphi] });
  const sizeBytes = delphi.site.packageSizeBytesByLanguage.en;

  await app.download('delphi');

  expect(app.getRecord('delphi')).toMatchObject({ bytesDone: sizeBytes, bytesTotal: sizeBytes, contentVersion: 1 });
});

test('stays queued when Download is tapped offline, and starts when the connection returns', async () => {
  const app = await startScenario({ sites: [delphi] });
  app.controls.setState({ networkType: 'none' });

  await app.downloads.download('delphi');
  expect(app.getRecord('delphi')).toMatchObject({ state: 'queued', waitReason: 'connection' });

  app.controls.setState({ networkType: 'wifi' });
  await app.waitForState('delphi', 'ready');
});

test('pauses while offline and continues when the connection returns', async () => {
  const { app, release } = await startHeldDownload();

  app.controls.setState({ networkType: 'none' });
  await app.waitForIdle();
  expect(app.getState('delphi')).toBe('paused');

  release();
  app.controls.setState({ networkType: 'wifi' });
  expect(app.getState('delphi')).toBe('downloading');
  await app.waitForState('delphi', 'ready');
});

test('shows the fetched bytes of a paused download after a relaunch', async () => {
  const { app } = await startHeldDownload();
  const expectedBytes = delphi.site.packageSizeBytesByLanguage.en - delphi.files.get(lastAudioKey).length;
  await waitUntil(() => app.device.listFiles().length === delphi.manifests.en.files.length - 1);
  await waitUntil(() => app.downloads.getState().progress.bytesDone === expectedBytes);
  app.killSwitch.kill();
  app.controls.setState({ networkType: 'none' });

  await app.relaunch();

  expect(app.getRecord('delphi')).toMatchObject({ state: 'paused', bytesDone: expectedBytes });
});

test('queues a second site until the first is done', async () => {
  const { app, release } = await startHeldDownload();

  await app.downloads.download('olympia');
  expect(app.getRecord('olympia')).toMatchObject({ state: 'queued', waitReason: null });

  release();
  await app.waitForState('olympia', 'ready');
});

test('requests 5 files at a time, in manifest order', async () => {
  const app = await startScenario({ sites: [delphi] });
  app.server.addFault('/files/', neverReply);

  await app.downloads.download('delphi');
  await waitUntil(() => app.listRequests('/files/').length >= 5);
  await app.downloads.cancel('delphi');

  const firstKeys = delphi.manifests.en.files.slice(0, 5).map((file) => file.path);
  expect(app.takeRequestedKeys()).toEqual(firstKeys.sort());
});

test('Retry takes a failed site to ready', async () => {
  const app = await startScenario({ sites: [delphi] });
  app.server.addFault(lastAudioKey, replyWithStatus(500));
  await app.download('delphi', 'failed');
  app.server.clearFaults();

  await app.download('delphi');

  expect(app.getRecord('delphi').error).toBeNull();
});

test('a failed site stays failed after a relaunch', async () => {
  const app = await startScenario({ sites: [delphi] });
  app.server.addFault('manifest.json', replyWithStatus(500));
  await app.download('delphi', 'failed');

  await app.relaunch();

  expect(app.getRecord('delphi')).toMatchObject({ state: 'failed', error: 'transfer_failed' });
});

test('Cancel returns a first download to none and leaves no file', async () => {
  const { app } = await startHeldDownload();

  await app.downloads.cancel('delphi');

  expect(app.getState('delphi')).toBe('none');
  expect(app.device.listFiles()).toEqual([]);
});

test('Delete removes every file of its site and no other', async () => {
  const app = await startScenario({ sites: [delphi, olympia] });
  await app.download('delphi');
  await app.download('olympia');

  await app.downloads.remove('delphi');

  expect(app.getState('delphi')).toBe('none');
  expect(app.device.listFiles()).toEqual(listExpectedPaths(olympia, app.downloads.getState().installed.olympia));
});

test('keeps the screen awake only while downloading', async () => {
  const { app, release } = await startHeldDownload();
  expect(app.controls.getState().isAwake).toBe(true);

  release();
  await app.waitForState('delphi', 'ready');

  expect(app.controls.getState().isAwake).toBe(false);
});

test('rejects a slug that is not in the catalogue', async () => {
  const app = await startScenario({ sites: [delphi] });

  await expect(app.downloads.download('atlantis')).rejects.toThrow('slug "atlantis"');
});
