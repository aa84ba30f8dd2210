import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('releases the tag that it activated', async () => {
  const keepAwake = createKeepAwake();

  await keepAwake.activate();
  await keepAwake.deactivate();

  expect([activateKeepAwakeAsync.mock.lastCall, deactivateKeepAwake.mock.lastCall]).toEqual([
    ['downloads'],
    ['downloads'],
  ]);
});

test('logs a native failure and does not reject', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('The current activity is no longer available'));

  await createKeepAwake().activate();

  expect(warn).toHaveBeenCalledTimes(1);
});
