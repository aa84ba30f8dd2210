import { mkdtempSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createStore } from 'zustand/vanilla';
import { INITIAL_CONTROL_STATE } from '../../dev/fakes/controlState';
import { createFakeDevice } from '../../dev/fakes/device';
import { createFakeLocation } from '../../dev/fakes/location';
import { createFakeMap } from '../../dev/fakes/mapView';
import { createFakeNetwork } from '../../dev/fakes/network';
import { createFakeQrCamera } from '../../dev/fakes/qrCamera';
import { createFakeAppState } from './fakeAppState';
import { createFakeAudio } from './fakeAudio';
import { createFakePostcardAdapters } from './fakePostcardAdapters';
import { FakeVideoSurface } from './FakeVideoSurface';
import { createMemoryKeyValueStorage } from './memoryKeyValueStorage';
import { createNodeFileStorage } from './nodeFileStorage';

/** A phone for the acceptance tests: controls and storage that outlive a launch, and fresh adapters for each launch. */
export function createTestPhone({ contentUrl, controlState }) {
  const controls = createStore(() => ({ ...INITIAL_CONTROL_STATE, isAppActive: true, ...controlState }));
  const keyValueStorage = createMemoryKeyValueStorage();
  const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'meandros-phone-'));

  function createAdapters() {
    return {
      ...createFakeDevice({ controls }),
      ...createFakePostcardAdapters({ controls }),
      contentUrl,
      deviceLanguages: ['en'],
      keyValueStorage,
      fileStorage: createNodeFileStorage({ rootDirectory, controls }),
      network: createFakeNetwork({ controls }),
      location: createFakeLocation({ controls }),
      qrCamera: createFakeQrCamera({ controls }),
      ...createFakeMap({ controls }),
      audio: createFakeAudio(),
      VideoSurface: FakeVideoSurface,
      appState: createFakeAppState({ controls }),
    };
  }

  return { controls, keyValueStorage, rootDirectory, createAdapters };
}
