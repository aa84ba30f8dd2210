import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/**
 * Draws SVG children, whose coordinates span viewBox ([x, y, width, height]), over the canvas's drawing.
 * A phone rasterizes an Svg at its layout size, which blurs when zoomed and exhausts memory when enlarged. So the
 * visible region is drawn a second time at the screen's resolution, and backgroundColor hides the blurred copy.
 */
export function VectorLayer({ viewBox, size, scale, region, backgroundColor, children }) {
  const [x, y, width, height] = viewBox;
  const regionViewBox = [x + region.x * width, y + region.y * height, region.width * width, region.height * height];
  const regionSize = { width: region.width * size.width * scale, height: region.height * size.height * scale };
  const regionTransform = [
    { translateX: region.x * size.width },
    { translateY: region.y * size.height },
    { scale: 1 / scale },
  ];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg {...size} viewBox={viewBox.join(' ')} preserveAspectRatio="none">
        {children}
      </Svg>
      {scale > 1 && (
        <View style={[styles.region, regionSize, { backgroundColor, transform: regionTransform }]}>
          <Svg {...regionSize} viewBox={regionViewBox.join(' ')} preserveAspectRatio="none">
            {children}
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  region: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
});
