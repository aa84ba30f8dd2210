import { ACROPOLIS, expect, MUSEUM, test } from '../browser/support/fixtures';

const getAudioPattern = (slug) => `**/sites/${slug}/files/*.m4a`;

/** Lets the first few audio files of slug through and leaves the others pending. */
async function holdAudio(page, slug, passCount = 6) {
  let requestCount = 0;
  await page.route(getAudioPattern(slug), (route) => (requestCount++ < passCount ? route.continue() : undefined));
}

/** Makes the content service report a newer version of slug, with other audio files. */
async function publishUpdate(page, slug) {
  const bumpVersion = (site) => (site.slug === slug ? { ...site, contentVersion: site.contentVersion + 1 } : site);
  await page.route('**/catalogue.json', async (route) => {
    const catalogue = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...catalogue, version: catalogue.version + 1, sites: catalogue.sites.map(bumpVersion) },
    });
  });
  await page.route(`**/sites/${slug}/en/manifest.json`, async (route) => {
    const manifest = await (await route.fetch({ url: route.request().url().replace('/en/', '/fr/') })).json();
    await route.fulfill({ json: { ...manifest, site: bumpVersion(manifest.site) } });
  });
}

/** Deletes one downloaded audio file of slug from the simulated disk. */
function removeAudioFile(page, slug) {
  return page.evaluate(async (directory) => {
    const { fileStorage } = window.devControls.adapters;
    const fileName = (await fileStorage.listNames(directory)).find((name) => name.endsWith('.m4a'));
    await fileStorage.remove(`${directory}/${fileName}`);
  }, `sites/${slug}/files`);
}

/** Captures the open overview, then the site's badge on the site list. */
async function captureOverviewAndBadge(app, state, expectedText) {
  await expect(app.getByText(expectedText)).toBeVisible();
  await app.captureState(`overview-${state}`);
  await app.press('Back');
  await app.captureState(`site-list-badge-${state}`);
  await app.press(/^Acropolis of Athens/);
}

test('overview from none to ready and back', async ({ app, page }) => {
  await holdAudio(page, ACROPOLIS);
  await app.open(`/site/${ACROPOLIS}`);
  await captureOverviewAndBadge(app, 'none', 'Listen without a signal');

  await app.control('setNetworkType', 'cellular');
  await app.press('Download');
  await captureOverviewAndBadge(app, 'waiting-for-wifi', /You are on mobile data/);

  await app.press('Use mobile data this time');
  await captureOverviewAndBadge(app, 'downloading', /^Downloading… [1-9]/);

  await app.control('setNetworkType', 'none');
  await captureOverviewAndBadge(app, 'paused', /^Paused \d/);

  await page.unroute(getAudioPattern(ACROPOLIS));
  await app.control('setNetworkType', 'wifi');
  await captureOverviewAndBadge(app, 'ready', 'Ready offline');

  await app.press('Delete Acropolis of Athens');
  await app.captureState('overview-delete-confirmation');
  await app.press('Delete');
  await expect(app.getByRole('button', 'Download')).toBeVisible();
});

test('overview while another site downloads', async ({ app, page }) => {
  await holdAudio(page, MUSEUM, 0);
  await app.open(`/site/${MUSEUM}`);
  await app.press('Download');
  await app.open(`/site/${ACROPOLIS}`);
  await app.press('Download');
  await captureOverviewAndBadge(app, 'queued', 'Starts after the current download.');
});

test('overview of a download that is requested offline', async ({ app }) => {
  await app.open(`/site/${ACROPOLIS}`);
  // The audio duration shows once the details are cached.
  await expect(app.getByText(/^\d+\smin$/)).toBeVisible();
  await app.control('setNetworkType', 'none');
  await app.press('Download');
  await captureOverviewAndBadge(app, 'waiting-for-connection', 'Starts as soon as you are online.');
});

test('overview of a site with a missing file', async ({ app, page }) => {
  await app.download(ACROPOLIS);
  await removeAudioFile(page, ACROPOLIS);
  await page.reload();
  await captureOverviewAndBadge(app, 'incomplete', 'Only the missing files will be downloaded.');
});

test('overview after failures', async ({ app, page }) => {
  await app.open(`/site/${ACROPOLIS}`);
  await app.control('setFreeSpaceBytes', 1_000_000);
  await app.press('Download');
  await captureOverviewAndBadge(app, 'not-enough-space', /^Free up/);

  await app.control('setFreeSpaceBytes', 12_400_000_000);
  await page.route(getAudioPattern(ACROPOLIS), (route) => route.fulfill({ status: 500 }));
  await app.press('Retry');
  await expect(app.getByText(/^Check your connection/)).toBeVisible({ timeout: 60_000 });
  await captureOverviewAndBadge(app, 'failed', /^Check your connection/);
});

test('overview of an outdated site', async ({ app, page }) => {
  await app.download(ACROPOLIS);
  await publishUpdate(page, ACROPOLIS);
  await page.reload();
  await captureOverviewAndBadge(app, 'outdated', /^Update · \d/);
});

test('overview after a language switch', async ({ app }) => {
  await app.download(ACROPOLIS);
  await app.press('Change language');
  await app.press('Deutsch');
  await expect(app.getByText(/^Download .+ · \d/)).toBeVisible();
  await app.captureState('overview-needs-language');
});

test('downloads', async ({ app, page }) => {
  await app.open('/downloads');
  await expect(app.getByText('Download before you go')).toBeVisible();
  await app.captureState('downloads-empty');

  await app.download(ACROPOLIS);
  await holdAudio(page, MUSEUM, 3);
  await app.open(`/site/${MUSEUM}`);
  await app.press('Download');
  await app.press('Back');
  await app.pressTab('Downloads');
  await expect(app.getByText(/^[1-9][\d.]* [KM]B of /)).toBeVisible();
  await app.captureState('downloads-mixed');

  await app.control('setNetworkType', 'cellular');
  await publishUpdate(page, ACROPOLIS);
  await page.reload();
  await expect(app.getByText(/to download$/)).toBeVisible();
  await app.captureState('downloads-updates-available');

  await app.press('Delete Acropolis of Athens');
  await app.captureState('downloads-delete-confirmation');
});
