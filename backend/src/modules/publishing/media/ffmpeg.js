import { MAX_FILE_BYTES } from '@meandros/protocol';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { InputError } from '../../../common/errors.js';
import { createFileLimitError } from './converters.js';

const TARGET_LOUDNESS_LUFS = -16;
const SILENCE_LUFS = -70;
// 32 kHz keeps about the bandwidth that AAC has at 64 kbit/s, so the measured signal is the encoded one.
const MONO_FILTER = 'aformat=sample_fmts=fltp:sample_rates=32000:channel_layouts=mono';
// 0.84 is -1.5 dBFS, which leaves room for the AAC encoder's overshoot.
const LIMITER_FILTER = 'alimiter=limit=0.84:level=false';

// One thread and no version or date tags make the bytes the same on every run.
const INPUT_OPTIONS = '-nostdin -hide_banner -nostats -filter_threads 1 -threads 1 -format_whitelist wav,w64,flac,mov';
const OUTPUT_OPTIONS = '-threads 1 -map_metadata -1 -map_chapters -1 -bitexact -movflags +faststart';

const INSTALL_MESSAGE =
  'Converting this file needs ffmpeg, which is not installed. Install it with "brew install ffmpeg" (macOS), ' +
  '"winget install ffmpeg" (Windows) or "sudo apt install ffmpeg" (Linux), or supply the file as .m4a, .mp3 or .mp4.';

/** Returns ffmpeg's log. */
export async function runFfmpeg(file, outputArguments) {
  try {
    const allArguments = [...INPUT_OPTIONS.split(' '), '-i', file.absolutePath, ...outputArguments];
    const { stderr } = await promisify(execFile)('ffmpeg', allArguments, { maxBuffer: Infinity });
    return stderr;
  } catch (error) {
    if (error.code === 'ENOENT') throw new InputError(INSTALL_MESSAGE);
    throw new InputError(
      `ffmpeg cannot convert the file (${error.stderr?.trim().split('\n').at(-1)}). Export it again.`,
    );
  }
}

const createGainFilter = (gain) => `${MONO_FILTER},volume=${gain.toFixed(1)}dB,${LIMITER_FILTER}`;

/** Returns the gain in dB that would bring the output of filter to the target loudness. */
async function measureMissingGain(file, filter) {
  const log = await runFfmpeg(file, ['-map', '0:a:0', '-af', `${filter},ebur128=framelog=verbose`, '-f', 'null', '-']);
  const loudness = Number([...log.matchAll(/^\s+I:\s+(\S+) LUFS$/gm)].at(-1)[1]);
  return loudness > SILENCE_LUFS ? TARGET_LOUDNESS_LUFS - loudness : 0;
}

/** Returns the arguments that encode the file's first audio stream as mono AAC at the target loudness. */
export async function createAudioArguments(file) {
  const firstGain = await measureMissingGain(file, MONO_FILTER);
  // The limiter takes some loudness from speech with high peaks, which a second measurement gives back.
  const gain = firstGain + (await measureMissingGain(file, createGainFilter(firstGain)));
  // Perceptual noise substitution would add up to 0.5 dB to noisy recordings.
  return ['-map', '0:a:0', '-af', createGainFilter(gain), '-c:a', 'aac', '-b:a', '64k', '-aac_pns', '0'];
}

/** Encodes file into a temporary file and returns what handleEncodedFile returns for it. */
export async function encodeFile(file, { extension, codecArguments }, handleEncodedFile) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'meandros-'));
  try {
    const absolutePath = path.join(directory, `encoded.${extension}`);
    // -fs stops the encoder as soon as the output passes the limit.
    await runFfmpeg(file, [
      ...codecArguments,
      ...OUTPUT_OPTIONS.split(' '),
      '-fs',
      String(MAX_FILE_BYTES + 1),
      absolutePath,
    ]);
    const { size } = await stat(absolutePath);
    if (size > MAX_FILE_BYTES) throw createFileLimitError(size);
    return await handleEncodedFile({ absolutePath, extension });
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
