import { DetailsSchema } from '@meandros/protocol';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { getInstalledFilePath } from '../downloads/installedPaths';
import { indexDetails } from './indexDetails';

const MAX_LOADED_SITE_COUNT = 3;

const getCachePath = (slug) => `details/${slug}.json`;

/**
 * Holds, by slug, what the screens of an open site need: { status, details, installedFileKeys }.
 * status is 'loading', 'ready' or 'unavailable'.
 */
export function createSiteContent({ fileStorage, contentClient, downloads }) {
  const store = createStore(() => ({}));
  const latestRequests = new Map();

  /** A missing or cut-off cache file is a cache miss. */
  function readCache(slug) {
    return fileStorage
      .readText(getCachePath(slug))
      .then(JSON.parse)
      .catch(() => null);
  }

  function readSiteFile(slug, fileKey, installedFileKeys) {
    return installedFileKeys.has(fileKey)
      ? fileStorage.readText(getInstalledFilePath(slug, fileKey))
      : contentClient.fetchText(slug, fileKey);
  }

  /** Details are validated once, before they enter the cache. */
  async function fetchDetails({ slug, detailsKey }, installedFileKeys) {
    const details = v.parse(DetailsSchema, JSON.parse(await readSiteFile(slug, detailsKey, installedFileKeys)));
    fileStorage
      .writeText(getCachePath(slug), JSON.stringify({ detailsKey, details }))
      .catch((error) => console.warn(`Could not cache the details of slug "${slug}"`, error));
    return { detailsKey, details };
  }

  async function runRequest(request) {
    const { site, installedRecord } = request;
    const getEntry = () => store.getState()[site.slug];
    const setEntry = (changes) => {
      if (latestRequests.get(site.slug) === request) store.setState({ [site.slug]: { ...getEntry(), ...changes } });
    };
    const toReadyEntry = ({ detailsKey, details }) => ({ status: 'ready', detailsKey, details: indexDetails(details) });

    if (!getEntry()?.details) setEntry({ status: 'loading' });
    try {
      const [installedFileKeys, cache] = await Promise.all([
        installedRecord ? downloads.loadInstalledFileKeys(site.slug) : new Set(),
        getEntry().details ? null : readCache(site.slug),
      ]);
      setEntry({ installedFileKeys, ...(cache && toReadyEntry(cache)) });
      if (getEntry()?.detailsKey !== site.detailsKey)
        setEntry(toReadyEntry(await fetchDetails(site, installedFileKeys)));
    } catch {
      request.hasFailed = true;
      if (!getEntry()?.details) setEntry({ status: 'unavailable' });
    }
  }

  function evictOldestSite() {
    const [oldestSlug] = latestRequests.keys();
    const { [oldestSlug]: evictedEntry, ...remainingEntries } = store.getState();
    latestRequests.delete(oldestSlug);
    store.setState(remainingEntries, true);
  }

  /** Does nothing when the same version and installation are already loaded or loading. */
  async function load(site) {
    const installedRecord = downloads.getState().installed[site.slug];
    const previous = latestRequests.get(site.slug);
    const isCurrent =
      previous?.site.detailsKey === site.detailsKey &&
      previous.installedRecord === installedRecord &&
      !previous.hasFailed;
    const request = isCurrent ? previous : { site, installedRecord };

    latestRequests.delete(site.slug);
    latestRequests.set(site.slug, request);
    if (latestRequests.size > MAX_LOADED_SITE_COUNT) evictOldestSite();
    if (!isCurrent) await runRequest(request);
  }

  /** Reads a plan or subtitles of a loaded site, from its download if it is there. */
  function readText(slug, fileKey) {
    return readSiteFile(slug, fileKey, store.getState()[slug].installedFileKeys);
  }

  // A download can finish, or be deleted, while no screen of its site is open.
  downloads.subscribe(({ installed }) => {
    for (const { site, installedRecord } of [...latestRequests.values()]) {
      if (installed[site.slug] !== installedRecord) load(installed[site.slug]?.site ?? site);
    }
  });

  return { ...store, load, readText };
}
