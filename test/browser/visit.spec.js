import { ACROPOLIS, expect, test } from './support/fixtures';

test('a visitor downloads the Acropolis in French, goes offline, reloads, types 12 and hears it', async ({
  app,
  page,
}) => {
  await app.open('/', { language: null });
  await app.press('Français');
  await app.press(/^Acropole d.Athènes/);
  await app.press(/^Télécharger/);
  await expect(app.getByText(/^Prêt/)).toBeVisible();
  await app.control('setNetworkType', 'none');
  await page.route('**/content/**', (route) => route.abort());

  await page.reload();
  await app.getByRole('tab').nth(2).click();
  await app.typeCode(12);
  await app.getByRole('button', 'Parthénon').click();

  await expect(app.getByRole('heading', 'Parthénon')).toBeVisible();
  await expect
    .poll(async () => Number(await app.getByRole('slider').getAttribute('aria-valuenow')))
    .toBeGreaterThanOrEqual(2);
});

test('a blind visitor gets from first launch to a playing narration by names and keys alone', async ({ app }) => {
  const activate = (name, role = 'button') => app.getByRole(role, name).first().press('Enter');
  await app.open('/', { language: null });
  await app.control('setScreenReaderEnabled', true);

  await activate('English');
  await activate(/^Acropolis of Athens/);
  await activate('Keypad', 'tab');
  await activate('1');
  await activate('2');
  await activate('Go');
  await activate('Play');

  await expect(app.getByRole('slider')).toHaveAttribute('aria-valuetext', /^[1-9]\ss of \d+\ss$/);
});

test('a sheet holds the focus', async ({ app, page }) => {
  await app.open('/settings');
  await app.press('Clear listening history');
  await expect(app.getByRole('dialog')).toBeVisible();

  for (let count = 0; count < 6; count += 1) {
    await page.keyboard.press('Tab');
    await expect(app.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});

test('tapping the seek bar moves the narration', async ({ app }) => {
  await app.open(`/point/${ACROPOLIS}/12`, { autoplay: false });
  const slider = app.getByRole('slider');
  const durationSeconds = Number(await slider.getAttribute('aria-valuemax'));

  await slider.click();

  await expect
    .poll(async () => Math.abs((await slider.getAttribute('aria-valuenow')) - durationSeconds / 2))
    .toBeLessThanOrEqual(1);
});

test('a wide window shows the app in a phone frame that the control panel drives', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const frame = page.frameLocator('iframe');
  await frame.getByRole('button', { name: 'English' }).click();
  await expect(frame.getByText('Acropolis of Athens')).toBeVisible();

  await page.getByRole('button', { name: 'Offline', exact: true }).click();

  await expect(frame.getByText(/You are offline/)).toBeVisible();
});
