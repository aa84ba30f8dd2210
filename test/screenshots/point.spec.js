import { editDetails } from '../browser/support/editDetails';
import { ACROPOLIS, expect, test } from '../browser/support/fixtures';

const PARTHENON_URL = `/point/${ACROPOLIS}/12`;

test('point with narration, images and video', async ({ app }) => {
  await app.open(PARTHENON_URL);
  await expect(app.getByText('0:02')).toBeVisible();
  await app.captureState('point-playing');

  await app.press('Pause');
  await app.press('Add to favourites');
  await app.captureState('point-paused');

  await app.press(/Parthenon/);
  await expect(app.getByRole('dialog')).toBeVisible();
  await app.captureState('point-full-screen-image');

  await app.press('Close');
  await app.press('Play video');
  await expect(app.getByRole('slider').last()).toHaveAttribute('aria-valuenow', '2');
  await app.press('Pause video');
  await app.getByRole('button', 'Show on map').scrollIntoViewIfNeeded();
  await app.captureState('point-video-with-subtitles');

  await app.press('Full screen');
  await app.captureState('point-video-full-screen');
});

test('point whose audio is buffering', async ({ app, page }) => {
  await page.route('**/*.m4a', () => {});
  await app.open(PARTHENON_URL);
  await expect(app.getByRole('button', 'Pause')).toHaveAttribute('aria-busy', 'true');
  await app.captureState('point-buffering');
});

test('point whose media fail', async ({ app, page }) => {
  await page.route(/files\/.*\.(m4a|mp4|webp)$/, (route) => route.fulfill({ status: 404 }));
  await app.open(PARTHENON_URL);
  await app.press('Play video');
  await expect(app.getByText('The audio could not be played.')).toBeVisible();
  await expect(app.getByText('The video could not be played.')).toBeVisible();
  await app
    .getByText('This picture could not be loaded.')
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await app.captureState('point-media-error');
});

test('point without audio in the chosen language', async ({ app }) => {
  await app.open(`/point/${ACROPOLIS}/6`, { language: 'ru' });
  await expect(app.getByRole('slider')).toBeVisible();
  await app.captureState('point-fallback');
});

test('point without audio or images', async ({ app, page }) => {
  await editDetails(page, ({ points }) =>
    Object.assign(points[0], { imageKeys: [], audioKeys: {}, audioDurationsSeconds: {} }),
  );
  await app.open(`/point/${ACROPOLIS}/1`);
  await expect(app.getByText('This point has no audio.')).toBeVisible();
  await app.captureState('point-no-audio-no-image');
});

test('point in Greek Sign Language', async ({ app }) => {
  await app.open(PARTHENON_URL, { language: 'gsl' });
  await expect(app.getByRole('slider').first()).toHaveAttribute('aria-valuenow', '1');
  await app.captureState('point-sign-language');

  await app.press(/11/);
  await app.captureState('point-no-sign-video');
});

test('point offline without the download', async ({ app }) => {
  await app.open(`/site/${ACROPOLIS}/keypad`);
  await app.typeCode(12);
  await app.control('setNetworkType', 'none');
  await app.press('Go');
  await expect(app.getByText('Download this site to play offline').first()).toBeVisible();
  await app.captureState('point-download-to-play');
});

test('tour', async ({ app }) => {
  await app.open(`/site/${ACROPOLIS}`, { autoplay: false });
  await app.getByRole('button', /stops/).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.captureState('overview-tours');

  await app.press(/stops/);
  await app.captureState('tour-stops');

  await app.press('Start tour');
  await app.press(/^Next point/);
  await expect(app.getByText(/^Stop 2 of/)).toBeVisible();
  await app.captureState('point-in-tour');

  await app.press('Back');
  await app.captureState('tour-in-progress');

  await app
    .getByRole('button', /^\d+ · /)
    .last()
    .click();
  await app.press('Finish');
  await expect(app.getByText('Tour finished')).toBeVisible();
  await app.captureState('tour-finished');
});
