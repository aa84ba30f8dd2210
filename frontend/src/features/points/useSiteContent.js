import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../common/ServicesContext';
import { useIsOnline } from '../catalogue/useIsOnline';
import { useSite } from '../downloads/useSite';

/** Loads a site's details. Returns { site, status, details, retry }; site is undefined for an unknown slug. */
export function useSiteContent(slug) {
  const { siteContent } = useServices();
  const site = useSite(slug);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const entry = useStore(siteContent, (entries) => entries[slug]);

  // A new connection repeats a load that failed.
  useEffect(() => {
    if (site && isFocused) siteContent.load(site);
  }, [siteContent, site, isOnline, isFocused]);

  return { site, status: entry?.status ?? 'loading', details: entry?.details, retry: () => siteContent.load(site) };
}
