import { useEffect } from 'react';
import { useServices } from '../../common/ServicesContext';
import { useActiveTour } from '../../features/tours/useTour';

/** Returns the tour in progress if it includes point, however the point was opened, and records the visit. */
export function usePointTour(point, details) {
  const { tours } = useServices();
  const activeTour = useActiveTour(point.siteId, details);
  const isInTour = activeTour?.tourPoints.includes(point) ?? false;

  useEffect(() => {
    if (isInTour) tours.visitPoint(point.siteId, point.code);
  }, [tours, isInTour, point]);

  return isInTour ? activeTour : null;
}
