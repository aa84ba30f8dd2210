import { createStore } from 'zustand/vanilla';
import { createRetry } from './createRetry';

function createFailingRetry() {
  const activity = createStore(() => ({ isActive: true }));
  const appState = { isActive: () => activity.getState().isActive, subscribe: activity.subscribe };
  const retry = createRetry({ appState, connectivity: { refresh() {} }, retryDelaysMs: [1000, 3000, 9000] });
  const controller = new AbortController();
  const operation = jest.fn().mockRejectedValue(new Error('HTTP 500'));
  const runRetry = () => retry(operation, { signal: controller.signal }).catch((error) => error.message);
  return { activity, controller, operation, runRetry };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('makes one attempt and 3 retries with growing delays', async () => {
  const { operation, runRetry } = createFailingRetry();
  const attemptTimes = [];
  operation.mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw new Error('HTTP 500');
  });

  runRetry();
  await jest.runAllTimersAsync();

  expect(attemptTimes).toEqual([0, 1000, 4000, 13000]);
});

test('does not retry while the app is in the background', async () => {
  const { activity, operation, runRetry } = createFailingRetry();
  activity.setState({ isActive: false });

  runRetry();
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(1);
});

test('consumes no retry for an attempt during which the app was suspended', async () => {
  const { activity, operation, runRetry } = createFailingRetry();

  runRetry();
  activity.setState({ isActive: false });
  activity.setState({ isActive: true });
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(1 + 4);
});

test('ends at once when it is aborted during a delay', async () => {
  const { controller, runRetry } = createFailingRetry();
  const result = runRetry();
  await jest.advanceTimersByTimeAsync(500);

  controller.abort();

  expect(await result).toBe('The operation was aborted');
});
