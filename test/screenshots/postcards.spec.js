import { expect, test } from '../browser/support/fixtures';
import { composePostcard, openEditor, savePostcard } from '../browser/support/postcardSteps';

test('postcard editor steps', async ({ app, page }) => {
  await openEditor(app);
  await app.captureState('editor-1-image');

  await app.press('Next: frame');
  await app.press('Next: caption');
  await app
    .getByRole('textbox', 'Caption')
    .fill('Χαιρετίσματα από την Ακρόπολη! Ανεβήκαμε νωρίς το πρωί και το φως ήταν υπέροχο σήμερα');
  await expect(app.getByText('80 / 80')).toBeVisible();
  await app.captureState('editor-3-caption-full');

  await app.getByRole('textbox', 'Caption').fill('Wish you were here');
  await app.press('Back');
  await app.captureState('editor-2-template');

  await app.press('Next: caption');
  await app.captureState('editor-3-caption');

  await app.press('Next: preview');
  await app.captureState('editor-4-preview');

  // An encoder that never answers holds the editor in the saving state.
  await page.evaluate(() => Object.defineProperty(HTMLCanvasElement.prototype, 'toBlob', { value: () => {} }));
  await app.press('Save');
  await app.captureState('editor-saving');
});

test('postcard editor problems', async ({ app }) => {
  await openEditor(app);
  await composePostcard(app, { caption: 'We made it up!' });
  await app.control('setFreeSpaceBytes', 1000);
  await app.press('Save');
  await expect(app.getByText(/could not be saved/)).toBeVisible();
  await app.captureState('editor-save-failed');

  await app.control('setPermission', 'photos', 'denied');
  for (let count = 0; count < 3; count += 1) await app.press('Back');
  await expect(app.getByText(/Photo access is off/)).toBeVisible();
  await app.captureState('editor-photos-denied');

  await app.press('Back');
  await expect(app.getByText('Discard your changes?')).toBeVisible();
  await app.captureState('editor-discard');
});

test('unfinished draft', async ({ app }) => {
  await openEditor(app);
  await composePostcard(app, { caption: 'Wish you were here' });

  await app.open('/postcards');
  await expect(app.getByText(/unfinished postcard/)).toBeVisible();
  await app.captureState('postcards-unfinished-draft');

  await app.open('/postcard/new?slug=delphi&code=5');
  await expect(app.getByText('Start a new postcard?')).toBeVisible();
  await app.captureState('editor-replace-draft');
});

test('no postcards', async ({ app }) => {
  await app.open('/postcards');
  await expect(app.getByText('Make your first postcard from any point')).toBeVisible();
  await app.captureState('postcards-empty');
});

test('saved postcards', async ({ app }) => {
  const cards = [
    { template: 'Minimal', caption: 'Top of the world' },
    { template: 'Classic', caption: 'We made it up!' },
    { template: 'Meander', caption: 'Wish you were here' },
  ];
  for (const card of cards) {
    await openEditor(app);
    await composePostcard(app, card);
    await savePostcard(app);
  }
  await app.captureState('postcard-saved');

  await app.press('My postcards');
  await app.captureState('postcards-grid');

  await app.press(/We made it up/);
  await app.captureState('postcard-full-view');

  await app.press('Edit caption');
  await app.captureState('postcard-edit-caption');

  await app.press('Back');
  await app.press('Delete');
  await app.captureState('postcard-delete');
});
