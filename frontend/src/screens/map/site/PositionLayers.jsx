import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { getBoundsSizeMeters, isInsideBounds, projectToBounds } from '../../../features/map/bounds';
import { colors } from '../../../theme';
import { useFixedSizeStyle } from '../canvas/useFixedSizeStyle';
import { DOT_SIZE, PositionDot } from './PositionDot';

/** The visitor's position in the overlay map's drawing as { left, top, accuracy }, or null when it is not on it. */
function usePositionInDrawing({ tracker, bounds, size }) {
  const position = useStore(tracker, (state) => state.position);
  if (!position || !isInsideBounds(position, bounds)) return null;
  const { x, y } = projectToBounds(position, bounds);
  return { left: x * size.width, top: y * size.height, accuracy: position.accuracy };
}

export function AccuracyLayer({ tracker, bounds, size }) {
  const position = usePositionInDrawing({ tracker, bounds, size });
  if (!position) return null;

  const radius = Math.min(position.accuracy / getBoundsSizeMeters(bounds).width, 1) * size.width;
  const circle = { left: position.left - radius, top: position.top - radius, width: 2 * radius, height: 2 * radius };
  return <View style={[styles.accuracy, circle, { borderRadius: radius }]} />;
}

export function DotLayer({ tracker, bounds, size, liveScale }) {
  const position = usePositionInDrawing({ tracker, bounds, size });
  const fixedSizeStyle = useFixedSizeStyle(liveScale);
  if (!position) return null;

  const corner = { left: position.left - DOT_SIZE / 2, top: position.top - DOT_SIZE / 2 };
  return (
    <Animated.View style={[styles.dot, corner, fixedSizeStyle]}>
      <PositionDot />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  accuracy: { position: 'absolute', backgroundColor: colors.userLocationAccuracy, pointerEvents: 'none' },
  dot: { position: 'absolute' },
});
