import { createStore } from 'zustand/vanilla';
import { clamp } from '../../common/clamp';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5];
export const SKIP_SECONDS = 10;
const PLAYED_FRACTION = 0.9;
const SAVE_INTERVAL_SECONDS = 5;

const IDLE_STATE = { track: null, status: 'paused', positionSeconds: 0 };

export function isActiveStatus(status) {
  return status === 'playing' || status === 'buffering';
}

export function getNextRate(rate) {
  return PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length];
}

/** The app's one narration player. status is 'buffering', 'playing', 'paused', 'finished' or 'error'. */
export function createPlayer({ audio, history, preferences }) {
  const store = createStore(() => IDLE_STATE);

  function savePosition() {
    const { track, positionSeconds } = store.getState();
    if (track) history.savePosition(track.id, positionSeconds);
  }

  function handleAudioStatus({ status, positionSeconds }) {
    const { track, status: previousStatus, positionSeconds: previousSeconds } = store.getState();
    if (!track) {
      // iOS keeps its lock-screen controls after stop(), and their Play button reaches the closed track.
      if (status === 'playing') audio.pause();
      return;
    }
    // The status that follows an error or the end would hide it.
    if (previousStatus === 'error' || (previousStatus === 'finished' && status !== 'playing')) return;

    const nextSeconds = { finished: 0, error: previousSeconds }[status] ?? positionSeconds;
    store.setState({ status, positionSeconds: nextSeconds });

    if (status === 'finished' || nextSeconds >= track.durationSeconds * PLAYED_FRACTION)
      history.markPlayed(track.point);
    const unsavedSeconds = Math.abs(nextSeconds - history.getPositionSeconds(track.id));
    if (!isActiveStatus(status) || unsavedSeconds >= SAVE_INTERVAL_SECONDS) savePosition();
  }

  function play(track) {
    const current = store.getState();
    if (current.track?.id === track.id && isActiveStatus(current.status)) return;

    const canResume = current.track?.id === track.id && current.track.uri === track.uri && current.status === 'paused';
    if (!canResume) {
      savePosition();
      const startSeconds = history.getPositionSeconds(track.id);
      store.setState({ track, positionSeconds: startSeconds });
      audio.load({ uri: track.uri, startSeconds, rate: preferences.getState().playbackRate, metadata: track.metadata });
    }
    store.setState({ status: 'buffering' });
    audio.play();
  }

  function pause() {
    if (!isActiveStatus(store.getState().status)) return;
    store.setState({ status: 'paused' });
    audio.pause();
    savePosition();
  }

  /** Seeking in a track that is not loaded sets where it will start. */
  function seek(track, seconds) {
    const positionSeconds = clamp(seconds, 0, track.durationSeconds);
    history.savePosition(track.id, positionSeconds);
    if (store.getState().track?.id !== track.id) return;
    store.setState({ positionSeconds });
    audio.seek(positionSeconds);
  }

  function skip(track, offsetSeconds) {
    const current = store.getState();
    const positionSeconds =
      current.track?.id === track.id ? current.positionSeconds : history.getPositionSeconds(track.id);
    seek(track, positionSeconds + offsetSeconds);
  }

  function setRate(playbackRate) {
    preferences.update({ playbackRate });
    audio.setRate(playbackRate);
  }

  function stop() {
    if (!store.getState().track) return;
    savePosition();
    store.setState(IDLE_STATE);
    audio.stop();
  }

  /** The files that an update must not delete yet. */
  function getRetainedFiles() {
    const { track } = store.getState();
    return track ? [{ slug: track.point.siteId, fileKey: track.fileKey }] : [];
  }

  audio.subscribe(handleAudioStatus);

  return { ...store, play, pause, seek, skip, setRate, stop, getRetainedFiles };
}
