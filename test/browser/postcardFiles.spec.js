import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { composePostcard, openEditor, savePostcard } from './support/postcardSteps';

const RED = [220, 30, 30];
const BLUE = [30, 30, 220];
const LONGEST_CAPTIONS = ['Ψ'.repeat(80), 'Щ'.repeat(80), '庙'.repeat(80), '🏛️'.repeat(80)];

test.use({ deviceScaleFactor: 2.625 });

/** A JPEG with GPS data that is stored sideways. Upright, it is red above blue. */
function createRotatedPhoto({ width, height }) {
  const pixels = Buffer.from([...RED, ...BLUE]);
  return sharp(pixels, { raw: { width: 2, height: 1, channels: 3 } })
    .resize(height, width, { fit: 'fill', kernel: 'nearest' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 58/1 17/1' } })
    .jpeg()
    .toBuffer();
}

async function pickPhoto(app, page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Gallery');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(app.getByRole('radio').first()).not.toBeChecked({ timeout: 60_000 });
}

async function saveAndShare(app, page) {
  await savePostcard(app);
  const download = page.waitForEvent('download');
  await app.press('Share');
  return readFileSync(await (await download).path());
}

async function getDominantChannel(file, top) {
  const [red, , blue] = await sharp(file).extract({ left: 900, top, width: 1, height: 1 }).raw().toBuffer();
  return red > blue ? 'red' : 'blue';
}

/** The mean difference of two images at thumbnail size, from 0 to 255. */
async function getDifference(...images) {
  const [first, second] = await Promise.all(
    images.map((image) => sharp(image).resize(60, 40, { fit: 'fill' }).removeAlpha().raw().toBuffer()),
  );
  return first.reduce((total, value, index) => total + Math.abs(value - second[index]), 0) / first.length;
}

for (const template of ['Classic', 'Meander', 'Minimal']) {
  test(`a ${template} card is an 1800 × 1200 JPEG that matches its preview`, async ({ app, page }, testInfo) => {
    await openEditor(app);
    await composePostcard(app, { template, caption: 'Χαιρετίσματα από την Αθήνα! 🏛️' });
    const preview = await app.getByRole('img', /^Postcard/).screenshot();

    const file = await saveAndShare(app, page);

    await sharp(file).toFile(testInfo.outputPath(`${template}.jpg`));
    expect(await sharp(file).metadata()).toMatchObject({ format: 'jpeg', width: 1800, height: 1200 });
    expect(await getDifference(file, preview)).toBeLessThan(6);
    expect((await sharp(file).stats()).entropy).toBeGreaterThan(6);
  });
}

test('80 characters of Greek, Russian, Chinese or emoji fit every template', async ({ app }) => {
  await openEditor(app);
  await app.press('Next: frame');

  for (const template of ['Classic', 'Meander', 'Minimal']) {
    await app.press(template, 'radio');
    await app.press('Next: caption');
    for (const caption of LONGEST_CAPTIONS) {
      await app.getByRole('textbox', 'Caption').fill(caption);
      const card = app.getByRole('img', /^Postcard/);
      const cardBox = await card.boundingBox();
      const textBox = await card.getByText(caption).boundingBox();
      expect(textBox.y, `${template}, ${caption[0]}`).toBeGreaterThan(cardBox.y + cardBox.height * 0.4);
      expect(textBox.x + textBox.width).toBeLessThan(cardBox.x + cardBox.width);
      expect(textBox.y + textBox.height).toBeLessThan(cardBox.y + cardBox.height);
    }
    await app.press('Back');
  }
});

test('a rotated 48-megapixel portrait with GPS data is shared upright, downscaled and without metadata', async ({
  app,
  page,
}) => {
  await openEditor(app);
  await pickPhoto(app, page, await createRotatedPhoto({ width: 6000, height: 8000 }));
  await composePostcard(app, { template: 'Minimal' });

  const file = await saveAndShare(app, page);

  const { width, height, exif, xmp } = await sharp(file).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 1800, height: 1200, exif: undefined, xmp: undefined });
  expect([await getDominantChannel(file, 400), await getDominantChannel(file, 750)]).toEqual(['red', 'blue']);
});

test('dragging the image chooses the crop', async ({ app, page }) => {
  await openEditor(app);
  await pickPhoto(app, page, await createRotatedPhoto({ width: 600, height: 1200 }));
  const frame = await app.getByRole('img', 'The chosen picture').boundingBox();

  await page.mouse.move(frame.x + 100, frame.y + 10);
  await page.mouse.down();
  await page.mouse.move(frame.x + 100, frame.y + 220, { steps: 10 });
  await page.mouse.up();
  await page.waitForFunction(() => JSON.parse(localStorage['postcards/v1']).draft.crop.offsetY > 0.3);
  await composePostcard(app, { template: 'Minimal' });

  expect(await getDominantChannel(await saveAndShare(app, page), 750)).toBe('red');
});
