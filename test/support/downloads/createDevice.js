import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createStore } from 'zustand/vanilla';
import { createFakeNetwork } from '../../../dev/fakes/network';
import { createFakeAppState } from '../fakeAppState';
import { createMemoryKeyValueStorage } from '../memoryKeyValueStorage';
import { createNodeFileStorage } from '../nodeFileStorage';

const INITIAL_CONTROLS = { networkType: 'wifi', freeSpaceBytes: 8_000_000_000, isAppActive: true, isAwake: false };

/** What outlives a process on a phone: its disk, its key-value storage and the simulated state in controls. */
export function createDevice({ storedValuesByKey } = {}) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'meandros-device-'));
  const controls = createStore(() => INITIAL_CONTROLS);

  const adapters = {
    fileStorage: createNodeFileStorage({ rootDirectory, controls }),
    keyValueStorage: createMemoryKeyValueStorage(storedValuesByKey),
    network: createFakeNetwork({ controls }),
    keepAwake: {
      activate: () => controls.setState({ isAwake: true }),
      deactivate: () => controls.setState({ isAwake: false }),
    },
    appState: createFakeAppState({ controls }),
  };

  /** Every file on the disk, as sorted paths relative to the root. */
  function listFiles() {
    const paths = fs.readdirSync(rootDirectory, { recursive: true });
    return paths.filter((filePath) => fs.statSync(path.join(rootDirectory, filePath)).isFile()).sort();
  }

  return {
    rootDirectory,
    controls,
    adapters,
    listFiles,
    destroy: () => fs.rmSync(rootDirectory, { recursive: true, force: true }),
  };
}
