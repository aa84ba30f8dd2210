import { createAudioArguments, encodeFile, runFfmpeg } from '../ffmpeg.js';
import * as copyAudio from './copyAudio.js';

export function checkFile(file) {
  return runFfmpeg(file, ['-map', '0:a:0', '-t', '0.1', '-f', 'null', '-']);
}

export async function convertFile(file, store) {
  const options = { extension: 'm4a', codecArguments: await createAudioArguments(file) };
  return encodeFile(file, options, (encodedFile) => copyAudio.convertFile(encodedFile, store));
}
