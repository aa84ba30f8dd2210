import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

// Omitted fields are reset, so the whole mode is passed every time.
const AUDIO_MODE = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' };
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };
const UPDATE_INTERVAL_MS = 250;
const NEW_SOURCE_MAX_SECONDS = 0.5;

/** Reports { status, positionSeconds }, where status is 'buffering', 'playing', 'paused', 'finished' or 'error'. */
export function createAudio() {
  const player = createAudioPlayer(null, { keepAudioSessionActive: true, updateInterval: UPDATE_INTERVAL_MS });
  const listeners = new Set();
  let isLockScreenActive = false;
  let isModeSet = false;
  let isAudible = false;
  let isPlayRequested = false;
  let isStarting = false;
  let pendingStartSeconds = null;
  let pendingSeek = null;
  let rate = 1;

  const emitStatus = (status) => listeners.forEach((listener) => listener(status));

  async function seekExactly(seconds) {
    const request = { seconds };
    pendingSeek = request;
    // Without tolerances, iOS seeks to the nearest convenient position.
    await player.seekTo(seconds, 0, 0);
    if (pendingSeek === request) pendingSeek = null;
  }

  function showOnLockScreen(metadata) {
    // Each activation adds iOS remote-command handlers that are never removed.
    if (isLockScreenActive) player.updateLockScreenMetadata(metadata);
    else player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    isLockScreenActive = true;
  }

  function pause() {
    isPlayRequested = false;
    isStarting = false;
    player.pause();
  }

  function setRate(newRate) {
    rate = newRate;
    player.setPlaybackRate(rate, 'high');
  }

  function load({ uri, startSeconds, rate: initialRate, metadata }) {
    pause();
    pendingStartSeconds = startSeconds;
    pendingSeek = null;
    player.replace({ uri });
    setRate(initialRate);
    showOnLockScreen(metadata);
  }

  // expo-video rewrites the shared iOS audio session. On Android, setting the mode also reroutes a call's sound.
  async function applyAudioMode() {
    if (isModeSet && Platform.OS !== 'ios') return;
    await setAudioModeAsync(AUDIO_MODE);
    isModeSet = true;
  }

  async function play() {
    isPlayRequested = true;
    isStarting = true;
    // A refused mode still leaves foreground playback.
    await applyAudioMode().catch((error) => console.warn('Could not set the audio mode', error));
    try {
      if (isPlayRequested) player.play();
    } catch {
      // iOS throws when it cannot activate the audio session, as during a call.
      pause();
      emitStatus({ status: 'error' });
    }
  }

  function seek(seconds) {
    if (pendingStartSeconds === null) seekExactly(seconds);
    else pendingStartSeconds = seconds;
  }

  function stop() {
    pause();
    if (Platform.OS !== 'android') return;
    player.clearLockScreenControls();
    isLockScreenActive = false;
  }

  // Android abandons audio focus whenever the sound stops, even for a seek, and only play() requests it again.
  function restoreAudioFocus(event) {
    const wasAudible = isAudible;
    isAudible = event.playing && !event.isBuffering;
    // The event can be older than a pause, which player.playing already reflects.
    if (isAudible && !wasAudible && player.playing) player.play();
  }

  /** Returns null for an event that says nothing about the current source. */
  function translateStatus(event) {
    if (event.error) return { status: 'error' };

    if (pendingStartSeconds !== null) {
      // Events of the previous source can still arrive; the new one first reports itself loaded at its start.
      if (!event.isLoaded || event.currentTime > NEW_SOURCE_MAX_SECONDS) return null;
      if (pendingStartSeconds > 0) seekExactly(pendingStartSeconds);
      pendingStartSeconds = null;
    }
    if (event.didJustFinish) {
      pause();
      seekExactly(0);
      return { status: 'finished' };
    }

    // Events carry the old position until a seek completes.
    const positionSeconds = pendingSeek?.seconds ?? event.currentTime;
    // While Android buffers, `playing` keeps its last value, even after a pause.
    if (event.isBuffering) return { status: isPlayRequested ? 'buffering' : 'paused', positionSeconds };
    if (!event.playing) return isStarting ? null : { status: 'paused', positionSeconds };
    if (event.duration === 0) return { status: 'buffering', positionSeconds };

    if (event.currentTime > 0) isStarting = false;
    // iOS resumes after a call with a plain play, which can reset the rate.
    if (event.playbackRate !== rate) setRate(rate);
    return { status: 'playing', positionSeconds };
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  player.addListener('playbackStatusUpdate', (event) => {
    if (Platform.OS === 'android') restoreAudioFocus(event);
    const status = translateStatus(event);
    if (status) emitStatus(status);
  });

  return { load, play, pause, seek, setRate, stop, subscribe };
}
