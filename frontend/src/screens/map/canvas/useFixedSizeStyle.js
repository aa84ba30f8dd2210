import { useAnimatedStyle } from 'react-native-reanimated';

/** The style that keeps a view of the canvas at its own size at any zoom. */
export function useFixedSizeStyle(liveScale) {
  return useAnimatedStyle(() => ({ transform: [{ scale: 1 / liveScale.get() }] }));
}
