import { createAudioArguments, encodeFile, runFfmpeg } from '../ffmpeg.js';
import * as copyVideo from './copyVideo.js';

const MAX_VIDEO_PIXELS = 1280;
// H.264 with 4:2:0 chroma, which every phone decodes, needs even dimensions.
const SCALE_FILTER =
  `scale=w='min(iw,${MAX_VIDEO_PIXELS})':h='min(ih,${MAX_VIDEO_PIXELS})':force_original_aspect_ratio=decrease` +
  ':force_divisible_by=2';
const VIDEO_ARGUMENTS = ['-map', '0:v:0', '-vf', SCALE_FILTER, '-c:v', 'libx264', '-crf', '24', '-pix_fmt', 'yuv420p'];

export function checkFile(file) {
  return runFfmpeg(file, ['-map', '0:v:0', '-frames:v', '1', '-f', 'null', '-']);
}

export async function convertFile(file, store) {
  // Sign-language recordings often have no audio stream.
  const hasAudio = /^\s*Stream #0:.*: Audio:/m.test(await checkFile(file));
  const audioArguments = hasAudio ? await createAudioArguments(file) : [];
  const options = { extension: 'mp4', codecArguments: [...VIDEO_ARGUMENTS, ...audioArguments] };
  return encodeFile(file, options, (encodedFile) => copyVideo.convertFile(encodedFile, store));
}
