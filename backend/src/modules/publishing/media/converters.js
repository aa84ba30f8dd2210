import { MAX_FILE_BYTES } from '@meandros/protocol';
import { LimitError } from '../../../common/errors.js';
import { formatBytes, formatNumber } from '../../../common/format.js';

// Each name is a module in ./converters/ with two exports. checkFile(file) throws an InputError for a file that cannot
// be published. convertFile(file, store) throws the same errors, adds the published files to store, and returns
// { files: { main, ... }, ...metadata }.
const EXTENSIONS_BY_KIND = {
  image: { encodeImage: ['jpg', 'jpeg', 'png', 'webp', 'tif', 'tiff', 'avif'] },
  overlay: { encodeOverlay: ['svg', 'png', 'jpg', 'jpeg', 'webp'] },
  plan: { normalizePlan: ['svg'] },
  audio: { copyAudio: ['m4a', 'mp3'], encodeAudio: ['wav', 'flac'] },
  video: { copyVideo: ['mp4'], encodeVideo: ['mov'] },
  subtitles: { copySubtitles: ['vtt'] },
};

export function findConverterName(mediaKind, extension) {
  return Object.entries(EXTENSIONS_BY_KIND[mediaKind]).find(([, extensions]) => extensions.includes(extension))?.[0];
}

export function listExtensions(mediaKind) {
  return Object.values(EXTENSIONS_BY_KIND[mediaKind]).flat();
}

export function isCopied(converterName) {
  return converterName.startsWith('copy');
}

/** Converters load on first use, so a publish with no changed media loads no media library. */
export function loadConverter(converterName) {
  return import(`./converters/${converterName}.js`);
}

export function createFileLimitError(sizeBytes) {
  return new LimitError(
    `The published file would be at least ${formatNumber(sizeBytes)} bytes. The limit is ${formatBytes(MAX_FILE_BYTES)} a file.`,
  );
}
