import { useMemo, useRef } from 'react';

const PRESS_AFTER_PAN_MS = 100;

/** A marker moves with the pointer that drags it, so the end of a pan can arrive as a press of that marker. */
export function usePressUnlessPanned(onPress) {
  const panEndTimeRef = useRef(0);
  return useMemo(
    () => ({
      startPan: () => (panEndTimeRef.current = Infinity),
      endPan: () => (panEndTimeRef.current = Date.now()),
      handlePress: (points) => Date.now() - panEndTimeRef.current > PRESS_AFTER_PAN_MS && onPress(points),
    }),
    [onPress],
  );
}
