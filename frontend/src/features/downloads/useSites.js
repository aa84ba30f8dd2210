import { useMemo } from 'react';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useDownloads } from './useDownloads';

/** Every site as useSite returns it: the catalogue's in order, then installed sites that were withdrawn. */
export function useSites() {
  const catalogueSites = useCatalogue((state) => state.sites);
  const installed = useDownloads((state) => state.installed);

  return useMemo(() => {
    const sites = [...catalogueSites, ...Object.values(installed).map(({ site }) => site)];
    // A Map keeps the position of a slug's first entry and the value of its last.
    return [...new Map(sites.map((site) => [site.slug, site])).values()];
  }, [catalogueSites, installed]);
}
