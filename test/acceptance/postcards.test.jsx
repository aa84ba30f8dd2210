import { screen, waitFor } from '@testing-library/react-native';
import { buildSite } from '../fixtures';
import {
  displayRenderedImage,
  goToCaptionStep,
  goToPreviewStep,
  savePostcard,
  typeCaption,
  waitForDraftImage,
} from '../support/postcardSteps';
import { press, renderApp } from '../support/renderApp';

const site = buildSite();

async function openEditor(options) {
  const app = await renderApp({ sites: [site], url: '/point/delphi/1', ...options });
  await press('Make postcard');
  return app;
}

test('acceptance check 9: a saved postcard appears in the grid, and deleting it brings back the empty state', async () => {
  const caption = 'Greetings from Hella';
  await openEditor();
  await savePostcard(caption);
  await press('My postcards');

  await press(new RegExp(`^Delphi · .* · ${caption}$`));
  await press('Delete');
  await press('Delete postcard');

  expect(await screen.findByText('Make your first postcard from any point')).toBeOnTheScreen();
});

test('acceptance check 10: the caption stops at 80 characters', async () => {
  await openEditor();
  await goToCaptionStep();

  await typeCaption('a'.repeat(81));

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('a'.repeat(80));
});

test('Back keeps the template and the caption', async () => {
  await openEditor();
  await waitForDraftImage();
  await press('Next: frame');
  await press('Classic', 'radio');
  await press('Next: caption');
  await typeCaption('Hello');

  await press('Back');

  expect(screen.getByRole('radio', { name: 'Classic' })).toBeChecked();
  await press('Next: caption');
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Hello');
});

test('leaving a changed draft asks first', async () => {
  const app = await openEditor();
  await waitForDraftImage();
  await press('Zoom in');

  await press('Back');
  expect(app.router.getPathname()).toBe('/postcard/new');
  await press('Discard');

  expect(app.router.getPathname()).toBe('/point/delphi/1');
});

test("denied photo permission leaves only the point's images, with a hint", async () => {
  await openEditor({ controlState: { permissions: { photos: 'denied', camera: 'granted' } } });

  expect(await screen.findByText(/Photo access is off/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Gallery|Camera/ })).toBeNull();
  expect(screen.getByRole('radio', { name: 'Image 1 of point 1' })).toBeOnTheScreen();
});

test('a denied camera disables only the camera', async () => {
  await openEditor({ controlState: { permissions: { photos: 'granted', camera: 'denied' } } });

  await screen.findByText('Camera access is off.');

  expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled();
});

test('an unreadable photo shows a message and keeps the chosen image', async () => {
  const app = await openEditor();
  await waitForDraftImage();
  jest.spyOn(app.adapters.imageEditor, 'normalize').mockRejectedValue(new Error('Unsupported format'));

  await press('Gallery');

  expect(await screen.findByText(/This picture could not be used/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Image 1 of point 1' })).toBeChecked();
});

test('a failed capture shows a message and keeps the draft', async () => {
  const app = await openEditor();
  await goToPreviewStep('Hello');
  jest.spyOn(app.adapters.viewCapture, 'capture').mockRejectedValue(new Error('Snapshot failed'));

  await press('Save');
  await displayRenderedImage();

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Postcard: Delphi · Hello' })).toBeOnTheScreen();
});

test('Save captures nothing before the image is displayed', async () => {
  const app = await openEditor();
  await goToPreviewStep('Hello');
  const capture = jest.spyOn(app.adapters.viewCapture, 'capture');

  await press('Save');

  expect(capture).not.toHaveBeenCalled();
});

test('pressing Save twice makes one postcard', async () => {
  await openEditor();
  await goToPreviewStep('Hello');

  await press('Save');
  await press('Save');
  await displayRenderedImage();

  await press('My postcards');
  expect(screen.getByText('1 postcard, kept only on this phone')).toBeOnTheScreen();
});

test('a draft is offered again after the app was killed', async () => {
  const app = await openEditor();
  await goToCaptionStep();
  await typeCaption('Hello');
  await app.relaunch('/postcards');

  await press('Continue it');

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue('Hello');
});

test("another point's editor asks before it replaces an unfinished draft", async () => {
  const app = await openEditor();
  await goToCaptionStep();

  await app.relaunch('/postcard/new?slug=delphi&code=2');

  expect(await screen.findByText('Start a new postcard?')).toBeOnTheScreen();
});

describe('after its site is gone', () => {
  async function openOrphanedPostcard() {
    const app = await openEditor();
    await savePostcard('Hello');
    app.server.publish([]);
    await app.relaunch('/postcards');
    await press(/Hello$/);
    return app;
  }

  test('a postcard can be edited', async () => {
    await openOrphanedPostcard();

    await press('Edit caption');
    await typeCaption('Goodbye');
    await press('Save');
    await displayRenderedImage();

    expect(await screen.findByRole('button', { name: 'Edit caption' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Postcard: Delphi · Goodbye')).toBeOnTheScreen();
  });

  test('a postcard can be shared', async () => {
    const app = await openOrphanedPostcard();

    await press('Share');

    await waitFor(() =>
      expect(app.adapters.sharedUris).toEqual([expect.stringMatching(/^file:.*\/postcards\/.*\.jpg$/)]),
    );
  });
});
