import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { shallow } from 'zustand/shallow';

const SETTLE_DELAY_MS = 80;
const INITIAL_ZOOM = { scale: 1, translateX: 0, translateY: 0, childWidth: 0, containerHeight: 0 };

/**
 * Follows a ResumableZoom through its onUpdate. liveScale changes on the UI thread with every frame, and settledZoom
 * only when movement stops, so a gesture renders nothing.
 */
export function useSettledZoom() {
  const liveScale = useSharedValue(1);
  const [settledZoom, setSettledZoom] = useState(INITIAL_ZOOM);
  const timerRef = useRef(null);

  const scheduleSettle = useCallback((zoom) => {
    clearTimeout(timerRef.current);
    const settle = () => setSettledZoom((previousZoom) => (shallow(previousZoom, zoom) ? previousZoom : zoom));
    // A zoom can split clusters into a hundred new markers, which a transition renders in short tasks.
    timerRef.current = setTimeout(() => startTransition(settle), SETTLE_DELAY_MS);
  }, []);

  const handleUpdate = useCallback(
    ({ scale, translateX, translateY, childSize, containerSize }) => {
      'worklet';
      liveScale.set(scale);
      scheduleOnRN(scheduleSettle, {
        scale,
        translateX,
        translateY,
        childWidth: childSize.width,
        containerHeight: containerSize.height,
      });
    },
    [liveScale, scheduleSettle],
  );

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return { liveScale, settledZoom, handleUpdate };
}
