import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, AppState } from 'react-native';
import { accessibility, appState, getDeviceLanguages, haptics } from './device';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'zh-Hans-CN', languageCode: 'zh' },
    { languageTag: 'de-AT', languageCode: 'de' },
  ],
}));

test('lists the language codes in order of preference, without script or region', () => {
  expect(getDeviceLanguages()).toEqual(['zh', 'de']);
});

test('ignores a haptics failure', async () => {
  Haptics.selectionAsync.mockRejectedValue(new Error('No vibrator'));

  await expect(haptics.playTick()).resolves.toBeUndefined();
});

test('queues an announcement behind current speech', () => {
  accessibility.announce('Ready offline');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Ready offline', { queue: true });
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the app state %s as %s', (state, expectedIsActive) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(state);

  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});
