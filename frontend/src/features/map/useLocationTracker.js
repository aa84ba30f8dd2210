import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAdapters } from '../../common/ServicesContext';
import { createLocationTracker } from './createLocationTracker';

/** Returns a location tracker that runs only while isPermitted and the calling screen is in front. */
export function useLocationTracker(isPermitted) {
  const { appState, location } = useAdapters();
  const [tracker] = useState(() => createLocationTracker({ location }));

  useFocusEffect(
    useCallback(() => {
      if (!isPermitted) return undefined;
      if (appState.isActive()) tracker.start();
      const unsubscribe = appState.subscribe((isActive) => (isActive ? tracker.start() : tracker.stop()));
      return () => {
        unsubscribe();
        tracker.stop();
      };
    }, [appState, isPermitted, tracker]),
  );

  return tracker;
}
