import { buildSite } from '../../../../test/fixtures';
import { findDamagedKeys, listExpectedPaths, startScenario, waitUntil } from '../../../../test/support/downloads';
import { createReplyGate, replyWithBody, replyWithStatus } from '../../../../test/support/faults';

const version3 = buildSite({ contentVersion: 3, points: [{ code: 1 }, { code: 2 }] });
const version4 = buildSite({ contentVersion: 4, points: [{ code: 1 }, { code: 2, mediaRevision: 2 }] });
const newAudioKey = version4.details.points[1].audioKeys.en;

const getInstalled = (app) => app.downloads.getState().installed.delphi;

async function startWithVersion3(options) {
  const app = await startScenario({ sites: [version3], ...options });
  await app.download('delphi');
  app.takeRequestedKeys();
  return app;
}

test('a ready site becomes outdated when the catalogue has a greater contentVersion', async () => {
  const app = await startWithVersion3();

  await app.publish([version4]);

  expect(app.getRecord('delphi')).toMatchObject({ state: 'outdated', contentVersion: 3 });
});

test('a one-word correction fetches only the details file', async () => {
  const corrected = buildSite({ contentVersion: 4, points: [{ code: 1, texts: { en: 'Apollo' } }, { code: 2 }] });
  const app = await startWithVersion3();
  await app.publish([corrected]);

  await app.download('delphi');

  expect(app.takeRequestedKeys()).toEqual([corrected.site.detailsKey]);
});

test('an update leaves only the files of the new version', async () => {
  const app = await startWithVersion3();
  await app.publish([version4]);

  await app.download('delphi');

  expect(app.device.listFiles()).toEqual(listExpectedPaths(version4, getInstalled(app)));
});

test('an update keeps the file that is playing', async () => {
  const playingKey = version3.details.points[1].audioKeys.en;
  const app = await startWithVersion3({ retainedFiles: [{ slug: 'delphi', fileKey: playingKey }] });
  await app.publish([version4]);

  await app.download('delphi');

  expect(findDamagedKeys(app.device, version3)).not.toContain(playingKey);
});

test('the old version stays whole when an update fails', async () => {
  const app = await startWithVersion3();
  await app.publish([version4]);
  app.server.addFault(newAudioKey, replyWithStatus(500));

  await app.download('delphi', 'failed');

  expect(app.getRecord('delphi')).toMatchObject({ isInstalled: true, contentVersion: 3 });
  expect(findDamagedKeys(app.device, version3)).toEqual([]);
});

test('Cancel during an update returns to outdated with only the old files', async () => {
  const app = await startWithVersion3();
  await app.publish([version4]);
  app.server.addFault(newAudioKey, createReplyGate().fault);
  await app.downloads.download('delphi');
  await waitUntil(() => app.downloads.getState().progress?.bytesDone > 0);

  await app.downloads.cancel('delphi');

  expect(app.getState('delphi')).toBe('outdated');
  expect(app.device.listFiles()).toEqual(listExpectedPaths(version3, getInstalled(app)));
});

test('content republished during a download finishes as one version, then shows as outdated', async () => {
  const app = await startScenario({ sites: [version3] });
  const { fault, release } = createReplyGate();
  app.server.addFault('/files/', fault);
  await app.downloads.download('delphi');
  await waitUntil(() => app.listRequests('/files/').length > 0);

  await app.publish([version4]);
  release();
  await app.waitForState('delphi', 'outdated');

  expect(findDamagedKeys(app.device, version3)).toEqual([]);
});

test('a manifest older than the catalogue is a failed attempt', async () => {
  const app = await startScenario({ sites: [version4] });
  app.server.addFault('manifest.json', replyWithBody(JSON.stringify(version3.manifests.en)), { count: 1 });

  await app.download('delphi');

  expect(app.getRecord('delphi').contentVersion).toBe(4);
});

test('Update all queues the outdated sites and no other', async () => {
  const olympia = buildSite({ slug: 'olympia' });
  const app = await startScenario({ sites: [version3, olympia] });
  await app.download('delphi');
  await app.download('olympia');
  await app.publish([version4, olympia]);
  app.controls.setState({ networkType: 'none' });

  await app.downloads.updateAll();

  expect([app.getState('delphi'), app.getState('olympia')]).toEqual(['queued', 'ready']);
});

describe('a site withdrawn from the catalogue', () => {
  test('stays ready with all of its files', async () => {
    const app = await startWithVersion3();

    await app.publish([], { prune: true });
    await app.relaunch();

    expect(app.getState('delphi')).toBe('ready');
    expect((await app.downloads.loadInstalledFileKeys('delphi')).size).toBe(version3.manifests.en.files.length);
  });

  test('can be deleted', async () => {
    const app = await startWithVersion3();
    await app.publish([], { prune: true });

    await app.downloads.remove('delphi');

    expect(app.device.listFiles()).toEqual([]);
  });
});

describe('after a language switch', () => {
  const germanAudioKeys = version3.details.points.map((point) => point.audioKeys.de).sort();

  async function startInGerman() {
    const app = await startWithVersion3();
    await app.preferences.update({ language: 'de' });
    return app;
  }

  test('a ready site needs that language, and no download starts', async () => {
    const app = await startInGerman();

    expect(app.getRecord('delphi')).toMatchObject({ state: 'ready', needsLanguage: true });
  });

  test('the size to fetch is that of the missing files', async () => {
    const app = await startInGerman();

    expect(await app.downloads.measureDownload('delphi')).toBe(2 * version3.files.get(germanAudioKeys[0]).length);
  });

  test('Download fetches only the missing files', async () => {
    const app = await startInGerman();

    await app.download('delphi');

    expect(app.takeRequestedKeys()).toEqual(germanAudioKeys);
  });

  test('Greek Sign Language needs nothing beyond Greek', async () => {
    const app = await startScenario({ sites: [version3] });
    await app.preferences.update({ language: 'el' });
    await app.download('delphi');

    await app.preferences.update({ language: 'gsl' });

    expect(app.getRecord('delphi').needsLanguage).toBe(false);
  });

  test('Update brings both installed languages to the new version', async () => {
    const app = await startInGerman();
    await app.download('delphi');
    await app.publish([version4]);

    await app.download('delphi');

    expect(findDamagedKeys(app.device, version4, ['en', 'de'])).toEqual([]);
  });

  test('manifests of different versions are never installed together', async () => {
    const app = await startInGerman();
    app.server.addFault('/de/manifest.json', replyWithBody(JSON.stringify(version4.manifests.de)));

    await app.download('delphi', 'failed');

    expect(getInstalled(app).languages).toEqual(['en']);
  });
});
