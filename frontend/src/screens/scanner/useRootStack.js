import { router, useNavigation } from 'expo-router';
import { getPointHref, getSiteHref } from '../../common/navigation';

const SITE_ROUTE_NAME = 'site/[slug]';

/** For the top screen of the root stack: openSlug is the site whose tabs are under it, if any. */
export function useRootStack() {
  const { routes } = useNavigation().getState();
  const siteIndex = routes.findLastIndex(({ name }) => name === SITE_ROUTE_NAME);
  const openSlug = routes[siteIndex]?.params.slug;

  /** Opens point directly above the tabs of its site, so that Back leads there. */
  function openPoint({ siteId: slug, code }) {
    if (slug === openSlug) {
      router.dismiss(routes.length - 1 - siteIndex);
    } else {
      router.dismissAll();
      router.push(getSiteHref(slug));
    }
    router.push(getPointHref(slug, code));
  }

  return { openSlug, openPoint };
}
