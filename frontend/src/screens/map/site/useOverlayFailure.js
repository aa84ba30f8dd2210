import { useState } from 'react';

/** Returns [hasFailed, setHasFailed] of the overlay image. A download or a change of connection is a new attempt. */
export function useOverlayFailure(overlayUri, isOnline) {
  const [hasFailed, setHasFailed] = useState(false);
  const [attempt, setAttempt] = useState({ overlayUri, isOnline });

  if (attempt.overlayUri !== overlayUri || attempt.isOnline !== isOnline) {
    setAttempt({ overlayUri, isOnline });
    setHasFailed(false);
  }
  return [hasFailed, setHasFailed];
}
