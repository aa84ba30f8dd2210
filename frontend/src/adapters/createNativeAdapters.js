import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAudio } from './audio';
import { accessibility, appState, getDeviceLanguages, haptics, openSettings } from './device';
import { createFileStorage } from './fileStorage';
import { getContentUrl } from './getContentUrl';
import { createKeepAwake } from './keepAwake';
import { createNetwork } from './network';
import { VideoSurface } from './VideoSurface';

export function createNativeAdapters() {
  return {
    contentUrl: getContentUrl(),
    deviceLanguages: getDeviceLanguages(),
    keyValueStorage: AsyncStorage,
    fileStorage: createFileStorage(),
    network: createNetwork(),
    keepAwake: createKeepAwake(),
    audio: createAudio(),
    VideoSurface,
    accessibility,
    appState,
    haptics,
    openSettings,
  };
}
