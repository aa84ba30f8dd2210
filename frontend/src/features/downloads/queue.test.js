import { buildSite } from '../../../../test/fixtures';
import { findDamagedKeys, listExpectedPaths, startScenario, waitUntil } from '../../../../test/support/downloads';
import { createReplyGate, replyWithStatus } from '../../../../test/support/faults';

const delphi = buildSite({ slug: 'delphi' });
const olympia = buildSite({ slug: 'olympia' });

describe('with Wi-Fi-only on mobile data', () => {
  async function startWaitingDownload() {
    const app = await startScenario({ sites: [delphi, olympia] });
    app.controls.setState({ networkType: 'cellular' });
    await app.downloads.download('delphi');
    return app;
  }

  test('waits in queued and says why', async () => {
    const app = await startWaitingDownload();

    expect(app.getRecord('delphi')).toMatchObject({ state: 'queued', waitReason: 'wifi' });
  });

  test('starts when Wi-Fi arrives', async () => {
    const app = await startWaitingDownload();

    app.controls.setState({ networkType: 'wifi' });

    expect(app.getState('delphi')).toBe('downloading');
  });

  test('starts when the preference is switched off', async () => {
    const app = await startWaitingDownload();

    app.preferences.update({ wifiOnly: false });

    expect(app.getState('delphi')).toBe('downloading');
  });

  test('"Use mobile data this time" applies to that site alone', async () => {
    const app = await startWaitingDownload();
    await app.downloads.download('olympia');

    await app.downloads.allowCellular('olympia');
    await app.waitForState('olympia', 'ready');

    expect(app.listRequests('/delphi/')).toEqual([]);
  });

  test('"Use mobile data this time" does not extend to the next update', async () => {
    const app = await startWaitingDownload();
    await app.downloads.allowCellular('delphi');
    await app.waitForState('delphi', 'ready');
    await app.publish([buildSite({ slug: 'delphi', contentVersion: 2 })]);

    await app.downloads.download('delphi');

    expect(app.getRecord('delphi').waitReason).toBe('wifi');
  });
});

describe('during a transfer', () => {
  async function startBlockedDownload() {
    const app = await startScenario({ sites: [delphi] });
    const { fault, release } = createReplyGate();
    app.server.addFault('/files/', fault);
    await app.downloads.download('delphi');
    await waitUntil(() => app.listRequests('/files/').length === 5);
    return { app, release };
  }

  test('a change from Wi-Fi to mobile data stops it and returns it to queued', async () => {
    const { app } = await startBlockedDownload();

    app.controls.setState({ networkType: 'cellular' });
    await app.waitForIdle();

    expect(app.getRecord('delphi')).toMatchObject({ state: 'queued', waitReason: 'wifi' });
  });

  test('a second tap on Download starts no second job', async () => {
    const { app, release } = await startBlockedDownload();

    await app.downloads.download('delphi');
    release();
    await app.waitForState('delphi', 'ready');

    expect(app.takeRequestedKeys()).toHaveLength(delphi.manifests.en.files.length);
  });

  test('replies that arrive after Delete write nothing', async () => {
    const { app, release } = await startBlockedDownload();

    const removal = app.downloads.remove('delphi');
    release();
    await removal;
    await app.waitForIdle();

    expect([app.getState('delphi'), app.device.listFiles()]).toEqual(['none', []]);
  });

  test('Delete and then Download at once ends with one whole package', async () => {
    const { app, release } = await startBlockedDownload();

    app.downloads.remove('delphi');
    release();
    await app.download('delphi');

    expect(findDamagedKeys(app.device, delphi)).toEqual([]);
    expect(app.device.listFiles()).toEqual(listExpectedPaths(delphi, app.downloads.getState().installed.delphi));
  });
});

test('a site that fails does not hold up the sites queued behind it', async () => {
  const app = await startScenario({ sites: [delphi, olympia] });
  app.server.addFault('/delphi/files/', replyWithStatus(503));

  await app.downloads.download('delphi');
  await app.download('olympia');

  expect(app.getState('delphi')).toBe('failed');
});
