import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createCatalogueCache } from './createCatalogueCache';

const INITIAL_STATE = { version: 0, sites: [], attribution: {}, hasCache: false, refreshStatus: 'idle' };

/** Keeps the identity of unchanged sites, so that a refresh neither re-renders nor rewrites them. */
function mergeSites(currentSites, fetchedSites) {
  const currentSitesBySlug = new Map(currentSites.map((site) => [site.slug, site]));
  const sites = fetchedSites.map((site) => {
    const currentSite = currentSitesBySlug.get(site.slug);
    return currentSite && JSON.stringify(currentSite) === JSON.stringify(site) ? currentSite : site;
  });
  return shallow(sites, currentSites) ? currentSites : sites;
}

export function createCatalogue({ keyValueStorage, contentClient, appState }) {
  const store = createStore(() => INITIAL_STATE);
  const cache = createCatalogueCache(keyValueStorage);
  let refreshCount = 0;

  async function applyCatalogue({ version, attribution, sites }) {
    const state = store.getState();
    if (version < state.version) return;
    store.setState({ version, attribution, sites: mergeSites(state.sites, sites), hasCache: true });
    await cache.write(store.getState());
  }

  /** Never rejects: a failure keeps the sites. refreshStatus follows the latest call. */
  async function refresh() {
    refreshCount += 1;
    const refreshNumber = refreshCount;
    store.setState({ refreshStatus: 'loading' });
    const refreshStatus = await contentClient
      .fetchCatalogue()
      .then(applyCatalogue)
      .then(
        () => 'idle',
        () => 'failed',
      );
    if (refreshNumber === refreshCount) store.setState({ refreshStatus });
  }

  /** Loads the cache, and from then on refreshes whenever the app returns to the foreground. */
  async function hydrate() {
    const cachedCatalogue = await cache.read();
    if (cachedCatalogue && !store.getState().hasCache) store.setState({ ...cachedCatalogue, hasCache: true });
    appState.subscribe(() => {
      if (appState.isActive()) refresh();
    });
  }

  const { getState, getInitialState, subscribe } = store;
  return { getState, getInitialState, subscribe, hydrate, refresh };
}
