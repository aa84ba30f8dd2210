import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { press } from './renderApp';

export async function waitForDraftImage() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Next: frame' })).toBeEnabled());
}

export async function goToCaptionStep() {
  await waitForDraftImage();
  await press('Next: frame');
  await press('Next: caption');
}

export async function typeCaption(text) {
  fireEvent.changeText(await screen.findByLabelText('Caption'), text);
}

export async function goToPreviewStep(caption) {
  await goToCaptionStep();
  await typeCaption(caption);
  await press('Next: preview');
}

/** Reports the image of the full-size card as displayed, which the capture waits for. */
export async function displayRenderedImage() {
  const renderer = await screen.findByTestId('postcard-renderer', { includeHiddenElements: true });
  await act(async () => renderer.findByType(Image).props.onDisplay());
}

export async function savePostcard(caption) {
  await goToPreviewStep(caption);
  await press('Save');
  await displayRenderedImage();
  await screen.findByText('Postcard saved');
}
