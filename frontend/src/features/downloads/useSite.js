import { findSite } from '../catalogue/findSite';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useDownloads } from './useDownloads';

/** The installed site, whose files are on disk; otherwise the catalogue's; otherwise undefined. */
export function useSite(slug) {
  const installedSite = useDownloads((state) => state.installed[slug]?.site);
  const catalogueSite = useCatalogue((state) => findSite(state, slug));
  return installedSite ?? catalogueSite;
}
