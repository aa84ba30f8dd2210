import { createContentClient } from './api/createContentClient';
import { createCatalogue } from './features/catalogue/createCatalogue';
import { createConnectivity } from './features/catalogue/createConnectivity';
import { announceDownloadResults } from './features/downloads/announceDownloadResults';
import { createDownloads } from './features/downloads/createDownloads';
import { createHistory } from './features/history/createHistory';
import { createPlayer } from './features/player/createPlayer';
import { createSiteContent } from './features/points/createSiteContent';
import { createPostcards } from './features/postcards/createPostcards';
import { createLocalization } from './features/preferences/createLocalization';
import { createPreferences } from './features/preferences/createPreferences';
import { createTours } from './features/tours/createTours';

/** Builds every store and service once. timing overrides timeouts and backoff delays. */
export function createServices(adapters, timing = {}) {
  const { appState, audio, contentUrl, deviceLanguages, fileStorage, keyValueStorage, network } = adapters;

  const preferences = createPreferences({ keyValueStorage });
  const localization = createLocalization({ preferences, deviceLanguages });
  const contentClient = createContentClient({ contentUrl, network, timeoutMs: timing.requestTimeoutMs });
  const connectivity = createConnectivity({ network, appState });
  const catalogue = createCatalogue({ keyValueStorage, contentClient, appState });
  const history = createHistory({ keyValueStorage });
  const player = createPlayer({ audio, history, preferences });
  const downloads = createDownloads({
    adapters,
    contentClient,
    catalogue,
    connectivity,
    preferences,
    getRetainedFiles: player.getRetainedFiles,
    timing,
  });
  const siteContent = createSiteContent({ fileStorage, contentClient, downloads });
  const tours = createTours({ keyValueStorage });
  const postcards = createPostcards(adapters);

  /** Reads the stored state. It never waits for the network. */
  async function hydrate() {
    await Promise.all(
      [preferences, connectivity, catalogue, downloads, history, tours, postcards].map((store) => store.hydrate()),
    );
  }

  /** Starts the background work and returns the function that stops it. */
  function start() {
    catalogue.refresh();
    downloads.start();
    postcards.removeOrphans();
    const stopAnnouncing = announceDownloadResults({
      downloads,
      i18n: localization.i18n,
      accessibility: adapters.accessibility,
    });
    return () => {
      stopAnnouncing();
      downloads.stop();
      player.stop();
    };
  }

  return {
    adapters,
    timing,
    ...localization,
    preferences,
    contentClient,
    connectivity,
    catalogue,
    downloads,
    siteContent,
    history,
    player,
    tours,
    postcards,
    hydrate,
    start,
  };
}
