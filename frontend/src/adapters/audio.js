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
  let isLockScreenActive = false;
  let isPlayRequested = false;
  let isStarting = false;
  let pendingStartSeconds = null;
  let rate = 1;

  // iOS otherwise seeks to the nearest convenient position.
  const seekExactly = (seconds) => player.seekTo(seconds, 0, 0);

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
    player.replace({ uri });
    setRate(initialRate);
    showOnLockScreen(metadata);
  }

  async function play() {
    isPlayRequested = true;
    isStarting = true;
    // expo-video rewrites the shared iOS audio session. A refused mode still leaves foreground playback.
    await setAudioModeAsync(AUDIO_MODE).catch((error) => console.warn('Could not set the audio mode', error));
    if (isPlayRequested) player.play();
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

  /** Returns null for an event that says nothing about the current source. */
  function translateStatus({ error, isLoaded, isBuffering, playing, didJustFinish, currentTime, playbackRate }) {
    if (error) return { status: 'error' };

    let positionSeconds = currentTime;
    if (pendingStartSeconds !== null) {
      // Events of the previous source can still arrive; the new one first reports itself loaded at its start.
      if (!isLoaded || currentTime > NEW_SOURCE_MAX_SECONDS) return null;
      positionSeconds = pendingStartSeconds;
      pendingStartSeconds = null;
      if (positionSeconds > 0) seekExactly(positionSeconds);
    }
    if (didJustFinish) {
      pause();
      seekExactly(0);
      return { status: 'finished' };
    }
    if (!playing)
      return isStarting ? null : { status: isBuffering && isPlayRequested ? 'buffering' : 'paused', positionSeconds };

    if (currentTime > 0) isStarting = false;
    // iOS resumes after a call with a plain play, which can reset the rate.
    if (playbackRate !== rate) setRate(rate);
    return { status: 'playing', positionSeconds };
  }

  function subscribe(listener) {
    const subscription = player.addListener('playbackStatusUpdate', (nativeStatus) => {
      const status = translateStatus(nativeStatus);
      if (status) listener(status);
    });
    return () => subscription.remove();
  }

  return { load, play, pause, seek, setRate, stop, subscribe };
}
