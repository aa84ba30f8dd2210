import { createConnectivity } from './createConnectivity';

async function hydrateConnectivity(networkType) {
  const network = { getType: jest.fn().mockResolvedValue(networkType), subscribe: jest.fn() };
  const appState = { isActive: () => true, subscribe: jest.fn() };
  const connectivity = createConnectivity({ network, appState });
  await connectivity.hydrate();
  const [[emitNetworkType]] = network.subscribe.mock.calls;
  const [[emitForeground]] = appState.subscribe.mock.calls;
  return { connectivity, network, emitNetworkType, emitForeground };
}

test('reads the network type when it hydrates', async () => {
  const { connectivity } = await hydrateConnectivity('none');

  expect(connectivity.getState().networkType).toBe('none');
});

test('notifies once for a repeated event', async () => {
  const { connectivity, emitNetworkType } = await hydrateConnectivity('wifi');
  const listener = jest.fn();
  connectivity.subscribe(listener);

  emitNetworkType('cellular');
  emitNetworkType('cellular');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reads the network type again in the foreground', async () => {
  const { connectivity, network, emitForeground } = await hydrateConnectivity('none');
  network.getType.mockResolvedValue('wifi');

  emitForeground();
  await new Promise(setImmediate);

  expect(connectivity.getState().networkType).toBe('wifi');
});

test('prefers an event to a reading that started before it', async () => {
  const { connectivity, emitNetworkType } = await hydrateConnectivity('none');

  const reading = connectivity.refresh();
  emitNetworkType('wifi');
  await reading;

  expect(connectivity.getState().networkType).toBe('wifi');
});
