import { parseBuffer } from 'music-metadata';
import { readFile } from 'node:fs/promises';
import { InputError } from '../../../common/errors.js';

const BOX_HEADER_BYTES = 8;

/** An MP4 file is a sequence of boxes that each start with their size. A partly copied file ends inside one. */
function isTruncatedMp4(buffer) {
  if (buffer.toString('latin1', 4, 8) !== 'ftyp') return false;
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= buffer.length) {
    const shortSize = buffer.readUInt32BE(offset);
    const size = shortSize === 1 ? Number(buffer.readBigUInt64BE(offset + BOX_HEADER_BYTES)) : shortSize;
    if (size === 0) return false;
    offset += size;
  }
  return offset > buffer.length;
}

/** Reads an MP4, M4A or MP3 file without ffmpeg, and returns its bytes and its music-metadata format. */
export async function readMedia(filePath) {
  const buffer = await readFile(filePath);
  try {
    if (isTruncatedMp4(buffer)) throw new Error('it is incomplete');
    const { format } = await parseBuffer(buffer, undefined, { duration: true, skipCovers: true });
    return { buffer, format };
  } catch (error) {
    throw new InputError(`The recording cannot be read (${error.message}). Export it again.`);
  }
}
