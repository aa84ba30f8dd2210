import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { awaitDecoding, fitInside, openImage } from '../imageProcessing.js';

export { checkImage as checkFile } from '../imageProcessing.js';

const MAX_IMAGE_PIXELS = 1600;
const WEBP_QUALITY = 72;
// Fine texture, such as foliage or gravel, both inflates a file and hides the loss of a lower quality.
const DETAILED_IMAGE_BYTES = 300_000;
const DETAILED_IMAGE_QUALITY = 55;
const THUMBNAIL_PIXELS = 320;
const THUMBNAIL_QUALITY = 76;
const PLACEHOLDER_INPUT_PIXELS = 32;

function isPublishable({ format, width, height, pages = 1, exif, xmp, icc }) {
  return format === 'webp' && Math.max(width, height) <= MAX_IMAGE_PIXELS && pages === 1 && !exif && !xmp && !icc;
}

async function createWebp(filePath) {
  if (isPublishable(await openImage(filePath).metadata())) return readFile(filePath);

  const encodeWebp = (quality) => fitInside(openImage(filePath), MAX_IMAGE_PIXELS).webp({ quality }).toBuffer();
  const webp = await encodeWebp(WEBP_QUALITY);
  return webp.length > DETAILED_IMAGE_BYTES ? encodeWebp(DETAILED_IMAGE_QUALITY) : webp;
}

function createThumbnail(webp) {
  return openImage(webp)
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'outside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
}

async function createPlaceholder(thumbnail) {
  const { data, info } = await fitInside(sharp(thumbnail), PLACEHOLDER_INPUT_PIXELS)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

export async function convertFile(file, store) {
  const webp = await awaitDecoding(createWebp(file.absolutePath));
  const thumbnail = await awaitDecoding(createThumbnail(webp));
  return {
    files: { main: await store.addBuffer(webp, 'webp'), thumbnail: await store.addBuffer(thumbnail, 'jpg') },
    placeholder: await createPlaceholder(thumbnail),
  };
}
