import { useState } from 'react';

/** Returns [floor, selectFloorId]. The floor follows the point that "Show on plan" requests and the tour's next point. */
export function useSelectedFloor(floors, { requestedPoint, nextTourPoint }) {
  const [floorId, setFloorId] = useState((requestedPoint ?? nextTourPoint)?.floorId);
  const [previous, setPrevious] = useState({ requestedPoint, nextTourPoint });

  if (previous.requestedPoint !== requestedPoint || previous.nextTourPoint !== nextTourPoint) {
    setPrevious({ requestedPoint, nextTourPoint });
    const followedPoint = requestedPoint ?? (previous.nextTourPoint === nextTourPoint ? undefined : nextTourPoint);
    if (followedPoint?.floorId) setFloorId(followedPoint.floorId);
  }

  return [floors.find(({ id }) => id === floorId) ?? floors[0], setFloorId];
}
