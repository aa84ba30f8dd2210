import { ACROPOLIS, expect } from './fixtures';

export async function openEditor(app, preferences) {
  await app.open(`/point/${ACROPOLIS}/12`, { autoplay: false, ...preferences });
  await app.press('Make postcard');
  await expect(app.getByRole('button', 'Next: frame')).toBeEnabled();
}

/** Goes from the first step of the editor to the last. */
export async function composePostcard(app, { template = 'Meander', caption = '' }) {
  await app.press('Next: frame');
  await app.press(template, 'radio');
  await app.press('Next: caption');
  await app.getByRole('textbox', 'Caption').fill(caption);
  await app.press('Next: preview');
}

export async function savePostcard(app) {
  await app.press('Save');
  await expect(app.getByText('Postcard saved')).toBeVisible();
}
