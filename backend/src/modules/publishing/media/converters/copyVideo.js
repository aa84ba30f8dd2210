import { InputError } from '../../../../common/errors.js';
import { readMedia } from '../mediaFormat.js';

async function readVideo(file) {
  const { buffer, format } = await readMedia(file.absolutePath);
  if (!format.hasVideo) throw new InputError('The file holds no video. Export it again as MP4 with H.264.');
  return buffer;
}

export { readVideo as checkFile };

export async function convertFile(file, store) {
  return { files: { main: await store.addBuffer(await readVideo(file), 'mp4') } };
}
