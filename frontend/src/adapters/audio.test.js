import { Platform } from 'react-native';
import { audioSession, createAudioPlayer, setAudioModeAsync } from '../../../test/support/mockExpoAudio';
import { createAudio } from './audio';

jest.mock('expo-audio', () => require('../../../test/support/mockExpoAudio'));

let audio;
let player;
let statuses;

beforeEach(() => {
  audio = createAudio();
  player = createAudioPlayer.mock.results.at(-1).value;
  statuses = [];
  audio.subscribe((status) => statuses.push(status));
});

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

function loadTrack({ title = 'Parthenon', startSeconds = 0, rate = 1 } = {}) {
  audio.load({ uri: `file:///${title}.m4a`, startSeconds, rate, metadata: { title } });
}

/** Plays a track up to second 12. */
async function playTrack(options) {
  loadTrack(options);
  await audio.play();
  player.finishLoading();
  player.emit({ currentTime: 12 });
}

describe('the audio session', () => {
  test('stays active after a pause', () => {
    expect(player.options.keepAudioSessionActive).toBe(true);
  });

  test('has the full mode at each play, also after a video rewrote it', async () => {
    await playTrack();
    audio.pause();
    audioSession.mode = { interruptionMode: 'mixWithOthers' };

    await audio.play();

    expect(player.modeAtPlay).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
  });

  test('gets its mode only once on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await playTrack();
    audio.pause();
    setAudioModeAsync.mockClear();

    await audio.play();

    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });

  test('does not start when a pause arrives while the mode is being set', async () => {
    loadTrack();

    const playPromise = audio.play();
    audio.pause();
    await playPromise;

    expect(player.state.playing).toBe(false);
  });

  test('plays when the mode is refused', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    setAudioModeAsync.mockRejectedValueOnce(new Error('Category change failed'));

    await playTrack();

    expect(player.state.playing).toBe(true);
  });
});

describe('audio focus on Android', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await playTrack();
  });

  test('is held again after the buffering of a seek', () => {
    player.emit({ isBuffering: true });

    player.emit({ isBuffering: false });

    expect(player.hasAudioFocus).toBe(true);
  });

  test('is held after Play on the lock screen', () => {
    audio.pause();
    player.emit();

    player.emit({ playing: true });

    expect(player.hasAudioFocus).toBe(true);
  });

  test('is not requested by an event that is older than a pause', () => {
    player.emit({ isBuffering: true });
    player.state.isBuffering = false;
    const lateEvent = { ...player.state };
    audio.pause();

    player.emitEvent(lateEvent);

    expect(player.hasAudioFocus).toBe(false);
  });
});

describe('the lock screen', () => {
  test('is activated once, with skip buttons, and shows the latest track', () => {
    loadTrack({ title: 'Parthenon' });
    loadTrack({ title: 'Erechtheion' });

    expect(player.lockScreen).toEqual({
      activationCount: 1,
      metadata: { title: 'Erechtheion' },
      options: { showSeekBackward: true, showSeekForward: true },
    });
  });

  test('is not activated again after a stop on iOS', () => {
    loadTrack();
    audio.stop();
    loadTrack();

    expect(player.lockScreen.activationCount).toBe(1);
  });

  test('is cleared by a stop on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    loadTrack();

    audio.stop();

    expect(player.lockScreen.metadata).toBeNull();
  });

  test('shows the track that follows a stop on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    loadTrack({ title: 'Parthenon' });
    audio.stop();

    loadTrack({ title: 'Erechtheion' });

    expect(player.lockScreen.metadata).toEqual({ title: 'Erechtheion' });
  });

  test('reports playback that its Play button started', async () => {
    await playTrack();
    audio.pause();
    player.emit();

    player.emit({ playing: true });

    expect(statuses.at(-1)).toEqual({ status: 'playing', positionSeconds: 12 });
  });
});

