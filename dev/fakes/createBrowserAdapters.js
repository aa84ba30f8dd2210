import { appState, getDeviceLanguages } from '@meandros/frontend/src/adapters/device';
import { VideoSurface } from '@meandros/frontend/src/adapters/VideoSurface';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBrowserAudio } from './browserAudio';
import { createFakeDevice } from './device';
import { createFakeFileStorage } from './fileStorage';
import { createFakeNetwork } from './network';

/** The adapters of the preview: fakes, and the native ones that also work in a browser. */
export async function createBrowserAdapters({ controls }) {
  return {
    ...createFakeDevice({ controls }),
    contentUrl: process.env.EXPO_PUBLIC_CONTENT_URL ?? 'http://localhost:4000',
    deviceLanguages: getDeviceLanguages(),
    keyValueStorage: AsyncStorage,
    fileStorage: await createFakeFileStorage({ controls }),
    network: createFakeNetwork({ controls }),
    audio: createBrowserAudio(),
    VideoSurface,
    appState,
  };
}
