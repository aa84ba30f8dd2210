import { InputError } from '../../../../common/errors.js';
import { readUtf8File } from '../readUtf8File.js';

async function readSubtitles(file) {
  const text = await readUtf8File(file);
  if (!/^WEBVTT(\s|$)/.test(text)) throw new InputError('The file is not WebVTT: its first line must be "WEBVTT".');
  return Buffer.from(text);
}

export { readSubtitles as checkFile };

export async function convertFile(file, store) {
  return { files: { main: await store.addBuffer(await readSubtitles(file), 'vtt') } };
}
