import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { getDoubleTapTransform, getFocusTransform, getOverviewTransform } from '../../../features/map/viewport';

/**
 * Moves the ResumableZoom in zoomRef once to each new focus. With startsOnMarkers it frames the markers, at any
 * viewport size, until something else moves it. It waits for isMeasured, as ResumableZoom clamps to its measured sizes.
 */
export function useCanvasMovement({ size, viewportSize, placements, focus, startsOnMarkers, isMeasured }) {
  const zoomRef = useRef(null);
  const appliedFocusRef = useRef(null);
  const hasMovedRef = useRef(false);

  const markMoved = useCallback(() => {
    hasMovedRef.current = true;
  }, []);

  function getTargetTransform() {
    if (focus && focus !== appliedFocusRef.current) return getFocusTransform(focus, placements, size);
    if (startsOnMarkers && !hasMovedRef.current) return getOverviewTransform(placements, size, viewportSize);
    // Setting the present transform again brings it within the limits of a resized viewport.
    return zoomRef.current.getState();
  }

  const moveView = useEffectEvent(() => {
    zoomRef.current.setTransformState(getTargetTransform());
    appliedFocusRef.current = focus;
    if (focus) markMoved();
  });

  useEffect(() => {
    if (isMeasured) moveView();
  }, [isMeasured, focus]);

  function zoomBy(factor) {
    markMoved();
    zoomRef.current.zoom(zoomRef.current.getState().scale * factor);
  }

  function zoomInAt(tap) {
    markMoved();
    zoomRef.current.setTransformState(getDoubleTapTransform(zoomRef.current.getState(), tap, viewportSize));
  }

  return { zoomRef, zoomBy, zoomInAt, markMoved };
}
