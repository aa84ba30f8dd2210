const WRITE_METHODS = [
  'writeText',
  'append',
  'move',
  'remove',
  'downloadSegment',
  'setItem',
  'multiSet',
  'removeItem',
  'multiRemove',
];

const suspendForever = () => new Promise(() => {});

function mapMethods(target, wrapMethod) {
  return Object.fromEntries(Object.entries(target).map(([name, method]) => [name, wrapMethod(name, method)]));
}

/**
 * Wraps a device's adapters for one process. Once the process is killed, its requests are aborted, its
 * storage calls neither reach the device nor return, and it receives no event.
 */
export function createKillSwitch({ adapters }) {
  const { fileStorage, network, appState } = adapters;
  const cleanups = [];
  let remainingWriteCount = Infinity;
  let isKilled = false;

  function kill() {
    isKilled = true;
    for (const cleanup of cleanups) cleanup();
  }

  // Neither write is atomic on a phone, so a kill leaves the first half of the bytes.
  async function writeFirstHalf(name, [first, second]) {
    if (name === 'writeText') await fileStorage.writeText(first, second.slice(0, second.length / 2));
    if (name === 'append') {
      const text = await fileStorage.readText(first);
      await fileStorage.writeText(first, text.slice(0, text.length / 2));
      await fileStorage.append(first, second);
    }
  }

  function guardMethod(name, method) {
    return async (...args) => {
      if (isKilled) return suspendForever();
      if (WRITE_METHODS.includes(name) && remainingWriteCount-- === 0) {
        await writeFirstHalf(name, args);
        kill();
        return suspendForever();
      }
      const [result] = await Promise.allSettled([method(...args)]);
      if (isKilled) return suspendForever();
      if (result.status === 'rejected') throw result.reason;
      return result.value;
    };
  }

  function trackSubscription(subscribe) {
    return (listener) => {
      const unsubscribe = subscribe(listener);
      cleanups.push(unsubscribe);
      return unsubscribe;
    };
  }

  function abortOnKill(signal) {
    const controller = new AbortController();
    if (isKilled) controller.abort();
    signal.addEventListener('abort', () => controller.abort());
    cleanups.push(() => controller.abort());
    return controller.signal;
  }

  const fetch = (url, options) => network.fetch(url, { ...options, signal: abortOnKill(options.signal) });
  const downloadSegment = (request) => fileStorage.downloadSegment({ ...request, signal: abortOnKill(request.signal) });

  return {
    adapters: {
      ...adapters,
      fileStorage: mapMethods({ ...fileStorage, downloadSegment }, guardMethod),
      keyValueStorage: mapMethods(adapters.keyValueStorage, guardMethod),
      network: {
        fetch,
        getType: guardMethod('getType', network.getType),
        subscribe: trackSubscription(network.subscribe),
      },
      appState: { ...appState, subscribe: trackSubscription(appState.subscribe) },
    },
    kill,
    isKilled: () => isKilled,
    /** Lets writeCount more writes, renames and deletes finish, and kills the process during the next. */
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
