import { getInstalledFilePath, getPartialKey } from './installedPaths';

/**
 * Compares files with the disk. Returns the files that the transfer adds to the installed package, each with
 * storedBytes, what an earlier run has fetched of it, and isVerified.
 */
export async function planTransfer({ fileStorage, siteFiles, slug, files }) {
  const installedKeys = await siteFiles.listInstalledKeys(slug);
  const getSize = (key) => fileStorage.getSize(getInstalledFilePath(slug, key));

  async function inspectFile(file) {
    const isVerified = (await getSize(file.path)) === file.sizeBytes;
    const storedBytes = isVerified ? file.sizeBytes : ((await getSize(getPartialKey(file.path))) ?? 0);
    return { ...file, isVerified, storedBytes: Math.min(storedBytes, file.sizeBytes) };
  }

  const inspectedFiles = await Promise.all(files.map(inspectFile));
  return inspectedFiles.filter((file) => !(file.isVerified && installedKeys.has(file.path)));
}
