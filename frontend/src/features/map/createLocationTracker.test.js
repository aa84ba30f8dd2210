import { createLocationTracker } from './createLocationTracker';

const PRECISE_POSITION = { lat: 37.9715, lon: 23.7267, accuracy: 8 };
const COARSE_POSITION = { lat: 37.98, lon: 23.73, accuracy: 900 };

jest.useFakeTimers();

function createTracker(settings) {
  const location = {
    getSettings: async () => ({ isEnabled: true, isPrecise: true, ...settings }),
    watchPosition: jest.fn(() => () => {}),
  };
  const report = (position) => location.watchPosition.mock.lastCall[0].onPosition(position);
  return { tracker: createLocationTracker({ location }), location, report };
}

async function startTracker(settings) {
  const context = createTracker(settings);
  await context.tracker.start();
  return context;
}

test('keeps the precise position while coarse and precise ones alternate', async () => {
  const { tracker, report } = await startTracker();
  const positions = new Set();
  tracker.subscribe(({ position }) => positions.add(position));

  for (let round = 0; round < 10; round += 1) {
    report(PRECISE_POSITION);
    report(COARSE_POSITION);
    jest.advanceTimersByTime(10_000);
  }

  expect([...positions]).toEqual([PRECISE_POSITION]);
});

test('becomes approximate after 30 s of only coarse positions', async () => {
  const { tracker, report } = await startTracker();
  report(PRECISE_POSITION);

  report(COARSE_POSITION);
  jest.advanceTimersByTime(30_000);

  expect(tracker.getState()).toEqual({ status: 'approximate', position: COARSE_POSITION });
});

test('is approximate without the permission for precise location, whatever the accuracy', async () => {
  const { tracker, report } = await startTracker({ isPrecise: false });

  report(PRECISE_POSITION);

  expect(tracker.getState().status).toBe('approximate');
});

test('is disabled while location services are off', async () => {
  const { tracker } = await startTracker({ isEnabled: false });

  expect(tracker.getState().status).toBe('disabled');
});

test('is unavailable when no position arrives in 30 s', async () => {
  const { tracker } = await startTracker();

  jest.advanceTimersByTime(30_000);

  expect(tracker.getState().status).toBe('unavailable');
});

test('does not watch when it is stopped while it starts', async () => {
  const { tracker, location } = createTracker();

  const startPromise = tracker.start();
  tracker.stop();
  await startPromise;

  expect(location.watchPosition).not.toHaveBeenCalled();
});

test.each([
  [5, PRECISE_POSITION],
  [120, null],
])('after a stop of %i s, starts with the position %j', async (stopSeconds, expectedPosition) => {
  const { tracker, report } = await startTracker();
  report(PRECISE_POSITION);
  tracker.stop();

  jest.advanceTimersByTime(stopSeconds * 1000);
  await tracker.start();

  expect(tracker.getState().position).toBe(expectedPosition);
});
