import * as Location from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
}));

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expectedStatus);
});

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
])('for a granted permission with %j, isPrecise is %s', async (details, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });

  expect(await location.getSettings()).toEqual({ isEnabled: true, isPrecise });
});

test('asks for a position every 3 m, without the settings dialog of Google', () => {
  location.watchPosition({});

  expect(Location.watchPositionAsync.mock.lastCall[0]).toEqual({
    accuracy: Location.Accuracy.High,
    distanceInterval: 3,
    mayShowUserSettingsDialog: false,
  });
});

test('reports an unknown accuracy as infinite', () => {
  const onPosition = jest.fn();
  location.watchPosition({ onPosition });

  Location.watchPositionAsync.mock.lastCall[1]({ coords: { latitude: 38, longitude: 22, accuracy: null } });

  expect(onPosition).toHaveBeenCalledWith({ lat: 38, lon: 22, accuracy: Infinity });
});

test('removes a subscription that resolves after the stop', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 0, { remove })));

  await location.watchPosition({})();

  expect(remove).toHaveBeenCalledTimes(1);
});

test('passes a rejected watch to onError', async () => {
  const error = new Error('Google Play services are not available');
  const onError = jest.fn();
  Location.watchPositionAsync.mockRejectedValueOnce(error);

  await location.watchPosition({ onError })();

  expect(onError).toHaveBeenCalledWith(error);
});
