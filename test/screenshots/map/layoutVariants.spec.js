import { ACROPOLIS, expect, MUSEUM, test } from '../../browser/support/fixtures';
import { NEAR_PARTHENON, waitUntilSettled } from '../../browser/support/mapSteps';

for (const [name, viewport, safeAreaInsets] of [
  ['small', { width: 320, height: 568 }, { top: 20 }],
  ['tablet', { width: 820, height: 1180 }, { top: 24, bottom: 20 }],
  ['landscape', { width: 844, height: 390 }, { left: 47, right: 47, bottom: 21 }],
]) {
  test.describe(`${name} screen`, () => {
    test.use({ viewport, safeAreaInsets });

    test('map, floor plan and scanner', async ({ app, page }) => {
      await app.open(`/site/${ACROPOLIS}/map`, { language: 'de' });
      await app.control('setPosition', NEAR_PARTHENON);
      await waitUntilSettled(page);
      await app.captureState(`map-${name}`);

      await app.open(`/site/${MUSEUM}/map`);
      await waitUntilSettled(page);
      await app.captureState(`plan-${name}`);

      await app.open(`/scan?slug=${MUSEUM}`);
      await expect(page.getByRole('switch')).toBeVisible();
      await app.captureState(`scanner-${name}`);
    });
  });
}
