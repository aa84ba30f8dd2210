import pLimit from 'p-limit';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

/**
 * A zustand store whose whole state is kept in keyValueStorage under one versioned key.
 * The initial state is schema's defaults. Call hydrate() before any write.
 */
export function createPersistedStore({ keyValueStorage, key, schema }) {
  const store = createStore(() => v.parse(schema, {}));
  const serialize = pLimit(1);
  const backupKeyPrefix = `${key}/backup/`;
  let readError = null;

  async function restoreState(json) {
    try {
      store.setState(v.parse(schema, JSON.parse(json)));
    } catch {
      await keyValueStorage.setItem(`${backupKeyPrefix}${Date.now()}`, json);
      await keyValueStorage.removeItem(key);
    }
  }

  async function hydrate() {
    try {
      const json = await keyValueStorage.getItem(key);
      if (json !== null) await restoreState(json);
    } catch (error) {
      readError = error;
    }
  }

  async function writeState(state) {
    if (readError) throw new Error(`Refusing to overwrite key "${key}", which could not be read`, { cause: readError });
    await keyValueStorage.setItem(key, JSON.stringify(state));
  }

  /** Applies changes at once and saves in the background. After a failed write, the next write saves them. */
  function update(changes) {
    store.setState(changes);
    return serialize(() => writeState(store.getState())).catch((error) =>
      console.warn(`Could not save key "${key}"`, error),
    );
  }

  /** Saves getChanges(state) first and applies it afterwards. A failed write rejects and changes nothing. */
  function commit(getChanges) {
    return serialize(async () => {
      await writeState({ ...store.getState(), ...getChanges(store.getState()) });
      store.setState(getChanges);
    });
  }

  /** While this is true, files that the state does not list may still belong to the user. */
  async function hasUnreadableState() {
    const keys = await keyValueStorage.getAllKeys();
    return readError !== null || keys.some((storedKey) => storedKey.startsWith(backupKeyPrefix));
  }

  const { getState, getInitialState, subscribe } = store;
  return { getState, getInitialState, subscribe, hydrate, update, commit, hasUnreadableState };
}
