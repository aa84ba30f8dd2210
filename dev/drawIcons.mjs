// Usage: node dev/drawIcons.mjs
// Draws the app's icons, its splash image and the preview's favicon from the Meandros symbol.
import path from 'node:path';
import { SYMBOL_PATH, SYMBOL_VIEW_BOX_SIZE } from '@meandros/protocol';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from './expo.mjs';

const GOLD = '#E0B64A';
const DARK_BROWN = '#1A1108';

// strokeWidth is a whole number of pixels, so edges are sharp.
const IMAGES = [
  { file: 'frontend/assets/app-icon/icon.png', size: 1024, strokeWidth: 64, background: DARK_BROWN },
  // Android can mask an adaptive icon to a circle of 66/108 of its size.
  { file: 'frontend/assets/app-icon/adaptive-foreground.png', size: 1024, strokeWidth: 42 },
  { file: 'frontend/assets/app-icon/adaptive-monochrome.png', size: 1024, strokeWidth: 42, color: '#FFFFFF' },
  { file: 'frontend/assets/app-icon/splash.png', size: 1152, strokeWidth: 128 },
  { file: 'dev/favicon.png', size: 48, strokeWidth: 4, background: DARK_BROWN },
];

for (const { file, size, strokeWidth, color = GOLD, background } of IMAGES) {
  const margin = (size - strokeWidth * SYMBOL_VIEW_BOX_SIZE) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <path d="${SYMBOL_PATH}" transform="translate(${margin} ${margin}) scale(${strokeWidth})" fill="none" stroke="${color}"/>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon that has an alpha channel.
  if (background) image.flatten({ background });
  await image.png({ compressionLevel: 9 }).toFile(path.join(ROOT_DIRECTORY, file));
}
