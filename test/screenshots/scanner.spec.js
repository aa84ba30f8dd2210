import { ACROPOLIS, expect, MUSEUM, test } from '../browser/support/fixtures';

test('scanner with each kind of code', async ({ app }) => {
  await app.open(`/site/${ACROPOLIS}/keypad`);
  await app.press('QR');
  await expect(app.getByRole('switch', 'Torch')).toBeVisible();
  await app.captureState('scanner-scanning');

  for (const [stateName, payload, expectedText] of [
    ['not-a-guide-code', 'https://example.com', 'Not a guide code'],
    ['unknown-site', 'guide:atlantis:5', 'This site is not in the guide'],
    ['unknown-number', `guide:${ACROPOLIS}:9999`, 'No point with this number here'],
    ['switch-prompt', `guide:${MUSEUM}:5`, 'This sign belongs to another site.'],
  ]) {
    await app.control('scanQrCode', payload);
    await expect(app.getByText(expectedText)).toBeVisible();
    await app.captureState(`scanner-${stateName}`);
  }
});

test('scanner without the camera', async ({ app }) => {
  await app.open(`/scan?slug=${ACROPOLIS}`);

  for (const [permission, expectedText] of [
    ['undetermined', 'Allow the camera to scan signs'],
    ['denied', 'Allow camera'],
    ['blocked', 'Open phone settings'],
  ]) {
    await app.control('setPermission', 'camera', permission);
    await expect(app.getByText(expectedText)).toBeVisible();
    await app.captureState(`scanner-${permission}`);
  }
});

test('link to an unknown site', async ({ app }) => {
  await app.open('/link?payload=guide:atlantis:5');
  await expect(app.getByText('This site is not in the guide')).toBeVisible();
  await app.captureState('link-unknown-site');
});
