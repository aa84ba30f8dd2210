import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../../common/ServicesContext';

/** Makes siteId the one that the site list offers to continue. */
export function useRememberSite(siteId) {
  const { preferences } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (siteId && siteId !== preferences.getState().lastSiteId) preferences.update({ lastSiteId: siteId });
    }, [preferences, siteId]),
  );
}
