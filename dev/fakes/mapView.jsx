import { getBoundsSizeMeters, projectToBounds } from '@meandros/frontend/src/features/map/bounds';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

const FOCUS_ZOOM = 3;

/** A live map without tiles: a blank view, the overlay and the markers. controls.liveMap says whether it loads. */
export function createFakeMap({ controls }) {
  function MapView({ ref, bounds, overlayUri, markers, position, positionSymbol, padding, onLoad, onScaleChange }) {
    const [viewportWidth, setViewportWidth] = useState(0);
    const [camera, setCamera] = useState({ x: 0.5, y: 0.5, zoom: 1 });
    const sizeMeters = getBoundsSizeMeters(bounds);
    const width = viewportWidth * camera.zoom;
    const height = (width * sizeMeters.height) / sizeMeters.width;

    useImperativeHandle(ref, () => ({
      centerOn: (target) => setCamera({ ...projectToBounds(target, bounds), zoom: FOCUS_ZOOM }),
      zoomBy: (factor) => setCamera({ ...camera, zoom: camera.zoom * factor }),
    }));

    const reportLoad = useEffectEvent(() => controls.getState().liveMap === 'available' && onLoad());
    useEffect(() => void reportLoad(), []);

    useEffect(() => {
      if (width > 0) onScaleChange(width / (bounds[3] - bounds[1]));
    }, [width, bounds, onScaleChange]);

    function getAnchorStyle(target) {
      const { x, y } = projectToBounds(target, bounds);
      return [styles.anchor, { left: x * width, top: y * height }];
    }

    return (
      <View testID="live-map" style={[StyleSheet.absoluteFill, styles.blank]}>
        <View
          onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
          style={[styles.viewport, padding]}
        >
          <View
            style={[
              styles.world,
              { width, height, marginLeft: -camera.x * width },
              { transform: [{ translateY: -camera.y * height }] },
            ]}
          >
            {overlayUri && (
              <Image aria-hidden source={{ uri: overlayUri }} resizeMode="stretch" style={StyleSheet.absoluteFill} />
            )}
            {position && <View style={getAnchorStyle(position)}>{positionSymbol}</View>}
            {markers.map((marker) => (
              <View key={marker.key} style={getAnchorStyle(marker)}>
                <Pressable role="button" aria-label={marker.label} onPress={marker.onPress}>
                  {marker.symbol}
                </Pressable>
              </View>
            ))}
          </View>
        </View>
      </View>
    );
  }

  return { MapView, hasMapKey: () => controls.getState().liveMap !== 'unconfigured' };
}

const styles = StyleSheet.create({
  blank: { backgroundColor: '#ececec' },
  viewport: { position: 'absolute' },
  world: { position: 'absolute', left: '50%', top: '50%' },
  anchor: { position: 'absolute', width: 0, height: 0, alignItems: 'center', justifyContent: 'center' },
});
