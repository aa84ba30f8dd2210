import { createProgress } from './createProgress';

const plannedFiles = [
  { path: 'audio', sizeBytes: 1000, storedBytes: 300 },
  { path: 'image', sizeBytes: 500, storedBytes: 0 },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts from the bytes that are already on disk', () => {
  const progress = createProgress({ plannedFiles, intervalMs: 200, onChange() {} });

  expect(progress.getSnapshot()).toEqual({ bytesDone: 300, bytesTotal: 1500 });
});

test('publishes 100 changes in one second 5 times', () => {
  const onChange = jest.fn();
  const progress = createProgress({ plannedFiles, intervalMs: 200, onChange });

  for (let bytes = 1; bytes <= 100; bytes += 1) {
    progress.setFileBytes('image', bytes);
    jest.advanceTimersByTime(10);
  }

  expect(onChange.mock.calls.map(([{ bytesDone }]) => bytesDone)).toEqual([320, 340, 360, 380, 400]);
});

test('publishes nothing after stop', () => {
  const onChange = jest.fn();
  const progress = createProgress({ plannedFiles, intervalMs: 200, onChange });
  progress.setFileBytes('image', 10);

  progress.stop();
  progress.setFileBytes('image', 20);
  jest.runAllTimers();

  expect(onChange).not.toHaveBeenCalled();
});
