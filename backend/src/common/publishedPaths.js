import { CATALOGUE_PATH, LANGUAGES } from '@meandros/protocol';

// backend/nginx/meandros.conf has the same patterns.
const MANIFEST_PATH_PATTERN = new RegExp(`^sites/[a-z0-9-]+/(${LANGUAGES.join('|')})/manifest\\.json$`);
const SITE_FILE_PATH_PATTERN = /^sites\/[a-z0-9-]+\/files\/[0-9a-f]{32}\.[a-z0-9]{1,5}$/;

export function isIndexPath(relativePath) {
  return relativePath === CATALOGUE_PATH || MANIFEST_PATH_PATTERN.test(relativePath);
}

export function isSiteFilePath(relativePath) {
  return SITE_FILE_PATH_PATTERN.test(relativePath);
}
