import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///photo.jpg' }] };

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

test.each(['gallery', 'camera'])('returns the image from the %s', async (source) => {
  expect(await imagePicker.pickImage(source)).toEqual({ uri: 'file:///photo.jpg', isDenied: false });
});

test('returns no URI after a cancellation', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('gallery')).toEqual({ uri: null, isDenied: false });
});

test('reports a refused camera permission as denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.pickImage('camera')).toEqual({ uri: null, isDenied: true });
});

test('reports the refused storage permission of Android 7 to 9 as denied', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await imagePicker.pickImage('camera')).toEqual({ uri: null, isDenied: true });
});

test('rejects with any other camera error', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

  await expect(imagePicker.pickImage('camera')).rejects.toThrow('Camera not available');
});

test.each([
  ['ios', true],
  ['android', false],
])('on %s, a denied library permission gives gallery: %s', async (platform, expectedIsDenied) => {
  jest.replaceProperty(Platform, 'OS', platform);
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect((await imagePicker.getDeniedSources()).gallery).toBe(expectedIsDenied);
});

test.each([
  [true, false],
  [false, true],
])('a denied camera with canAskAgain: %s gives camera: %s', async (canAskAgain, expectedIsDenied) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

  expect((await imagePicker.getDeniedSources()).camera).toBe(expectedIsDenied);
});

test.each([
  [PICKED_RESULT, 'file:///photo.jpg'],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }, null],
  [null, null],
])('reads the pending result %j as %s', async (pendingResult, expectedUri) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await imagePicker.getPendingUri()).toBe(expectedUri);
});
