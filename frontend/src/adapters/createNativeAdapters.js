import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createAudio } from './audio';
import { accessibility, appState, getDeviceLanguages, haptics, openSettings } from './device';
import { createFileStorage } from './fileStorage';
import { getContentUrl } from './getContentUrl';
import { imageEditor } from './imageEditor';
import { imagePicker } from './imagePicker';
import { createKeepAwake } from './keepAwake';
import { location } from './location';
import { hasMapKey, MapView } from './MapView';
import { createNetwork } from './network';
import { qrCamera } from './qrCamera';
import { shareImage } from './shareImage';
import { VideoSurface } from './VideoSurface';
import { createViewCapture } from './viewCapture';

export function createNativeAdapters() {
  return {
    contentUrl: getContentUrl(),
    deviceLanguages: getDeviceLanguages(),
    keyValueStorage: AsyncStorage,
    fileStorage: createFileStorage(),
    network: createNetwork(),
    keepAwake: createKeepAwake(),
    mapKeepAwake: createKeepAwake('map'),
    location,
    qrCamera,
    MapView,
    hasMapKey,
    audio: createAudio(),
    VideoSurface,
    imagePicker,
    imageEditor,
    viewCapture: createViewCapture({ imageEditor }),
    shareImage,
    createUuid: randomUUID,
    accessibility,
    appState,
    haptics,
    openSettings,
  };
}
