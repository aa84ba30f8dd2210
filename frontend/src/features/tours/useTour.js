import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../common/ServicesContext';
import { getTourPoints } from './getTourPoints';

/** { tourId, currentCode, isFinished } of the site's latest tour, or undefined. */
export function useTourProgress(slug) {
  return useStore(useServices().tours, (state) => state.progressBySlug[slug]);
}

/** The site's tour in progress as { tour, tourPoints, nextPoint }, or null. nextPoint is undefined at the last one. */
export function useActiveTour(slug, details) {
  const progress = useTourProgress(slug);
  return useMemo(() => {
    const tour = details.tours.find(({ id }) => id === progress?.tourId);
    if (!tour || progress.isFinished) return null;
    const tourPoints = getTourPoints(tour, details);
    const currentIndex = tourPoints.findIndex(({ code }) => code === progress.currentCode);
    return { tour, tourPoints, nextPoint: tourPoints[currentIndex + 1] };
  }, [progress, details]);
}
