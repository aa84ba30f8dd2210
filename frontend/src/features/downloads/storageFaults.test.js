import { buildSite } from '../../../../test/fixtures';
import { startScenario } from '../../../../test/support/downloads';
import { getInstalledFilePath, getManifestKey } from './installedPaths';

const delphi = buildSite({ slug: 'delphi' });
const audioKey = delphi.details.points[0].audioKeys.en;

const getInstalled = (app) => app.downloads.getState().installed.delphi;
const deleteFile = (app, key) => app.device.adapters.fileStorage.remove(getInstalledFilePath('delphi', key));

async function startInstalled() {
  const app = await startScenario({ sites: [delphi] });
  await app.download('delphi');
  app.takeRequestedKeys();
  return app;
}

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

    expect([fileKeys.has(audioKey), fileKeys.has(delphi.site.detailsKey)]).toEqual([false, true]);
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
  const app = await startScenario({ sites: [delphi] });
  const paths = ['details/delphi.json', 'postcards/a.jpg', 'segments/orphan', 'sites/olympia/files/orphan.m4a'];
  for (const path of paths) await app.device.adapters.fileStorage.writeText(path, 'content');

  await app.relaunch();

  expect(app.device.listFiles()).toEqual(['details/delphi.json', 'postcards/a.jpg']);
});
