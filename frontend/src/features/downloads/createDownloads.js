import pLimit from 'p-limit';
import { findSite } from '../catalogue/findSite';
import { createDownloadsStore } from './createDownloadsStore';
import { createInstaller } from './createInstaller';
import { createRetry } from './createRetry';
import { createScheduler } from './createScheduler';
import { createSiteFiles } from './createSiteFiles';
import { createStoredDownloads } from './createStoredDownloads';
import { createUniqueId } from './createUniqueId';
import { DEFAULT_LIMITS, DEFAULT_TIMING } from './defaults';
import { getDownloadLanguage, getPackageSizeBytes, isUpdatable } from './downloadRecord';
import { loadInstalledFileKeys, reconcileWithDisk } from './reconcileWithDisk';

/** The download queue and its state. timing and limits override the values of defaults.js. */
export function createDownloads(dependencies) {
  const { adapters, contentClient, catalogue, connectivity, preferences, getRetainedFiles } = dependencies;
  const { fileStorage, keyValueStorage, appState, keepAwake } = adapters;
  const timing = { ...DEFAULT_TIMING, ...dependencies.timing };
  const limits = { ...DEFAULT_LIMITS, ...dependencies.limits };

  const storedDownloads = createStoredDownloads(keyValueStorage);
  const store = createDownloadsStore({ storedDownloads, catalogue, connectivity, preferences });
  const siteFiles = createSiteFiles({ fileStorage, storedDownloads, getRetainedFiles });
  const retry = createRetry({ appState, connectivity, retryDelaysMs: timing.retryDelaysMs });
  const installer = createInstaller({
    fileStorage,
    contentClient,
    catalogue,
    storedDownloads,
    store,
    siteFiles,
    retry,
    timing,
    limits,
  });
  const runTransfer = (transfer, signal) =>
    siteFiles.runExclusive(transfer.site.slug, () => installer.install(transfer, signal));
  const scheduler = createScheduler({ storedDownloads, store, connectivity, preferences, keepAwake, runTransfer });
  const serializeLifecycle = pLimit(1);

  const getLanguage = () => getDownloadLanguage(preferences.getState());

  function getRequiredLanguages(slug) {
    return [...new Set([...(store.getState().installed[slug]?.languages ?? []), getLanguage()])];
  }

  /** Queues whatever slug lacks: the site, its new version, the current language or missing files. */
  async function download(slug) {
    const { installed, transfers } = store.getState();
    const transfer = transfers[slug];
    if (transfer && !transfer.error && transfer.languages.includes(getLanguage())) return;
    const site = findSite(catalogue.getState(), slug) ?? installed[slug]?.site ?? transfer?.site;
    if (!site) throw new Error(`Cannot download slug "${slug}", which is not in the catalogue`);

    await storedDownloads.enqueueTransfer({
      id: createUniqueId(),
      site,
      languages: getRequiredLanguages(slug),
      allowsCellular: transfer?.allowsCellular ?? false,
      hasStarted: false,
      bytesDone: transfer?.bytesDone ?? 0,
      // The size of an update is unknown until its manifests arrive.
      bytesTotal: transfer?.bytesTotal ?? (installed[slug] ? 0 : getPackageSizeBytes(site, getLanguage())),
      error: null,
      updatedAt: new Date().toISOString(),
    });
  }

  async function updateAll() {
    const records = Object.values(store.getState().records).filter(isUpdatable);
    await Promise.all(records.map((record) => download(record.siteId)));
  }

  /** Lifts Wi-Fi-only for the site's current transfer. */
  async function allowCellular(slug) {
    const transfer = store.getState().transfers[slug];
    if (transfer) await storedDownloads.updateTransfer(transfer, { allowsCellular: true });
  }

  /** Ends the transfer and deletes what it fetched. An installed package stays. */
  function cancel(slug) {
    storedDownloads.removeTransfer(slug);
    return siteFiles.runExclusive(slug, () => siteFiles.cleanUp(slug));
  }

  function remove(slug) {
    const save = storedDownloads.removeSite(slug);
    return siteFiles.runExclusive(slug, async () => {
      await save;
      await siteFiles.removeAllFiles(slug);
      // On a full disk the first save fails.
      await storedDownloads.save();
    });
  }

  async function start() {
    await reconcileWithDisk({ fileStorage, storedDownloads, store, siteFiles }).catch((error) =>
      console.warn('Could not reconcile the download records with the disk', error),
    );
    scheduler.start();
  }

  const { getState, getInitialState, subscribe } = store;
  return {
    getState,
    getInitialState,
    subscribe,
    hydrate: storedDownloads.hydrate,
    start: () => serializeLifecycle(start),
    stop: () => serializeLifecycle(scheduler.stop),
    download,
    updateAll,
    allowCellular,
    cancel,
    remove,
    loadInstalledFileKeys: (slug) => loadInstalledFileKeys({ store, siteFiles }, slug),
    measureDownload: (slug, signal) => installer.measureTransfer(slug, getRequiredLanguages(slug), signal),
  };
}
