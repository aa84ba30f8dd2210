/** An audio adapter that plays nothing. Tests read state and call emit() as the system would. */
export function createFakeAudio() {
  const listeners = new Set();
  const state = { uri: null, metadata: null, isPlaying: false, positionSeconds: 0, rate: 1, loadCount: 0 };

  function emit(status, positionSeconds = state.positionSeconds) {
    Object.assign(state, { isPlaying: status === 'playing', positionSeconds });
    listeners.forEach((listener) => listener({ status, positionSeconds }));
  }

  return {
    state,
    emit,
    load: ({ uri, startSeconds, rate, metadata }) =>
      Object.assign(state, {
        uri,
        rate,
        metadata,
        isPlaying: false,
        positionSeconds: startSeconds,
        loadCount: state.loadCount + 1,
      }),
    play: () => emit('playing'),
    pause: () => emit('paused'),
    stop: () => emit('paused'),
    seek: (positionSeconds) => Object.assign(state, { positionSeconds }),
    setRate: (rate) => Object.assign(state, { rate }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
