/** A model of expo-audio's native player, with the behaviour of its Swift and Kotlin source that callers must handle. */
class MockAudioPlayer {
  listeners = [];
  pendingSeeks = [];
  lockScreen = { activationCount: 0, metadata: null, options: null };
  pitchQuality = null;
  requestedRate = 1;
  isInterrupted = false;
  hasAudioFocus = false;
  state = { isLoaded: false, isBuffering: false, playing: false, currentTime: 0, duration: 0, playbackRate: 1 };

  constructor(options) {
    this.options = options;
  }

  get playing() {
    return this.state.playing && !this.state.isBuffering;
  }

  addListener(eventName, listener) {
    if (eventName === 'playbackStatusUpdate') this.listeners.push(listener);
  }

  // Playback continues on the new source, whose item has no pitch algorithm yet.
  replace({ uri }) {
    Object.assign(this, { uri, pitchQuality: null });
    Object.assign(this.state, { isLoaded: false, currentTime: 0, duration: 0 });
  }

  play() {
    if (this.isInterrupted) throw new Error('Session activation failed');
    this.hasAudioFocus = true;
    this.modeAtPlay = audioSession.mode;
    Object.assign(this.state, { playing: true, playbackRate: this.requestedRate });
  }

  pause() {
    this.state.playing = false;
    this.hasAudioFocus = false;
  }

  setPlaybackRate(rate, pitchQuality) {
    Object.assign(this, { requestedRate: rate, pitchQuality });
    this.state.playbackRate = rate;
  }

  seekTo(seconds, toleranceBefore = Infinity, toleranceAfter = Infinity) {
    const reachedSeconds = toleranceBefore + toleranceAfter === 0 ? seconds : Math.floor(seconds / 5) * 5;
    return new Promise((resolve) => this.pendingSeeks.push({ reachedSeconds, resolve }));
  }

  setActiveForLockScreen(isActive, metadata, options) {
    this.lockScreen = { activationCount: this.lockScreen.activationCount + 1, metadata, options };
  }

  updateLockScreenMetadata(metadata) {
    if (this.lockScreen.metadata) this.lockScreen.metadata = metadata;
  }

  clearLockScreenControls() {
    this.lockScreen.metadata = null;
  }

  /** Changes the state and emits it. error and didJustFinish appear in this event only. */
  emit({ error = null, didJustFinish = false, ...changes } = {}) {
    const wasPlaying = this.playing;
    Object.assign(this.state, changes);
    // Android abandons audio focus whenever the sound stops.
    if (wasPlaying && !this.playing) this.hasAudioFocus = false;
    this.emitEvent({ ...this.state, error, didJustFinish });
  }

  emitEvent(event) {
    this.listeners.forEach((listener) => listener(event));
  }

  finishLoading() {
    this.emit({ isLoaded: true, duration: 60 });
  }

  async finishNextSeek() {
    const { reachedSeconds, resolve } = this.pendingSeeks.shift();
    this.emit({ currentTime: reachedSeconds });
    resolve();
    await Promise.resolve();
  }

  beginCall() {
    this.isInterrupted = true;
    this.emit({ playing: false });
  }

  // iOS resumes with a plain play, at rate 1.
  endCall() {
    this.isInterrupted = false;
    this.emit({ playing: true, playbackRate: 1 });
  }
}

/** Shared with expo-video, which rewrites the mode. */
export const audioSession = { mode: null };

export const createAudioPlayer = jest.fn((source, options) => new MockAudioPlayer(options));

export const setAudioModeAsync = jest.fn(async (mode) => {
  await Promise.resolve();
  audioSession.mode = mode;
});
