import pLimit from 'p-limit';
import * as v from 'valibot';

const INDEX_KEY = 'catalogue/v1/index';
const SITE_KEY_PREFIX = 'catalogue/v1/sites/';

const IndexSchema = v.object({
  version: v.number(),
  attribution: v.record(v.string(), v.string()),
  slugs: v.array(v.string()),
});

const getSiteKey = (slug) => `${SITE_KEY_PREFIX}${slug}`;

/** Stores the catalogue as an index and one entry per site, because Android cannot read an entry above 2 MB. */
export function createCatalogueCache(keyValueStorage) {
  const serialize = pLimit(1);
  let savedSites = new Set();
  let savedIndexJson = null;

  /** Returns null when the cache is absent or unreadable. Sites were validated when they were fetched. */
  async function read() {
    try {
      const indexJson = await keyValueStorage.getItem(INDEX_KEY);
      const { version, attribution, slugs } = v.parse(IndexSchema, JSON.parse(indexJson));
      const entries = await keyValueStorage.multiGet(slugs.map(getSiteKey));
      const sites = entries.map(([, json]) => JSON.parse(json));
      if (sites.some((site, index) => site?.slug !== slugs[index])) return null;

      savedSites = new Set(sites);
      savedIndexJson = indexJson;
      return { version, attribution, sites };
    } catch {
      return null;
    }
  }

  async function removeWithdrawnSites(slugs) {
    const siteKeys = new Set(slugs.map(getSiteKey));
    const keys = await keyValueStorage.getAllKeys();
    const withdrawnKeys = keys.filter((key) => key.startsWith(SITE_KEY_PREFIX) && !siteKeys.has(key));
    if (withdrawnKeys.length > 0) await keyValueStorage.multiRemove(withdrawnKeys);
  }

  // Sites are written before the index, so the index never names a site that is not stored.
  async function writeChanges({ version, attribution, sites }) {
    const changedSites = sites.filter((site) => !savedSites.has(site));
    if (changedSites.length > 0) {
      await keyValueStorage.multiSet(changedSites.map((site) => [getSiteKey(site.slug), JSON.stringify(site)]));
    }
    savedSites = new Set(sites);

    const slugs = sites.map((site) => site.slug);
    const indexJson = JSON.stringify({ version, attribution, slugs });
    if (indexJson === savedIndexJson) return;
    await keyValueStorage.setItem(INDEX_KEY, indexJson);
    savedIndexJson = indexJson;
    await removeWithdrawnSites(slugs);
  }

  /** Writes only the site objects that were not read or written before. Never rejects. */
  function write(catalogue) {
    return serialize(() => writeChanges(catalogue)).catch((error) =>
      console.warn(`Could not cache catalogue version ${catalogue.version}`, error),
    );
  }

  return { read, write };
}
