import sharp from 'sharp';
import { InputError } from '../../../common/errors.js';

// Files are converted in parallel, so each gets one thread. No file is read often enough to gain from the cache.
sharp.concurrency(1);
sharp.cache(false);

/** Cameras write harmless JPEG warnings, so only errors and truncation fail. */
export function openImage(input) {
  return sharp(input, { autoOrient: true, failOn: 'error' });
}

export function fitInside(image, sizePixels) {
  return image.resize(sizePixels, sizePixels, { fit: 'inside', withoutEnlargement: true });
}

/** Awaits a sharp operation that decodes the editor's file. */
export async function awaitDecoding(operation) {
  try {
    return await operation;
  } catch (error) {
    throw new InputError(`The image cannot be read (${error.message.split('\n')[0]}). Export it again.`);
  }
}

export async function checkImage(file) {
  await awaitDecoding(fitInside(openImage(file.absolutePath), 64).raw().toBuffer());
}
