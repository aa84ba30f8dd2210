import { createRepeatFilter } from './createRepeatFilter';

jest.useFakeTimers();

test('passes each of two payloads once while both stay in view', () => {
  const isNewInView = createRepeatFilter();
  const frames = Array.from({ length: 200 }, (_, index) => (index % 2 === 0 ? 'first' : 'second'));

  const passedPayloads = frames.filter((payload) => {
    jest.advanceTimersByTime(33);
    return isNewInView(payload);
  });

  expect(passedPayloads).toEqual(['first', 'second']);
});

test('passes a payload again after it has been out of view', () => {
  const isNewInView = createRepeatFilter();
  isNewInView('first');

  jest.advanceTimersByTime(2000);

  expect(isNewInView('first')).toBe(true);
});
