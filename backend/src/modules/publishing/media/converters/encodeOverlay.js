import { readFile } from 'node:fs/promises';
import { awaitDecoding, openImage } from '../imageProcessing.js';

const MAX_OVERLAY_PIXELS = 2048;

async function renderOverlay(file) {
  // An SVG read from a buffer has no base path, so it cannot include other files.
  const image = openImage(await readFile(file.absolutePath));
  const withoutEnlargement = file.extension !== 'svg';
  return awaitDecoding(
    image.resize(MAX_OVERLAY_PIXELS, MAX_OVERLAY_PIXELS, { fit: 'inside', withoutEnlargement }).png().toBuffer(),
  );
}

export { renderOverlay as checkFile };

export async function convertFile(file, store) {
  return { files: { main: await store.addBuffer(await renderOverlay(file), 'png') } };
}
