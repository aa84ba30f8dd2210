import { ACROPOLIS, expect, test } from '../browser/support/fixtures';

const CATALOGUE_URL = '**/catalogue.json';

test('language picker', async ({ app }) => {
  await app.open('/', { language: null });
  await expect(app.getByRole('button', 'Français')).toBeVisible();
  await app.captureState('language-first-launch');

  await app.press('English');
  await app.pressTab('Settings');
  await app.press(/^Language/);
  await app.captureState('language-from-settings');
});

test('site list', async ({ app }) => {
  await app.open();
  await expect(app.getByText('Acropolis of Athens')).toBeVisible();
  await app.captureState('site-list');

  await app.getByRole('searchbox').fill('ακροπολη');
  await app.captureState('site-list-search');

  await app.getByRole('searchbox').fill('Atlantis');
  await expect(app.getByText('No site matches')).toBeVisible();
  await app.captureState('site-list-no-match');

  await app.press('Show all sites');
  await app.press(/^Acropolis of Athens/);
  await app.press('Back');
  await app.control('setNetworkType', 'none');
  await expect(app.getByText(/You are offline/)).toBeVisible();
  await app.captureState('site-list-offline-with-continue');
});

test('site list while the catalogue loads', async ({ app, page }) => {
  await page.route(CATALOGUE_URL, () => {});
  await app.open();
  await expect(app.getByRole('progressbar', 'Loading')).toBeVisible();
  await app.captureState('site-list-loading');
});

test('site list without a catalogue', async ({ app, page }) => {
  await page.route(CATALOGUE_URL, (route) => route.abort());
  await app.open();
  await expect(app.getByText('Connect once to load the list of sites')).toBeVisible();
  await app.captureState('site-list-connect-once');
});

test('site whose points were never cached', async ({ app }) => {
  await app.open();
  await expect(app.getByText('Acropolis of Athens')).toBeVisible();
  await app.control('setNetworkType', 'none');
  await app.press(/^Acropolis of Athens/);
  await expect(app.getByText(/Connect once to load this site/)).toBeVisible();
  await app.captureState('overview-points-unavailable');

  await app.pressTab('Keypad');
  await app.captureState('keypad-points-unavailable');
});

test('unknown site', async ({ app }) => {
  await app.open('/site/atlantis');
  await expect(app.getByText('This site is not in the guide')).toBeVisible();
  await app.captureState('overview-unknown-site');
});

test('keypad', async ({ app }) => {
  await app.open(`/site/${ACROPOLIS}/keypad`);
  await expect(app.getByText('Type the number on the sign')).toBeVisible();
  await app.captureState('keypad-empty');

  await app.typeCode(9999);
  await app.press('Go');
  await app.captureState('keypad-no-match');

  await app.typeCode(8);
  await app.press('Go');
  await app.press('Back');
  await app.typeCode(12);
  await expect(app.getByText('Parthenon')).toBeVisible();
  await app.captureState('keypad-match-with-mini-player');
});

test('points list', async ({ app }) => {
  await app.open(`/site/${ACROPOLIS}/points`);
  await app.press('Favourites', 'radio');
  await app.captureState('points-no-favourites');

  await app.press('Show all points');
  await app.press(/Propylaia/);
  await app.press('Add to favourites');
  for (let count = 0; count < 3; count += 1) await app.press('Forward 10 seconds');
  await app.press('Back');
  await expect(app.getByText('1 of 14 points heard')).toBeVisible();
  await app.captureState('points-list');

  await app.press('Not heard', 'radio');
  await app.captureState('points-not-played');

  await app.press('Favourites', 'radio');
  await app.captureState('points-favourites');

  await app.press('All', 'radio');
  await app.getByRole('searchbox').fill('athena');
  await app.captureState('points-search');

  await app.getByRole('searchbox').fill('777');
  await app.captureState('points-no-match');
});

test('settings', async ({ app }) => {
  await app.open('/settings');
  await expect(app.getByRole('switch', /Autoplay/)).toBeChecked();
  await app.captureState('settings');

  await app.press('Clear listening history');
  await app.captureState('settings-clear-history');

  await app.press('Cancel');
  await app.press('About');
  await app.captureState('about');

  await app.press('Back');
  await app.press(/^Privacy/);
  await app.captureState('privacy');
});

test('unknown route', async ({ app }) => {
  await app.open('/no-such-page');
  await expect(app.getByText('This page does not exist')).toBeVisible();
  await app.captureState('unknown-route');
});

test('unexpected error', async ({ app, page }) => {
  await app.open();
  // Search calls this method while it renders.
  await page.evaluate(() => delete String.prototype.normalize);
  await app.getByRole('searchbox').fill('a');
  await expect(app.getByText('Something went wrong')).toBeVisible();
  await app.captureState('unexpected-error');

  await app.press('Explore sites');
  await expect(app.getByText('Explore Greece')).toBeVisible();
});
