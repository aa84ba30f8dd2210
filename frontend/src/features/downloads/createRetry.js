import { assertNotAborted, waitForEvent } from '../../api/abort';

/** Returns retry(operation, options): one attempt, and one more after each of retryDelaysMs. */
export function createRetry({ appState, connectivity, retryDelaysMs }) {
  function waitForDelay(delayMs, signal) {
    return waitForEvent(signal, (resolve) => {
      const timer = setTimeout(resolve, delayMs);
      return () => clearTimeout(timer);
    });
  }

  async function waitForForeground(signal) {
    while (!appState.isActive()) await waitForEvent(signal, (resolve) => appState.subscribe(resolve));
  }

  /**
   * operation({ resetRetries }) calls resetRetries when it has made progress that lasts.
   * assertRetryable(error) throws to end the retries at once.
   */
  return async function retry(operation, { signal, assertRetryable }) {
    let retryCount = 0;
    let wasSuspended = false;
    const resetRetries = () => {
      retryCount = 0;
    };
    // The error of a suspended request can arrive after the app is active again.
    const unsubscribe = appState.subscribe(() => {
      wasSuspended = true;
    });

    try {
      for (;;) {
        wasSuspended = !appState.isActive();
        try {
          return await operation({ resetRetries });
        } catch (error) {
          assertNotAborted(signal);
          // When the network no longer allows the transfer, this reading makes the scheduler abort signal.
          await connectivity.refresh();
          assertNotAborted(signal);
          await assertRetryable?.(error);

          if (wasSuspended) await waitForForeground(signal);
          else if (retryCount === retryDelaysMs.length) throw error;
          else await waitForDelay(retryDelaysMs[retryCount++], signal);
        }
      }
    } finally {
      unsubscribe();
    }
  };
}
