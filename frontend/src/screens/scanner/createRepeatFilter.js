const OUT_OF_VIEW_MS = 1000;

/** A camera reports a code on every frame. The returned function is true once each time that a payload comes into view. */
export function createRepeatFilter() {
  const lastSeenTimes = new Map();

  return function isNewInView(payload) {
    const now = Date.now();
    const lastSeenTime = lastSeenTimes.get(payload) ?? -Infinity;
    lastSeenTimes.set(payload, now);
    return now - lastSeenTime > OUT_OF_VIEW_MS;
  };
}
