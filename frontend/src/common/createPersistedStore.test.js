import * as v from 'valibot';
import { createMemoryKeyValueStorage } from '../../../test/support/memoryKeyValueStorage';
import { createPersistedStore } from './createPersistedStore';

const KEY = 'counter/v1';
const schema = v.object({ count: v.optional(v.number(), 0) });

async function openStore(keyValueStorage) {
  const store = createPersistedStore({ keyValueStorage, key: KEY, schema });
  await store.hydrate();
  return store;
}

test('restores what was saved', async () => {
  const storage = createMemoryKeyValueStorage();
  await (await openStore(storage)).update({ count: 3 });

  expect((await openStore(storage)).getState()).toEqual({ count: 3 });
});

test('keeps invalid state under a backup key', async () => {
  const storage = createMemoryKeyValueStorage();
  await storage.setItem(KEY, '{"count":"three"}');

  await (await openStore(storage)).update({ count: 1 });

  const backupKey = (await storage.getAllKeys()).find((key) => key !== KEY);
  expect(await storage.getItem(backupKey)).toBe('{"count":"three"}');
});

test('never overwrites state that it could not read', async () => {
  const storage = createMemoryKeyValueStorage();
  await storage.setItem(KEY, '{"count":3}');
  const store = await openStore({ ...storage, getItem: () => Promise.reject(new Error('Row too big')) });

  await expect(store.commit(() => ({ count: 1 }))).rejects.toThrow(KEY);

  expect(await storage.getItem(KEY)).toBe('{"count":3}');
});

test('a failed commit changes nothing', async () => {
  const store = await openStore({
    ...createMemoryKeyValueStorage(),
    setItem: () => Promise.reject(new Error('Disk is full')),
  });

  await expect(store.commit(() => ({ count: 1 }))).rejects.toThrow('Disk is full');

  expect(store.getState()).toEqual({ count: 0 });
});
