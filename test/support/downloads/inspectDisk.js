import fs from 'node:fs';
import path from 'node:path';
import { getInstalledFilePath, getManifestKey } from '../../../frontend/src/features/downloads/installedPaths';

export function listPackageKeys(builtSite, languages) {
  return [...new Set(languages.flatMap((language) => builtSite.manifests[language].files.map((file) => file.path)))];
}

/** The keys of builtSite's package whose file on device is absent or differs from the published bytes. */
export function findDamagedKeys(device, builtSite, languages = ['en']) {
  return listPackageKeys(builtSite, languages).filter((fileKey) => {
    const filePath = path.join(device.rootDirectory, getInstalledFilePath(builtSite.slug, fileKey));
    return !fs.existsSync(filePath) || !fs.readFileSync(filePath).equals(builtSite.files.get(fileKey));
  });
}

/** The sorted paths that an installed record of builtSite accounts for. */
export function listExpectedPaths(builtSite, { languages, manifestId }) {
  const keys = [...listPackageKeys(builtSite, languages), getManifestKey(manifestId)];
  return keys.map((key) => getInstalledFilePath(builtSite.slug, key)).sort();
}
