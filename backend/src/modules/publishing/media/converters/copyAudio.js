import { InputError } from '../../../../common/errors.js';
import { readMedia } from '../mediaFormat.js';

const CODEC_PATTERNS = { m4a: /AAC/, mp3: /Layer 3/ };

async function readAudio({ absolutePath, extension }) {
  const { buffer, format } = await readMedia(absolutePath);
  if (!(format.duration > 0)) throw new InputError('The file holds no audio. Export it again.');
  if (!CODEC_PATTERNS[extension].test(format.codec)) {
    throw new InputError(
      `The .${extension} file holds ${format.codec} audio, which not every phone plays. Export it as WAV, or as .m4a with AAC.`,
    );
  }
  return { buffer, durationSeconds: Math.round(format.duration * 100) / 100 };
}

export { readAudio as checkFile };

export async function convertFile(file, store) {
  const { buffer, durationSeconds } = await readAudio(file);
  return { files: { main: await store.addBuffer(buffer, file.extension) }, durationSeconds };
}
