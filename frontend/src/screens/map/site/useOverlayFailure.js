import { useState } from 'react';

/**
 * Tracks the failure of the overlay image, which a download or a change of connection retries.
 * Use attemptCount as the image's key: a failure that is retried before it renders would otherwise load nothing.
 */
export function useOverlayFailure(overlayUri, isOnline) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState(null);

  function retry() {
    setFailure(null);
    setAttemptCount(attemptCount + 1);
  }

  if (failure && (failure.overlayUri !== overlayUri || failure.isOnline !== isOnline)) retry();

  return { hasFailed: failure !== null, attemptCount, retry, markFailed: () => setFailure({ overlayUri, isOnline }) };
}
