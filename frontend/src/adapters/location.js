import * as Location from 'expo-location';
import { toPermissionStatus } from './toPermissionStatus';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // Android's default for this accuracy is 50 m.
  distanceInterval: 3,
  mayShowUserSettingsDialog: false,
};

const toPosition = ({ coords }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracy: coords.accuracy ?? Infinity,
});

export const location = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Location.requestForegroundPermissionsAsync()),

  /** A permission for approximate location also reads as granted, so isPrecise tells them apart. */
  async getSettings() {
    const { android, ios } = await Location.getForegroundPermissionsAsync();
    return {
      isEnabled: await Location.hasServicesEnabledAsync(),
      isPrecise: android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced',
    };
  },

  /** Returns the function that stops watching, also when the native subscription does not exist yet. */
  watchPosition({ onPosition, onError }) {
    const subscriptionPromise = Location.watchPositionAsync(
      WATCH_OPTIONS,
      (update) => onPosition(toPosition(update)),
      onError,
    ).catch((error) => void onError(error));
    return () => subscriptionPromise.then((subscription) => subscription?.remove());
  },
};
