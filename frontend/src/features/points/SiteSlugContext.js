import { createContext, useContext } from 'react';

export const SiteSlugContext = createContext(null);

/** The slug of the site whose tabs hold the calling screen. Sibling tabs do not inherit route parameters. */
export function useSiteSlug() {
  return useContext(SiteSlugContext);
}
