import { appState, getDeviceLanguages } from '@meandros/frontend/src/adapters/device';
import { VideoSurface } from '@meandros/frontend/src/adapters/VideoSurface';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBrowserAudio } from './browserAudio';
import { createBrowserPostcardAdapters } from './browserPostcardAdapters';
import { createFakeDevice } from './device';
import { createFakeFileStorage } from './fileStorage';
import { createFakeLocation } from './location';
import { createFakeMap } from './mapView';
import { createFakeNetwork } from './network';
import { addSettingsEvents } from './permissions';
import { createFakeQrCamera } from './qrCamera';

/** The adapters of the preview: fakes, and the native ones that also work in a browser. */
export async function createBrowserAdapters({ controls }) {
  return {
    ...createFakeDevice({ controls }),
    ...createBrowserPostcardAdapters({ controls }),
    contentUrl: process.env.EXPO_PUBLIC_CONTENT_URL ?? 'http://localhost:4000',
    deviceLanguages: getDeviceLanguages(),
    keyValueStorage: AsyncStorage,
    fileStorage: await createFakeFileStorage({ controls }),
    network: createFakeNetwork({ controls }),
    location: createFakeLocation({ controls }),
    qrCamera: createFakeQrCamera({ controls }),
    ...createFakeMap({ controls }),
    audio: createBrowserAudio(),
    VideoSurface,
    appState: addSettingsEvents(appState, controls),
  };
}
