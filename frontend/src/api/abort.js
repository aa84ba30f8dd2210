// React Native's AbortSignal has neither throwIfAborted() nor reason.
const createAbortError = () => new Error('The operation was aborted');

export function assertNotAborted(signal) {
  if (signal.aborted) throw createAbortError();
}

/** Runs operation(controller) with a new AbortController, which is also aborted when parentSignal is. */
export async function runWithController(parentSignal, operation) {
  if (parentSignal) assertNotAborted(parentSignal);
  const controller = new AbortController();
  const abort = () => controller.abort();
  parentSignal?.addEventListener('abort', abort);
  try {
    return await operation(controller);
  } finally {
    parentSignal?.removeEventListener('abort', abort);
  }
}

/**
 * Runs operation({ signal, restartTimeout }). Rejects on abort or after timeoutMs without waiting for
 * operation, because a native request can ignore its signal.
 */
export function runWithTimeout({ name, timeoutMs, signal }, operation) {
  return runWithController(signal, (controller) => {
    let timer;
    let isSettled = false;

    return new Promise((resolve, reject) => {
      function restartTimeout() {
        if (isSettled) return;
        clearTimeout(timer);
        timer = setTimeout(() => {
          reject(new Error(`Timeout after ${timeoutMs} ms for ${name}`));
          controller.abort();
        }, timeoutMs);
      }

      restartTimeout();
      controller.signal.addEventListener('abort', () => reject(createAbortError()));
      operation({ signal: controller.signal, restartTimeout }).then(resolve, reject);
    }).finally(() => {
      isSettled = true;
      clearTimeout(timer);
    });
  });
}

/** Resolves when subscribe(resolve) calls back, or rejects on abort. subscribe returns its own clean-up. */
export function waitForEvent(signal, subscribe) {
  return runWithController(signal, (controller) => {
    let unsubscribe;
    return new Promise((resolve, reject) => {
      controller.signal.addEventListener('abort', () => reject(createAbortError()));
      unsubscribe = subscribe(resolve);
    }).finally(() => unsubscribe());
  });
}
