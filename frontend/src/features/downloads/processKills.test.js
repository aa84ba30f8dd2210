import { buildSite } from '../../../../test/fixtures';
import { findDamagedKeys, listExpectedPaths, startScenario, waitUntil } from '../../../../test/support/downloads';
import { neverReply } from '../../../../test/support/faults';
import { SEGMENT_BYTES } from './defaults';

const version1 = buildSite({ contentVersion: 1, points: [{ code: 1 }] });
const version2 = buildSite({
  contentVersion: 2,
  points: [{ code: 1, mediaRevision: 2, imageCount: 0, hasVideo: true, videoBytes: 1.5 * SEGMENT_BYTES }],
});
const { videoKey } = version2.details.points[0];

const getInstalled = (app) => app.downloads.getState().installed.delphi;

test('a relaunch resumes a partial file from its length', async () => {
  const app = await startScenario({ sites: [version2] });
  const secondRange = 'bytes=1048576-1572863';
  app.server.addFault((request) => request.headers.range === secondRange, neverReply, { count: 1 });
  await app.downloads.download('delphi');
  await waitUntil(() => app.listRequests(videoKey).length === 2);

  await app.relaunch();
  await app.waitForState('delphi', 'ready');

  expect(app.listRequests(videoKey).map((request) => request.headers.range)).toEqual([
    'bytes=0-1048575',
    secondRange,
    secondRange,
  ]);
});

/** Runs action on a fresh scenario for each write that it makes, killing the process at that write. */
async function killAtEveryWrite(action, assertRecovery) {
  for (let writeCount = 0; ; writeCount += 1) {
    const app = await startScenario({ sites: [version1] });
    await app.download('delphi');
    await app.publish([version2]);
    app.killSwitch.killAfterWrites(writeCount);
    let isDone = false;
    action(app).then(() => {
      isDone = true;
    });
    await waitUntil(() => isDone || app.killSwitch.isKilled());
    if (!app.killSwitch.isKilled()) return writeCount;
    await app.relaunch({ start: false });
    await assertRecovery(app);
  }
}

test('a kill at any write of an update leaves one whole version, then finishes with no orphan', async () => {
  async function runUpdate(app) {
    await app.downloads.download('delphi');
    await waitUntil(() => app.killSwitch.isKilled() || app.downloads.getState().activeTransferId === null);
  }

  const writeCount = await killAtEveryWrite(runUpdate, async (app) => {
    expect(findDamagedKeys(app.device, getInstalled(app).site.contentVersion === 1 ? version1 : version2)).toEqual([]);

    await app.downloads.start();
    await app.waitForIdle();
    const expectedSite = app.getState('delphi') === 'ready' ? version2 : version1;
    expect(app.device.listFiles()).toEqual(listExpectedPaths(expectedSite, getInstalled(app)));
    expect(findDamagedKeys(app.device, expectedSite)).toEqual([]);
  });

  expect(writeCount).toBeGreaterThan(15);
});

test('a kill at any write of Delete leaves the whole site or nothing', async () => {
  const writeCount = await killAtEveryWrite(
    (app) => app.downloads.remove('delphi'),
    async (app) => {
      await app.downloads.start();
      const installed = getInstalled(app);
      expect(app.device.listFiles()).toEqual(installed ? listExpectedPaths(version1, installed) : []);
    },
  );

  expect(writeCount).toBeGreaterThan(1);
});
