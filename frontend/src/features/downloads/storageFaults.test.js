import { buildSite } from '../../../../test/fixtures';
import { findDamagedKeys, listExpectedPaths, startScenario, waitUntil } from '../../../../test/support/downloads';
import { neverReply, sendReply } from '../../../../test/support/faults';
import { SEGMENT_BYTES } from './defaults';
import { FREE_SPACE_MARGIN_BYTES } from './freeSpace';
import { getInstalledFilePath, getManifestKey } from './installedPaths';

const version1 = buildSite({ contentVersion: 1, points: [{ code: 1 }] });
const version2 = buildSite({
  contentVersion: 2,
  points: [{ code: 1, mediaRevision: 2, imageCount: 0, hasVideo: true, videoBytes: 1.5 * SEGMENT_BYTES }],
});
const audioKey = version1.details.points[0].audioKeys.en;
const { videoKey } = version2.details.points[0];

const getInstalled = (app) => app.downloads.getState().installed.delphi;
const deleteFile = (app, key) => app.device.adapters.fileStorage.remove(getInstalledFilePath('delphi', key));

async function startInstalled() {
  const app = await startScenario({ sites: [version1] });
  await app.download('delphi');
  app.takeRequestedKeys();
  return app;
}

describe('free space', () => {
  function fillDiskOnRequest(app, urlPart) {
    app.server.addFault(urlPart, (response, reply) => {
      app.controls.setState({ freeSpaceBytes: 0 });
      sendReply(response, reply);
    });
  }

  test('too little fails before any file is fetched, and says how much is lacking', async () => {
    const app = await startScenario({ sites: [version1] });
    app.controls.setState({ freeSpaceBytes: 1000 });

    await app.download('delphi', 'failed');

    const shortfallBytes = version1.site.packageSizeBytesByLanguage.en + FREE_SPACE_MARGIN_BYTES - 1000;
    expect(app.getRecord('delphi')).toMatchObject({ error: 'insufficient_space', shortfallBytes });
    expect(app.takeRequestedKeys()).toEqual([]);
  });

  test('freeing the stated amount is enough', async () => {
    const app = await startScenario({ sites: [version1] });
    app.controls.setState({ freeSpaceBytes: 1000 });
    await app.download('delphi', 'failed');

    app.controls.setState({ freeSpaceBytes: 1000 + app.getRecord('delphi').shortfallBytes });
    await app.download('delphi');

    expect(findDamagedKeys(app.device, version1)).toEqual([]);
  });

  test('a disk that fills during a download is not retried', async () => {
    const app = await startScenario({ sites: [version1] });
    fillDiskOnRequest(app, audioKey);

    await app.download('delphi', 'failed');

    expect(app.getRecord('delphi').error).toBe('insufficient_space');
    expect(app.listRequests(audioKey)).toHaveLength(1);
  });

  test('a disk that fills during Update all leaves every old version whole', async () => {
    const olympia = buildSite({ slug: 'olympia' });
    const app = await startScenario({ sites: [version1, olympia] });
    await app.download('delphi');
    await app.download('olympia');
    await app.publish([version2, buildSite({ slug: 'olympia', contentVersion: 2, points: [{ code: 7 }] })]);
    fillDiskOnRequest(app, videoKey);

    await app.downloads.updateAll();
    await app.waitForState('olympia', 'failed');

    const expectedRecord = { error: 'insufficient_space', isInstalled: true, contentVersion: 1 };
    expect([app.getRecord('delphi'), app.getRecord('olympia')]).toMatchObject([expectedRecord, expectedRecord]);
    expect([...findDamagedKeys(app.device, version1), ...findDamagedKeys(app.device, olympia)]).toEqual([]);
  });
});

describe('a killed process', () => {
  test('resumes a partial file from its length', async () => {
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
      const app = await startInstalled();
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

  test('at any write of an update leaves one whole version, then finishes with no orphan', async () => {
    async function runUpdate(app) {
      await app.downloads.download('delphi');
      await waitUntil(() => app.killSwitch.isKilled() || app.downloads.getState().activeTransferId === null);
    }

    const writeCount = await killAtEveryWrite(runUpdate, async (app) => {
      expect(findDamagedKeys(app.device, getInstalled(app).site.contentVersion === 1 ? version1 : version2)).toEqual(
        [],
      );

      await app.downloads.start();
      await app.waitForIdle();
      const expectedSite = app.getState('delphi') === 'ready' ? version2 : version1;
      expect(app.device.listFiles()).toEqual(listExpectedPaths(expectedSite, getInstalled(app)));
      expect(findDamagedKeys(app.device, expectedSite)).toEqual([]);
    });

    expect(writeCount).toBeGreaterThan(15);
  });

  test('at any write of Delete leaves the whole site or nothing', async () => {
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
});

describe('a file of a ready site that is missing from the disk', () => {
  test('is noticed at launch, and the site is no longer ready', async () => {
    const app = await startInstalled();
    await deleteFile(app, audioKey);

    await app.relaunch();

    expect(app.getRecord('delphi')).toMatchObject({ state: 'outdated', hasMissingFiles: true, isInstalled: true });
  });

  test('is left out of the installed keys, which still hold the text', async () => {
    const app = await startInstalled();
    await deleteFile(app, audioKey);

    const fileKeys = await app.downloads.loadInstalledFileKeys('delphi');

    expect([fileKeys.has(audioKey), fileKeys.has(version1.site.detailsKey)]).toEqual([false, true]);
  });

  test('is the only file that a download fetches', async () => {
    const app = await startInstalled();
    await deleteFile(app, audioKey);
    await app.relaunch();

    await app.download('delphi');

    expect(app.takeRequestedKeys()).toEqual([audioKey]);
  });

  test('costs no other file when it is the stored manifest', async () => {
    const app = await startInstalled();
    await deleteFile(app, getManifestKey(getInstalled(app).manifestId));
    await app.relaunch();

    await app.download('delphi');

    expect(app.takeRequestedKeys()).toEqual([]);
  });
});

describe('corrupt stored state', () => {
  async function relaunchWithCorruptState(app) {
    await app.device.adapters.keyValueStorage.setItem('downloads/v1', '{"installed":{"delphi":');
    await app.relaunch();
  }

  test('is kept under a backup key', async () => {
    const app = await startInstalled();

    await relaunchWithCorruptState(app);

    const { keyValueStorage } = app.device.adapters;
    const backupKey = (await keyValueStorage.getAllKeys()).find((key) => key.startsWith('downloads/v1/backup/'));
    expect(await keyValueStorage.getItem(backupKey)).toBe('{"installed":{"delphi":');
  });

  test('costs no file, on this launch or the next', async () => {
    const app = await startInstalled();
    const expectedPaths = app.device.listFiles();

    await relaunchWithCorruptState(app);
    await app.relaunch();

    expect(app.device.listFiles()).toEqual(expectedPaths);
  });

  test('lets Download reuse the files on disk', async () => {
    const app = await startInstalled();
    await relaunchWithCorruptState(app);

    await app.download('delphi');

    expect(app.takeRequestedKeys()).toEqual([]);
  });
});

test('launch clean-up leaves the directories of other features alone', async () => {
  const app = await startScenario({ sites: [version1] });
  const paths = ['details/delphi.json', 'postcards/a.jpg', 'segments/orphan', 'sites/olympia/files/orphan.m4a'];
  for (const path of paths) await app.device.adapters.fileStorage.writeText(path, 'content');

  await app.relaunch();

  expect(app.device.listFiles()).toEqual(['details/delphi.json', 'postcards/a.jpg']);
});