describe('loading a track', () => {
  test('does not continue the playback of the previous track', async () => {
    await playTrack();

    loadTrack({ title: 'Erechtheion' });

    expect(player.state.playing).toBe(false);
  });

  test('sets the rate and the pitch correction on the new source', () => {
    loadTrack({ rate: 1.25 });

    expect([player.state.playbackRate, player.pitchQuality]).toEqual([1.25, 'high']);
  });

  test.each([
    ['position', { playing: true }],
    ['end', { playing: false, currentTime: 60, didJustFinish: true }],
  ])('ignores a late %s event of the previous source', async (name, fields) => {
    await playTrack();
    const lateEvent = { ...player.state, ...fields };
    loadTrack({ title: 'Erechtheion' });
    statuses.length = 0;

    player.emitEvent(lateEvent);

    expect(statuses).toEqual([]);
  });

  test('reports no pause between a play and the start of the sound', () => {
    loadTrack();
    audio.play();

    player.finishLoading();

    expect(statuses).toEqual([]);
  });

  test('seeks to startSeconds once the source is loaded', async () => {
    loadTrack({ startSeconds: 33 });

    player.finishLoading();
    await player.finishNextSeek();

    expect(player.state.currentTime).toBe(33);
  });

  test('reports a load error', () => {
    loadTrack();

    player.emit({ error: 'Source error' });

    expect(statuses).toEqual([{ status: 'error' }]);
  });
});

describe('seeking', () => {
  test('reaches the exact position', async () => {
    await playTrack();

    audio.seek(22.5);
    await player.finishNextSeek();

    expect(player.state.currentTime).toBe(22.5);
  });

  test('replaces startSeconds while the source loads', () => {
    loadTrack({ startSeconds: 33 });

    audio.seek(43);
    player.finishLoading();

    expect(statuses).toEqual([{ status: 'paused', positionSeconds: 43 }]);
  });

  test('reports the latest target until that seek completes', async () => {
    await playTrack();
    audio.seek(22);
    audio.seek(32);

    await player.finishNextSeek();
    player.emit();

    expect(statuses.at(-1).positionSeconds).toBe(32);
  });

  test('reports the position of the player again afterwards', async () => {
    await playTrack();
    audio.seek(22);
    await player.finishNextSeek();

    player.emit({ currentTime: 23 });

    expect(statuses.at(-1).positionSeconds).toBe(23);
  });
});

describe('the end of a track', () => {
  beforeEach(async () => {
    await playTrack();
    player.emit({ currentTime: 60, didJustFinish: true });
  });

  test('is reported', () => {
    expect(statuses.at(-1)).toEqual({ status: 'finished' });
  });

  test('leaves the player paused at the start', async () => {
    await player.finishNextSeek();

    expect(player.state).toMatchObject({ playing: false, currentTime: 0 });
  });
});

describe('a stalled stream, which Android marks as playing', () => {
  test('is reported as buffering', async () => {
    await playTrack();

    player.emit({ isBuffering: true, playing: true });

    expect(statuses.at(-1).status).toBe('buffering');
  });

  test('is reported as paused after a pause', async () => {
    await playTrack();
    audio.pause();

    player.emit({ isBuffering: true, playing: true });

    expect(statuses.at(-1).status).toBe('paused');
  });
});

describe('a phone call', () => {
  test('is reported as a pause and then as playback', async () => {
    await playTrack();

    player.beginCall();
    player.endCall();

    expect(statuses.slice(-2)).toEqual([
      { status: 'paused', positionSeconds: 12 },
      { status: 'playing', positionSeconds: 12 },
    ]);
  });

  test('does not reset the rate', async () => {
    await playTrack({ rate: 1.5 });

    player.beginCall();
    player.endCall();

    expect(player.state.playbackRate).toBe(1.5);
  });

  test('turns a refused play into an error', async () => {
    await playTrack();
    player.beginCall();

    await audio.play();

    expect(statuses.at(-1)).toEqual({ status: 'error' });
  });
});
