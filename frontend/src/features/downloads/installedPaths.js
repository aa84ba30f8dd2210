export const SITES_DIRECTORY = 'sites';
export const SEGMENTS_DIRECTORY = 'segments';
export const FILES_DIRECTORY_NAME = 'files';
export const MANIFESTS_DIRECTORY_NAME = 'manifests';

export function getSiteDirectory(slug) {
  return `${SITES_DIRECTORY}/${slug}`;
}

/** key is a file key of the content protocol, or the result of getPartialKey or getManifestKey. */
export function getInstalledFilePath(slug, key) {
  return `${getSiteDirectory(slug)}/${key}`;
}

export function getPartialKey(fileKey) {
  return `${fileKey}.part`;
}

export function getManifestKey(manifestId) {
  return `${MANIFESTS_DIRECTORY_NAME}/${manifestId}.json`;
}
