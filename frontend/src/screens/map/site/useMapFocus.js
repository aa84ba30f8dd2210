import { useState } from 'react';
import { projectToBounds } from '../../../features/map/bounds';

/** Returns [focus, focusOnPosition]. The map moves to whichever came last: "Show on map" or the locate button. */
export function useMapFocus(placements, requestedPoint, bounds) {
  const [positionFocus, setPositionFocus] = useState(null);
  const [previousPoint, setPreviousPoint] = useState(requestedPoint);

  if (previousPoint !== requestedPoint) {
    setPreviousPoint(requestedPoint);
    setPositionFocus(null);
  }

  return [
    positionFocus ?? placements.find(({ point }) => point === requestedPoint),
    (position) => setPositionFocus({ position, ...projectToBounds(position, bounds) }),
  ];
}
