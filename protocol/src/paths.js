// Paths are relative to the content URL in the app, and to the output directory in the publisher.
export const CATALOGUE_PATH = 'catalogue.json';

export function getManifestPath(slug, language) {
  return `sites/${slug}/${language}/manifest.json`;
}

export function getSiteFilePath(slug, fileKey) {
  return `sites/${slug}/${fileKey}`;
}
