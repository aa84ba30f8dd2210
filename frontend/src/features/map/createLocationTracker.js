import { createStore } from 'zustand/vanilla';

const MAX_PRECISE_ACCURACY_METERS = 50;
const FIRST_POSITION_TIMEOUT_MS = 30_000;
const PRECISE_POSITION_LIFETIME_MS = 30_000;

const INITIAL_STATE = { status: 'locating', position: null };

/**
 * Follows the visitor between start() and stop(). The position lives only in this store.
 * status is 'locating', 'precise', 'approximate', 'disabled' or 'unavailable'.
 */
export function createLocationTracker({ location }) {
  const store = createStore(() => INITIAL_STATE);
  let session = null;
  let stoppedAt = 0;

  const setFailure = (status) => store.setState({ status, position: null });

  // Phones mix coarse network positions in with satellite ones, so a precise position outlives the coarse ones after it.
  function handlePosition(position, isPrecisionAllowed) {
    const isPrecise = isPrecisionAllowed && position.accuracy <= MAX_PRECISE_ACCURACY_METERS;
    clearTimeout(session.firstPositionTimer);
    if (isPrecise || store.getState().status !== 'precise') {
      clearTimeout(session.expiryTimer);
      session.expiryTimer = null;
      store.setState({ status: isPrecise ? 'precise' : 'approximate', position });
      return;
    }
    session.coarsePosition = position;
    session.expiryTimer ??= setTimeout(
      () => store.setState({ status: 'approximate', position: session.coarsePosition }),
      PRECISE_POSITION_LIFETIME_MS,
    );
  }

  async function start() {
    stop();
    const startedSession = {};
    session = startedSession;
    const whileStarted = (callback) => (value) => session === startedSession && callback(value);
    const handleError = whileStarted(() => setFailure('unavailable'));

    // After a short look at a point, the last position shows until a new one arrives.
    const isPositionRecent = store.getState().position && Date.now() - stoppedAt < PRECISE_POSITION_LIFETIME_MS;
    if (!isPositionRecent) store.setState(INITIAL_STATE);

    function watchPosition({ isEnabled, isPrecise }) {
      if (!isEnabled) return setFailure('disabled');
      session.firstPositionTimer = setTimeout(handleError, FIRST_POSITION_TIMEOUT_MS);
      session.stopWatching = location.watchPosition({
        onPosition: whileStarted((position) => handlePosition(position, isPrecise)),
        onError: handleError,
      });
    }
    await location.getSettings().then(whileStarted(watchPosition), handleError);
  }

  function stop() {
    if (!session) return;
    clearTimeout(session.firstPositionTimer);
    clearTimeout(session.expiryTimer);
    session.stopWatching?.();
    session = null;
    stoppedAt = Date.now();
  }

  return { ...store, start, stop };
}
