import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../common/ServicesContext';

function usePointIds(listName, slug) {
  const ids = useStore(useServices().history, (state) => state[listName][slug]);
  return useMemo(() => new Set(ids), [ids]);
}

/** The Set of the ids of the site's played points. */
export function usePlayedIds(slug) {
  return usePointIds('playedIds', slug);
}

export function useFavouriteIds(slug) {
  return usePointIds('favouriteIds', slug);
}
