import { ManifestSchema } from '@meandros/protocol';
import pLimit from 'p-limit';
import * as v from 'valibot';
import {
  FILES_DIRECTORY_NAME,
  getInstalledFilePath,
  getManifestKey,
  getPartialKey,
  getSiteDirectory,
  MANIFESTS_DIRECTORY_NAME,
} from './installedPaths';

const StoredManifestSchema = v.pick(ManifestSchema, ['files']);

// A failed clean-up loses nothing and is repeated at the next launch.
const logCleanUpFailure = (error) => console.warn('Could not delete unused site files', error);

/** Reads and cleans up the directories of sites. */
export function createSiteFiles({ fileStorage, storedDownloads, getRetainedFiles }) {
  const locksBySlug = new Map();

  /** Everything that writes to a site's directory runs through this, one task at a time. */
  function runExclusive(slug, task) {
    if (!locksBySlug.has(slug)) locksBySlug.set(slug, pLimit(1));
    return locksBySlug.get(slug)(task);
  }

  async function listKeys(slug, directoryName) {
    const names = await fileStorage.listNames(getInstalledFilePath(slug, directoryName));
    return names.map((name) => `${directoryName}/${name}`);
  }

  function writeManifest(slug, manifestId, files) {
    return fileStorage.writeText(getInstalledFilePath(slug, getManifestKey(manifestId)), JSON.stringify({ files }));
  }

  /** Returns the file keys of an installed package, or null when its manifest cannot be read. */
  async function readManifestKeys({ site, manifestId }) {
    try {
      const json = await fileStorage.readText(getInstalledFilePath(site.slug, getManifestKey(manifestId)));
      return v.parse(StoredManifestSchema, JSON.parse(json)).files.map((file) => file.path);
    } catch {
      return null;
    }
  }

  /** Returns the keys of the package's files that are on disk, and whether that is all of them. */
  async function inspectPackage(installed) {
    const manifestKeys = await readManifestKeys(installed);
    const storedKeys = new Set(await listKeys(installed.site.slug, FILES_DIRECTORY_NAME));
    // A file has its final name only once it is verified, so it is usable even without a manifest.
    if (manifestKeys === null) return { fileKeys: storedKeys, isComplete: false };

    const fileKeys = new Set(manifestKeys.filter((fileKey) => storedKeys.has(fileKey)));
    return { fileKeys, isComplete: fileKeys.size === manifestKeys.length };
  }

  /** Returns the Set of the installed package's file keys that are on disk, empty when slug is not installed. */
  async function listInstalledKeys(slug) {
    const installed = storedDownloads.getState().installed[slug];
    return installed ? (await inspectPackage(installed)).fileKeys : new Set();
  }

  /** Returns the total size of the files that a transfer has added to the site's directory. */
  async function measureStagedBytes(slug) {
    const installedKeys = await listInstalledKeys(slug);
    const stagedKeys = (await listKeys(slug, FILES_DIRECTORY_NAME)).filter((key) => !installedKeys.has(key));
    const sizes = await Promise.all(stagedKeys.map((key) => fileStorage.getSize(getInstalledFilePath(slug, key))));
    return sizes.reduce((sum, sizeBytes) => sum + (sizeBytes ?? 0), 0);
  }

  /**
   * Deletes the files that are not installed, playing or in transferKeys. Deletes nothing while any of those
   * is unknown, which includes a site that has a transfer when transferKeys is not given.
   */
  async function removeUnusedFiles(slug, transferKeys) {
    const installed = storedDownloads.getState().installed[slug];
    if (storedDownloads.getState().transfers[slug] && !transferKeys) return;
    await storedDownloads.waitForSave();
    if (await storedDownloads.hasUnreadableState()) return;
    if (!installed && !transferKeys) return fileStorage.remove(getSiteDirectory(slug));

    const manifestKeys = installed ? await readManifestKeys(installed) : [];
    if (manifestKeys === null) return;
    const usedKeys = new Set([
      ...manifestKeys,
      ...(installed ? [getManifestKey(installed.manifestId)] : []),
      ...(transferKeys ?? []).flatMap((fileKey) => [fileKey, getPartialKey(fileKey)]),
      ...getRetainedFiles()
        .filter((file) => file.slug === slug)
        .map((file) => file.fileKey),
    ]);
    const keys = [...(await listKeys(slug, FILES_DIRECTORY_NAME)), ...(await listKeys(slug, MANIFESTS_DIRECTORY_NAME))];
    for (const key of keys) if (!usedKeys.has(key)) await fileStorage.remove(getInstalledFilePath(slug, key));
  }

  return {
    runExclusive,
    writeManifest,
    inspectPackage,
    listInstalledKeys,
    measureStagedBytes,
    cleanUp: (slug, transferKeys) => removeUnusedFiles(slug, transferKeys).catch(logCleanUpFailure),
    removeAllFiles: (slug) => fileStorage.remove(getSiteDirectory(slug)).catch(logCleanUpFailure),
  };
}
