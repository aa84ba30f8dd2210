import {
  CATALOGUE_PATH,
  CatalogueSchema,
  getManifestPath,
  getSiteFilePath,
  ManifestSchema,
  MAX_CATALOGUE_BYTES,
} from '@meandros/protocol';
import * as v from 'valibot';
import { runWithTimeout } from './abort';

const DEFAULT_TIMEOUT_MS = 10_000;
// Both platforms keep an HTTP cache and ignore fetch's cache option.
const REVALIDATE_HEADERS = { 'Cache-Control': 'no-cache' };

function parseReply(schema, path, text) {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch (error) {
    throw new Error(`Invalid reply for ${path}: ${error.message}`, { cause: error });
  }
}

/** timeoutMs covers the headers and the body. A reply other than 200 rejects with error.status. */
export function createContentClient({ contentUrl, network, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const baseUrl = contentUrl.replace(/\/+$/, '');
  const getUrl = (path) => `${baseUrl}/${path}`;

  function fetchBody(path, { headers, signal } = {}) {
    return runWithTimeout({ name: path, timeoutMs, signal }, async (request) => {
      const response = await network.fetch(getUrl(path), { headers, signal: request.signal, credentials: 'omit' });
      const { status } = response;
      if (status !== 200) throw Object.assign(new Error(`Unexpected HTTP status ${status} for ${path}`), { status });
      return response.text();
    });
  }

  async function fetchCatalogue() {
    const text = await fetchBody(CATALOGUE_PATH, { headers: REVALIDATE_HEADERS });
    if (text.length > MAX_CATALOGUE_BYTES) {
      throw new Error(`${CATALOGUE_PATH} has ${text.length} characters; the limit is ${MAX_CATALOGUE_BYTES} bytes`);
    }
    return parseReply(CatalogueSchema, CATALOGUE_PATH, text);
  }

  async function fetchManifest(slug, language, { signal } = {}) {
    const path = getManifestPath(slug, language);
    const manifest = parseReply(ManifestSchema, path, await fetchBody(path, { headers: REVALIDATE_HEADERS, signal }));
    if (manifest.site.slug !== slug) {
      throw new Error(`Invalid reply for ${path}: expected slug "${slug}", received "${manifest.site.slug}"`);
    }
    if (!manifest.files.some((file) => file.path === manifest.site.detailsKey)) {
      throw new Error(`Invalid reply for ${path}: files lacks detailsKey ${manifest.site.detailsKey}`);
    }
    return manifest;
  }

  return {
    fetchCatalogue,
    fetchManifest,
    fetchText: (slug, fileKey) => fetchBody(getSiteFilePath(slug, fileKey)),
    getFileUrl: (slug, fileKey) => getUrl(getSiteFilePath(slug, fileKey)),
  };
}
