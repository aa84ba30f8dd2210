import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { assertProblem, createPublishedProject, createTemporaryDirectory } from '../support/project.js';

const POINTS = 'delphi/points.csv';
const QUIET_STEREO = '-f lavfi -i sine=d=4:r=48000,volume=-12dB -ac 2';
const LOUD_NOISE = '-f lavfi -i anoisesrc=d=4:seed=1:a=0.9';
const CAMERA_VIDEO =
  '-f lavfi -i testsrc=d=1:s=1920x1080:r=5 -f lavfi -i sine=d=1 -c:v prores_ks -c:a pcm_s16le -metadata location=+38+022/';
const SILENT_VIDEO = '-f lavfi -i testsrc=d=1:s=321x241:r=5 -c:v png';

function createRecording(fileName, ffmpegOptions) {
  const filePath = `${createTemporaryDirectory()}/${fileName}`;
  execFileSync('ffmpeg', ['-v', 'error', ...ffmpegOptions.split(' '), filePath]);
  return readFileSync(filePath);
}

async function publishRecording(fileName, ffmpegOptions) {
  const column = fileName.endsWith('.mov') ? 'video' : 'audio_en';
  const project = await createPublishedProject({
    [POINTS]: `code,title_en,${column}\n1,Temple,${fileName}`,
    [`delphi/${fileName}`]: createRecording(fileName, ffmpegOptions),
  });
  const [point] = project.readDetails().points;
  const fileKey = point.videoKey ?? point.audioKeys.en;
  return { point, fileKey, filePath: project.getOutputPath(`sites/delphi/${fileKey}`) };
}

function describeStreams({ filePath }) {
  const options = '-v error -of csv=p=0 -show_entries stream=codec_name,channels,width,height,pix_fmt';
  return String(execFileSync('ffprobe', [...options.split(' '), filePath]))
    .trim()
    .split('\n');
}

function measureLoudness({ filePath }) {
  const { stderr } = spawnSync('ffmpeg', ['-i', filePath, '-af', 'loudnorm=print_format=summary', '-f', 'null', '-']);
  return Number(/Input Integrated: +(\S+)/.exec(stderr)[1]);
}

const RECORDINGS = { 'quiet.wav': QUIET_STEREO, 'loud.flac': LOUD_NOISE, 'camera.mov': CAMERA_VIDEO };

for (const [fileName, ffmpegOptions] of Object.entries(RECORDINGS)) {
  const published = await publishRecording(fileName, ffmpegOptions);

  test(`${fileName} gets mono AAC audio`, () => assert.equal(describeStreams(published).at(-1), 'aac,1'));

  test(`${fileName} is normalised to -16 LUFS`, () => assert.equal(Math.round(measureLoudness(published)), -16));

  test(`${fileName} has its index before its data, so playback starts at once`, () => {
    const bytes = readFileSync(published.filePath);
    assert.ok(bytes.indexOf('moov') < bytes.indexOf('mdat'));
  });

  test(`${fileName} gives the same bytes on every run`, async () => {
    assert.equal((await publishRecording(fileName, ffmpegOptions)).fileKey, published.fileKey);
  });
}

test('a converted recording has its duration', async () => {
  assert.equal(Math.round((await publishRecording('a.wav', QUIET_STEREO)).point.audioDurationsSeconds.en), 4);
});

test('a silent recording is published', async () => {
  assert.deepEqual(describeStreams(await publishRecording('a.wav', '-f lavfi -i anullsrc=d=1')), ['aac,1']);
});

test('a Full HD MOV becomes H.264 of 1280 px', async () => {
  assert.equal(describeStreams(await publishRecording('a.mov', CAMERA_VIDEO))[0], 'h264,1280,720,yuv420p');
});

test("a MOV loses the camera's location", async () => {
  assert.equal(readFileSync((await publishRecording('a.mov', CAMERA_VIDEO)).filePath).includes('loci'), false);
});

test('a MOV with odd dimensions and no audio is published', async () => {
  assert.deepEqual(describeStreams(await publishRecording('a.mov', SILENT_VIDEO)), ['h264,320,240,yuv420p']);
});

test('reports a damaged WAV', () => {
  const files = { [POINTS]: 'code,title_en,audio_en\n1,Temple,a.wav', 'delphi/a.wav': 'not audio' };
  return assertProblem(files, [POINTS, 2, 'audio_en'], /a.wav: ffmpeg cannot convert/);
});

test('reports a lossless M4A, which Android cannot play', () => {
  const files = {
    [POINTS]: 'code,title_en,audio_en\n1,Temple,a.m4a',
    'delphi/a.m4a': createRecording('a.m4a', `${QUIET_STEREO} -c:a alac`),
  };
  return assertProblem(files, [POINTS, 2, 'audio_en'], /ALAC audio/);
});
