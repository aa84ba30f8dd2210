import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

// allowsEditing stays off, because the iOS editor crops only to a square.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

const getPickedUri = (result) => result?.assets?.[0].uri ?? null;

/** Reads the permissions without asking. The gallery picker needs none, so only an explicit iOS denial counts. */
async function getDeniedSources() {
  const camera = await ImagePicker.getCameraPermissionsAsync();
  const library = Platform.OS === 'ios' ? await ImagePicker.getMediaLibraryPermissionsAsync() : null;
  return { gallery: library?.status === 'denied', camera: camera.status === 'denied' && !camera.canAskAgain };
}

/** source is 'gallery' or 'camera'. Returns { uri, isDenied }; uri is null when no image was picked. */
async function pickImage(source) {
  if (source === 'gallery')
    return { uri: getPickedUri(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)), isDenied: false };

  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { uri: null, isDenied: true };
  try {
    return { uri: getPickedUri(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)), isDenied: false };
  } catch (error) {
    // Android 7 to 9 also asks for the storage permission when the camera opens.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { uri: null, isDenied: true };
    throw error;
  }
}

/** The image that was picked while Android had destroyed the app's activity, or null. */
async function getPendingUri() {
  return getPickedUri(await ImagePicker.getPendingResultAsync());
}

export const imagePicker = { getDeniedSources, pickImage, getPendingUri };
