import { FALLBACK_LANGUAGE, getContentLanguage } from '@meandros/protocol';
import { findSite } from '../catalogue/findSite';
import { createDownloadsStore } from './createDownloadsStore';
import { createInstaller } from './createInstaller';
import { createRetry } from './createRetry';
import { createScheduler } from './createScheduler';
import { createSiteFiles } from './createSiteFiles';
import { createStoredDownloads } from './createStoredDownloads';
import { createUniqueId } from './createUniqueId';
import { getPackageSizeBytes, isUpdatable } from './downloadRecord';
import { getSiteDirectory, SEGMENTS_DIRECTORY, SITES_DIRECTORY } from './installedPaths';

const DEFAULT_TIMING = {
  retryDelaysMs: [1000, 3000, 9000],
  stallTimeoutMs: 30_000,
  progressIntervalMs: 200,
  workerCount: 5,
};

export function createDownloads(dependencies) {
  const { adapters, contentClient, catalogue, connectivity, preferences, getRetainedFiles } = dependencies;
  const { fileStorage, keyValueStorage, appState, keepAwake } = adapters;
  const timing = { ...DEFAULT_TIMING, ...dependencies.timing };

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
  });
  const runTransfer = (transfer, signal) =>
    siteFiles.runExclusive(transfer.site.slug, () => installer.install(transfer, signal));
  const scheduler = createScheduler({ storedDownloads, store, connectivity, preferences, keepAwake, runTransfer });
  let launchTask = Promise.resolve();

  const getLanguage = () => getContentLanguage(preferences.getState().language ?? FALLBACK_LANGUAGE);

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
      allowsCellular: false,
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
      await fileStorage.remove(getSiteDirectory(slug));
      // On a full disk the first save fails.
      await storedDownloads.save();
    });
  }

  /** Returns the Set of the site's file keys that are on disk, and marks the site outdated if any is missing. */
  async function loadInstalledFileKeys(slug) {
    const installed = store.getState().installed[slug];
    if (!installed) return new Set();
    const { fileKeys, isComplete } = await siteFiles.inspectPackage(installed);
    if (installed !== store.getState().installed[slug]) return loadInstalledFileKeys(slug);
    store.setIncompleteManifestId(slug, isComplete ? undefined : installed.manifestId);
    return fileKeys;
  }

  /** Brings the records and the disk into agreement after whatever ended the last process. */
  async function reconcileWithDisk() {
    if (!(await storedDownloads.hasUnreadableState())) await fileStorage.remove(SEGMENTS_DIRECTORY);
    for (const transfer of Object.values(store.getState().transfers)) {
      const stagedBytes = await siteFiles.measureStagedBytes(transfer.site.slug);
      await storedDownloads.updateTransfer(transfer, { bytesDone: Math.min(stagedBytes, transfer.bytesTotal) });
    }
    for (const slug of Object.keys(store.getState().installed)) await loadInstalledFileKeys(slug);
    for (const slug of await fileStorage.listNames(SITES_DIRECTORY)) {
      await siteFiles.runExclusive(slug, () => siteFiles.cleanUp(slug));
    }
  }

  function start() {
    launchTask = reconcileWithDisk()
      .catch((error) => console.warn('Could not reconcile the download records with the disk', error))
      .then(scheduler.start);
    return launchTask;
  }

  async function stop() {
    await launchTask;
    await scheduler.stop();
    await storedDownloads.waitForSave();
  }

  const { getState, getInitialState, subscribe } = store;
  return {
    getState,
    getInitialState,
    subscribe,
    hydrate: storedDownloads.hydrate,
    start,
    stop,
    download,
    updateAll,
    allowCellular,
    cancel,
    remove,
    loadInstalledFileKeys,
    measureDownload: (slug, signal) => installer.measureTransfer(slug, getRequiredLanguages(slug), signal),
  };
}
