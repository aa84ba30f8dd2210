import { createStore } from 'zustand/vanilla';

/** A store of { networkType }: 'wifi', 'cellular' or 'none'. */
export function createConnectivity({ network, appState }) {
  // Until the first reading, assume a connection on which Wi-Fi-only downloads wait.
  const store = createStore(() => ({ networkType: 'cellular' }));
  let eventCount = 0;

  function setNetworkType(networkType) {
    if (networkType !== store.getState().networkType) store.setState({ networkType });
  }

  /** Reads the network type again. An event that arrives meanwhile is newer than the reading and wins. */
  async function refresh() {
    const initialEventCount = eventCount;
    try {
      const networkType = await network.getType();
      if (eventCount === initialEventCount) setNetworkType(networkType);
    } catch (error) {
      console.warn('Could not read the network type', error);
    }
  }

  function hydrate() {
    network.subscribe((networkType) => {
      eventCount += 1;
      setNetworkType(networkType);
    });
    appState.subscribe(() => {
      if (appState.isActive()) refresh();
    });
    return refresh();
  }

  const { getState, getInitialState, subscribe } = store;
  return { getState, getInitialState, subscribe, hydrate, refresh };
}
