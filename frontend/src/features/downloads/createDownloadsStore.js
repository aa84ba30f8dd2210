import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { findSite } from '../catalogue/findSite';
import { deriveDownloadRecord, getDownloadLanguage } from './downloadRecord';

const INITIAL_STATE = {
  installed: {},
  transfers: {},
  // Derived, for every site that is installed or has a transfer.
  records: {},
  activeTransferId: null,
  // { transferId, bytesDone, bytesTotal } of the running transfer.
  progress: null,
  // By slug: the manifestId of the package that was found to lack files.
  incompleteManifestIds: {},
};

const keepIfEqual = (previousValue, value) => (shallow(previousValue, value) ? previousValue : value);

/** The state that screens read. It mirrors storedDownloads and keeps records in step with every input. */
export function createDownloadsStore({ storedDownloads, catalogue, connectivity, preferences }) {
  const store = createStore(() => INITIAL_STATE);

  function deriveRecords({ installed, transfers, records, activeTransferId, incompleteManifestIds }) {
    const { wifiOnly } = preferences.getState();
    const language = getDownloadLanguage(preferences.getState());
    const { networkType } = connectivity.getState();
    const entries = Object.keys({ ...installed, ...transfers }).map((slug) => {
      const record = deriveDownloadRecord({
        slug,
        installed: installed[slug],
        transfer: transfers[slug],
        catalogueSite: findSite(catalogue.getState(), slug),
        hasMissingFiles: incompleteManifestIds[slug] === installed[slug]?.manifestId,
        activeTransferId,
        networkType,
        wifiOnly,
        language,
      });
      return [slug, keepIfEqual(records[slug], record)];
    });
    return keepIfEqual(records, Object.fromEntries(entries));
  }

  function applyChanges(changes) {
    const state = { ...store.getState(), ...storedDownloads.getState(), ...changes };
    store.setState(keepIfEqual(store.getState(), { ...state, records: deriveRecords(state) }));
  }

  for (const input of [storedDownloads, catalogue, connectivity, preferences]) input.subscribe(() => applyChanges({}));

  function setIncompleteManifestId(slug, manifestId) {
    const { incompleteManifestIds } = store.getState();
    if (incompleteManifestIds[slug] === manifestId) return;
    applyChanges({ incompleteManifestIds: { ...incompleteManifestIds, [slug]: manifestId } });
  }

  const { getState, getInitialState, subscribe } = store;
  return {
    getState,
    getInitialState,
    subscribe,
    setIncompleteManifestId,
    setActiveTransferId: (activeTransferId) => applyChanges({ activeTransferId, progress: null }),
    setProgress: (progress) => store.setState({ progress }),
  };
}
