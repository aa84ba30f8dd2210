import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, Linking } from 'react-native';

// A phone without a vibration motor rejects, which is no reason to fail the press.
const ignoreError = () => {};

export const haptics = {
  playTick: () => Haptics.selectionAsync().catch(ignoreError),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreError),
};

export const accessibility = {
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};

export const appState = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};

export function getDeviceLanguages() {
  return getLocales().map((locale) => locale.languageCode);
}

export function openSettings() {
  return Linking.openSettings();
}
