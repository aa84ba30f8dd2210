import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Touchable } from '../../../components/Touchable';
import { MARKER_SIZE } from '../../../features/map/clusters';
import { useMarkers } from '../../../features/map/useMarkers';
import { layout, radii } from '../../../theme';
import { MarkerSymbol } from '../MarkerSymbol';
import { useFixedSizeStyle } from './useFixedSizeStyle';

const HIT_SLOP = (layout.touchTarget - MARKER_SIZE) / 2;

/** Covers the drawing and half a marker around it, so a marker's corner has the offset of its point in the drawing. */
export const MarkerLayer = memo(function MarkerLayer({ placements, size, scale, liveScale, highlights, onPress }) {
  const markers = useMarkers(placements, { width: size.width * scale, height: size.height * scale }, highlights);

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {markers.map((marker) => (
        <Marker
          key={marker.points[0].id}
          marker={marker}
          left={marker.x * size.width}
          top={marker.y * size.height}
          liveScale={liveScale}
          onPress={onPress}
        />
      ))}
    </View>
  );
});

// A zoom or a newly played point rebuilds every marker object but changes few of them.
function areMarkerPropsEqual(previous, next) {
  return (
    previous.marker.signature === next.marker.signature &&
    ['left', 'top', 'liveScale', 'onPress'].every((name) => previous[name] === next[name])
  );
}

const Marker = memo(function Marker({ marker: { points, label, appearance }, left, top, liveScale, onPress }) {
  // With a shared animated style, each marker that mounts would update all the others.
  const fixedSizeStyle = useFixedSizeStyle(liveScale);
  return (
    <Animated.View style={[styles.marker, { left, top }, fixedSizeStyle]}>
      <Touchable
        aria-label={label}
        aria-current={appearance.isRequested}
        hitSlop={HIT_SLOP}
        onPress={() => onPress(points)}
        style={styles.button}
      >
        <MarkerSymbol points={points} appearance={appearance} />
      </Touchable>
    </Animated.View>
  );
}, areMarkerPropsEqual);

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  marker: { position: 'absolute', pointerEvents: 'box-none' },
  button: { borderRadius: radii.full },
});
