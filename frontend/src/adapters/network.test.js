import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createNetwork } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI', ETHERNET: 'ETHERNET' },
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

test.each([
  [{ type: 'WIFI', isConnected: true, isInternetReachable: true }, 'wifi'],
  [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, 'wifi'],
  [{ type: 'ETHERNET', isConnected: true }, 'wifi'],
  [{ type: 'CELLULAR', isConnected: true }, 'cellular'],
  [{ type: 'UNKNOWN', isConnected: true }, 'cellular'],
  [{}, 'cellular'],
  [{ type: 'NONE', isConnected: false }, 'none'],
])('reads %j as %s', async (state, expectedType) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await createNetwork().getType()).toBe(expectedType);
});

test('passes the network type of an event to the listener', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  addNetworkStateListener.mock.lastCall[0]({ type: 'NONE', isConnected: false });

  expect(listener).toHaveBeenCalledWith('none');
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });

  createNetwork().subscribe(() => {})();

  expect(remove).toHaveBeenCalledTimes(1);
});
