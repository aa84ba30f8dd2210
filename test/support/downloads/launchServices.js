import { createContentClient } from '../../../frontend/src/api/createContentClient';
import { createCatalogue } from '../../../frontend/src/features/catalogue/createCatalogue';
import { createConnectivity } from '../../../frontend/src/features/catalogue/createConnectivity';
import { createDownloads } from '../../../frontend/src/features/downloads/createDownloads';
import { createPreferences } from '../../../frontend/src/features/preferences/createPreferences';

/** Builds and hydrates downloads and the services it needs, as a launch of the app does. Does not call start(). */
export async function launchServices({ adapters, contentUrl, timing, limits, timeoutMs, retainedFiles = [] }) {
  const { keyValueStorage, network, appState } = adapters;
  const contentClient = createContentClient({ contentUrl, network, timeoutMs });
  const preferences = createPreferences({ keyValueStorage });
  const connectivity = createConnectivity({ network, appState });
  const catalogue = createCatalogue({ keyValueStorage, contentClient, appState });
  const getRetainedFiles = () => retainedFiles;
  const downloads = createDownloads({
    adapters,
    contentClient,
    catalogue,
    connectivity,
    preferences,
    getRetainedFiles,
    timing,
    limits,
  });

  await Promise.all([preferences, connectivity, catalogue, downloads].map((store) => store.hydrate()));
  return { preferences, connectivity, catalogue, downloads };
}
