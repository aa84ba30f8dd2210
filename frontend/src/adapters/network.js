import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

const UNMETERED_TYPES = [NetworkStateType.WIFI, NetworkStateType.ETHERNET];

// isInternetReachable is ignored: on Android it is false on a LAN that can still reach the content service.
function toNetworkType({ isConnected, type }) {
  if (isConnected === false) return 'none';
  return UNMETERED_TYPES.includes(type) ? 'wifi' : 'cellular';
}

export function createNetwork() {
  return {
    getType: async () => toNetworkType(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(toNetworkType(state)));
      return () => subscription.remove();
    },
    fetch: (url, options) => fetch(url, options),
  };
}
