import { useCallback } from 'react';
import { useServices } from '../../common/ServicesContext';

/** Returns a function that deletes a site's download, after stopping the player if it holds that site. */
export function useDeleteSite() {
  const { player, downloads } = useServices();
  return useCallback(
    (slug) => {
      if (player.getState().track?.point.siteId === slug) player.stop();
      return downloads.remove(slug);
    },
    [player, downloads],
  );
}
