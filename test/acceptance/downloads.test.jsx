import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { buildSite } from '../fixtures';
import { createReplyGate, replyWithStatus } from '../support/faults';
import { downloadOpenSite, press, pressTab, renderApp } from '../support/renderApp';

const POINT = { code: 1, audioBytes: 2_000_000 };
const version3 = buildSite({ slug: 'delphi', contentVersion: 3, points: [POINT] });
const version4 = buildSite({ slug: 'delphi', contentVersion: 4, points: [POINT, { code: 2, audioBytes: 500_000 }] });
const audioKey = version3.details.points[0].audioKeys.en;

const renderOverview = (options) => renderApp({ sites: [version3], url: '/site/delphi', ...options });

async function renderDownloadedSite() {
  const app = await renderOverview();
  await downloadOpenSite();
  return app;
}

async function readInstalledVersion(app) {
  return JSON.parse(await app.keyValueStorage.getItem('downloads/v1')).installed.delphi.site.contentVersion;
}

test('acceptance check 2: Download shows progress, ends as ready, and Downloads shows the size', async () => {
  const app = await renderOverview();
  const gate = createReplyGate();
  app.server.addFault(audioKey, gate.fault);

  await press(/^Download/);
  await screen.findByText(/^Downloading… \d+%/);
  gate.release();
  await screen.findByText('Ready offline');

  await press('Back');
  await pressTab('Downloads');
  expect(await screen.findByRole('link', { name: /Delphi · Ready offline · 2\sMB/ })).toBeOnTheScreen();
});

test('acceptance check 11: a site at version 3 shows as outdated in Downloads, and Update brings it to version 4', async () => {
  const app = await renderDownloadedSite();
  await app.relaunch('/');
  await screen.findByText('Offline');
  app.server.publish([version4]);

  await pressTab('Downloads');
  await screen.findByRole('link', { name: /Delphi · Update available/ });
  await press(/^Update · Delphi/);

  expect(await screen.findByRole('link', { name: /Delphi · Ready offline/ })).toBeOnTheScreen();
  expect(await readInstalledVersion(app)).toBe(4);
});

describe('Downloads', () => {
  test('leads from its empty state to the site list', async () => {
    await renderApp({ sites: [version3], url: '/downloads' });

    await press('Explore sites');

    expect(await screen.findByText('Explore Greece')).toBeOnTheScreen();
  });

  test('shows the total storage and the free space', async () => {
    const app = await renderDownloadedSite();

    await app.relaunch('/downloads');

    expect(await screen.findByText('used by 1 site · 12 GB free')).toBeOnTheScreen();
    expect(screen.getByText('2 MB')).toBeOnTheScreen();
  });

  test('shows how much an update will fetch', async () => {
    const app = await renderDownloadedSite();
    app.server.publish([version4]);

    await app.relaunch('/downloads');

    expect(await screen.findByText(/^50\d KB to download$/)).toBeOnTheScreen();
  });

  test('Update all updates an outdated site', async () => {
    const app = await renderDownloadedSite();
    app.server.publish([version4]);
    await app.relaunch('/downloads');

    await press('Update all');

    await screen.findByText(/Ready offline/);
    expect(await readInstalledVersion(app)).toBe(4);
  });

  test('keeps a site when Delete is not confirmed', async () => {
    const app = await renderDownloadedSite();
    await app.relaunch('/downloads');

    await press('Delete Delphi');
    await press('Cancel');

    expect(screen.getByText(/Ready offline/)).toBeOnTheScreen();
  });

  test('removes a site and its files when Delete is confirmed', async () => {
    const app = await renderDownloadedSite();
    await app.relaunch('/downloads');

    await press('Delete Delphi');
    await press('Delete');

    expect(await screen.findByText('Download before you go')).toBeOnTheScreen();
    await waitFor(() => expect(readdirSync(path.join(app.rootDirectory, 'sites'))).toEqual([]));
  });

  test('opens a site that was withdrawn from the catalogue', async () => {
    const app = await renderDownloadedSite();
    app.server.publish([], { prune: true });
    await app.relaunch('/downloads');
    await waitFor(async () => expect(await app.keyValueStorage.getItem('catalogue/v1/sites/delphi')).toBeNull());

    await press(/^Delphi/, 'link');

    expect(await screen.findByText('Description of delphi')).toBeOnTheScreen();
  });
});

describe('Site overview', () => {
  async function renderHeldDownload() {
    const app = await renderOverview();
    app.server.addFault(audioKey, createReplyGate().fault);
    await press('Download');
    await screen.findByRole('progressbar', { name: 'Download of Delphi' });
    return app;
  }

  test('Cancel returns to the Download button', async () => {
    await renderHeldDownload();

    await press('Cancel the download of Delphi');

    expect(await screen.findByRole('button', { name: 'Download' })).toBeOnTheScreen();
  });

  test('says that a download is paused while offline', async () => {
    const app = await renderHeldDownload();

    await app.setControls({ networkType: 'none' });

    expect(await screen.findByText(/^Paused/)).toBeOnTheScreen();
  });

  test('waits for Wi-Fi until "Use mobile data this time" is pressed', async () => {
    await renderOverview({ controlState: { networkType: 'cellular' } });
    await press('Download');
    await screen.findByText('Waiting for Wi-Fi');

    await press('Use mobile data this time');

    expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
  });

  test('says how much space to free', async () => {
    await renderOverview({ controlState: { freeSpaceBytes: 500_000 } });

    await press('Download');

    expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByText('Free up 12 MB on your phone and try again.')).toBeOnTheScreen();
  });

  test('Retry finishes a failed download', async () => {
    const app = await renderOverview();
    app.server.addFault(audioKey, replyWithStatus(500), { count: 4 });
    await press('Download');
    await screen.findByText('Download failed');

    await press('Retry');

    expect(await screen.findByText('Ready offline')).toBeOnTheScreen();
  });

  test('offers a newly chosen language with its size', async () => {
    const app = await renderDownloadedSite();
    await app.keyValueStorage.setItem('preferences/v1', JSON.stringify({ language: 'fr' }));

    await app.relaunch('/site/delphi');

    expect(await screen.findByRole('button', { name: /^Télécharger .+ · 2\sM/ })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function openPointOffline(app) {
    await app.setControls({ networkType: 'none' });
    await app.relaunch('/point/delphi/1');
  }

  test('a site that is not downloaded shows its cached text and asks for the download', async () => {
    const app = await renderOverview();
    await waitFor(() => expect(readdirSync(path.join(app.rootDirectory, 'details'))).toEqual(['delphi.json']));

    await openPointOffline(app);

    expect(await screen.findByText('Text of point 1')).toBeOnTheScreen();
    expect(screen.getByText('Download this site to play offline')).toBeOnTheScreen();
  });

  test('a downloaded site whose audio file is missing still shows its text', async () => {
    const app = await renderDownloadedSite();
    rmSync(path.join(app.rootDirectory, 'sites/delphi', audioKey));

    await openPointOffline(app);

    expect(await screen.findByText('Text of point 1')).toBeOnTheScreen();
  });
});
