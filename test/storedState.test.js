// fixtures/stored-state/v1 is what release 1 leaves on a phone. Never edit it: every later release must open it.
import fs from 'node:fs';
import path from 'node:path';
import { createHistory } from '../frontend/src/features/history/createHistory';
import { createPostcards } from '../frontend/src/features/postcards/createPostcards';
import { createTours } from '../frontend/src/features/tours/createTours';
import storedValues from './fixtures/stored-state/v1/key-values.json';
import { createDevice, startScenario } from './support/downloads';
import { createMemoryKeyValueStorage } from './support/memoryKeyValueStorage';

const DISK_DIRECTORY = path.join(__dirname, 'fixtures/stored-state/v1/disk');

async function launchOfflineOnStoredState() {
  const entries = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  const device = createDevice({ storedValuesByKey: Object.fromEntries(entries) });
  fs.cpSync(DISK_DIRECTORY, device.rootDirectory, { recursive: true });
  device.controls.setState({ networkType: 'none' });
  const storedPaths = device.listFiles();
  return { app: await startScenario({ device }), storedPaths };
}

test('opens the preferences', async () => {
  const { app } = await launchOfflineOnStoredState();

  expect(app.preferences.getState()).toMatchObject({
    language: 'fr',
    autoplay: false,
    lastSiteId: 'delphi',
    playbackRate: 1.25,
  });
});

test('opens the catalogue', async () => {
  const { app } = await launchOfflineOnStoredState();

  expect(app.catalogue.getState().sites.map((site) => site.names.fr)).toEqual(['Delphes', 'Olympie', 'Cnossos']);
});

test('opens a ready, a paused and a failed download', async () => {
  const { app } = await launchOfflineOnStoredState();

  expect(app.downloads.getState().records).toMatchObject({
    delphi: { state: 'ready', contentVersion: 3, needsLanguage: false },
    olympia: { state: 'paused' },
    knossos: { state: 'failed', error: 'insufficient_space' },
  });
});

test('keeps every file, partial ones included', async () => {
  const { app, storedPaths } = await launchOfflineOnStoredState();

  expect(storedPaths).toContainEqual(expect.stringMatching(/\.part$/));
  expect(app.device.listFiles()).toEqual(storedPaths);
});

test.each([
  ['history/v1', createHistory],
  ['tours/v1', createTours],
  ['postcards/v1', createPostcards],
])('opens %s whole', async (key, createStore) => {
  const keyValueStorage = createMemoryKeyValueStorage();
  await keyValueStorage.setItem(key, JSON.stringify(storedValues[key]));
  const store = createStore({ keyValueStorage });

  await store.hydrate();

  expect(store.getState()).toEqual(storedValues[key]);
});
