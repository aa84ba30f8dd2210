/** Runs transfer(signal), which fails while controls say offline and is aborted when they go offline. */
async function runWhileOnline(controls, callerSignal, transfer) {
  const controller = new AbortController();
  const abortIfInterrupted = () => {
    if (controls.getState().networkType === 'none') controller.abort(new TypeError('Network request failed'));
    if (callerSignal?.aborted) controller.abort();
  };
  const unsubscribe = controls.subscribe(abortIfInterrupted);
  callerSignal?.addEventListener('abort', abortIfInterrupted);
  try {
    abortIfInterrupted();
    return await transfer(controller.signal);
  } finally {
    unsubscribe();
    callerSignal?.removeEventListener('abort', abortIfInterrupted);
  }
}

/**
 * The transfer of a fake downloadSegment; returns the chunks of the body. Like the native task, it exposes no
 * status on success and rejects with error.status on a non-2xx reply.
 */
export function fetchSegmentChunks(controls, { url, headers, signal, onProgress }) {
  return runWhileOnline(controls, signal, async (transferSignal) => {
    const response = await fetch(url, { headers, signal: transferSignal });
    const { ok, status } = response;
    if (!ok) throw Object.assign(new Error(`Unable to download ${url}: HTTP ${status}`), { status });

    const reader = response.body.getReader();
    const chunks = [];
    let receivedBytes = 0;
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      chunks.push(result.value);
      receivedBytes += result.value.length;
      onProgress(receivedBytes);
    }
    return chunks;
  });
}

export function createFakeNetwork({ controls }) {
  return {
    getType: async () => controls.getState().networkType,
    subscribe: (listener) =>
      controls.subscribe((state, previousState) => {
        if (state.networkType !== previousState.networkType) listener(state.networkType);
      }),
    fetch: (url, options = {}) =>
      runWhileOnline(controls, options.signal, async (signal) => {
        const response = await fetch(url, { ...options, signal });
        // Receiving the body here lets a lost connection break it too.
        await response.clone().arrayBuffer();
        return response;
      }),
  };
}
