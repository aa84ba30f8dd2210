import { SEGMENTS_DIRECTORY, SITES_DIRECTORY } from './installedPaths';

/** Returns the Set of the site's file keys that are on disk, and marks the site outdated if any is missing. */
export async function loadInstalledFileKeys({ store, siteFiles }, slug) {
  const installed = store.getState().installed[slug];
  if (!installed) return new Set();
  const { fileKeys, isComplete } = await siteFiles.inspectPackage(installed);
  // An update or a Delete that finished meanwhile makes the listing stale.
  if (installed !== store.getState().installed[slug]) return loadInstalledFileKeys({ store, siteFiles }, slug);
  store.setIncompleteManifestId(slug, isComplete ? undefined : installed.manifestId);
  return fileKeys;
}

/** Brings the records and the disk into agreement after whatever ended the last process. */
export async function reconcileWithDisk({ fileStorage, storedDownloads, store, siteFiles }) {
  for (const slug of Object.keys(store.getState().installed)) await loadInstalledFileKeys({ store, siteFiles }, slug);

  for (const transfer of Object.values(store.getState().transfers)) {
    const stagedBytes = await siteFiles.measureStagedBytes(transfer.site.slug);
    await storedDownloads.updateTransfer(transfer, { bytesDone: Math.min(stagedBytes, transfer.bytesTotal) });
  }

  if (await storedDownloads.hasUnreadableState()) return;
  await fileStorage.remove(SEGMENTS_DIRECTORY);
  for (const slug of await fileStorage.listNames(SITES_DIRECTORY)) {
    await siteFiles.runExclusive(slug, () => siteFiles.cleanUp(slug));
  }
}
