import { ACROPOLIS, expect, MUSEUM, test } from '../browser/support/fixtures';
import { fillGroundFloor, NEAR_PARTHENON, waitUntilSettled } from '../browser/support/mapSteps';

const MAP_URL = `/site/${ACROPOLIS}/map`;
const PLAN_URL = `/site/${MUSEUM}/map`;

test('map with each kind of position', async ({ app, page }) => {
  await app.open(MAP_URL);
  await expect(app.getByText('Finding your position…')).toBeVisible();
  await waitUntilSettled(page);
  await app.captureState('map-locating');

  await app.control('setPosition', { ...NEAR_PARTHENON, accuracy: 120 });
  await expect(app.getByText('Your position is approximate')).toBeVisible();
  await app.captureState('map-approximate');

  await app.control('setPosition', { lat: 37.9755, lon: 23.7348, accuracy: 10 });
  await expect(app.getByText('You are outside the site')).toBeVisible();
  await app.captureState('map-outside-the-site');

  await app.control('setPosition', { lat: 37.97295, lon: 23.72868, accuracy: 10 });
  await expect(app.getByText('No points within 150 m')).toBeVisible();
  await app.captureState('map-nearby-empty');

  await app.control('setPosition', NEAR_PARTHENON);
  await app.press('Expand the list');
  await app.captureState('map-nearby-expanded');
});

test('map without location', async ({ app, page }) => {
  await app.open(MAP_URL);
  await app.control('setLocationEnabled', false);
  await expect(app.getByText('Location is turned off')).toBeVisible();
  await app.captureState('map-location-off');

  await app.control('setPermission', 'location', 'blocked');
  await expect(app.getByRole('button', 'Open phone settings')).toBeVisible();
  await waitUntilSettled(page);
  await app.captureState('map-denied');
});

test('map offline during a tour', async ({ app, page }) => {
  await page.addInitScript((slug) => {
    localStorage['history/v1'] = JSON.stringify({ playedIds: { [slug]: [`${slug}-1`, `${slug}-10`] } });
  }, ACROPOLIS);
  await app.download(ACROPOLIS);
  await app.control('setNetworkType', 'none');
  await app.control('setPosition', NEAR_PARTHENON);
  await app.pressTab('Map');
  await waitUntilSettled(page);
  await app.captureState('map-offline-nearby');

  await app.pressTab('Overview');
  await app.press(/^Acropolis highlights/);
  await app.press('Start tour');
  await expect(app.getByRole('button', 'Show on map')).toBeVisible();
  await app.press('Back');
  await app.press('Back');
  await app.pressTab('Map');
  await waitUntilSettled(page);
  await app.captureState('map-in-a-tour');
});

test('live map', async ({ app, page }) => {
  await app.open(`/site/${ACROPOLIS}`);
  await app.control('setLiveMap', 'available');
  await app.control('setPosition', NEAR_PARTHENON);
  await app.pressTab('Map');
  await expect(page.getByTestId('live-map')).toBeVisible();
  await app.captureState('map-live');
});

test('map whose overlay is not available', async ({ app, page }) => {
  await page.route('**/files/*.png', (route) => route.abort());
  await app.open(MAP_URL);
  await app.control('setPosition', NEAR_PARTHENON);
  await expect(app.getByRole('heading', 'Nearby')).toBeVisible();
  await app.control('setNetworkType', 'none');
  await expect(app.getByText('Download this site to see its full map offline.')).toBeVisible();
  await waitUntilSettled(page);
  await app.captureState('map-no-overlay');
});

test('floor plan', async ({ app, page }) => {
  await app.open(PLAN_URL);
  await expect(app.getByRole('button', /^1 · /)).toBeVisible();
  await app.captureState('plan-ground-floor');

  await app.press('First floor', 'radio');
  await expect(app.getByRole('button', /^9 · /)).toBeVisible();
  await app.captureState('plan-first-floor');

  await app.press(/^9 · /);
  await app.press('Show on plan');
  await waitUntilSettled(page);
  await app.captureState('plan-zoomed');

  await app.control('setNetworkType', 'none');
  await app.press('Ground floor', 'radio');
  await expect(app.getByText('Download this museum to see its plan offline')).toBeVisible();
  await app.captureState('plan-not-available-offline');
});

test('floor plan with crowded markers', async ({ app, page }) => {
  await fillGroundFloor(page, 200);
  await app.open(PLAN_URL);
  await expect(app.getByRole('button', /^\d+ points · /).first()).toBeVisible();
  await app.captureState('plan-crowded');

  await app.press(/^\d+ points · /);
  await app.captureState('plan-cluster-list');
});
