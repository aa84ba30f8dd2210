import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { memo, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import GoogleMap, { Circle, Marker, Polygon, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors } from '../theme';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FOCUS_ZOOM_LEVEL = 19;
const RASTERIZATION_DELAY_MS = 200;

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

const toRegion = ([minLat, minLon, maxLat, maxLon]) => ({
  latitude: (minLat + maxLat) / 2,
  longitude: (minLon + maxLon) / 2,
  latitudeDelta: maxLat - minLat,
  longitudeDelta: maxLon - minLon,
});

/** Mounting MapView without a key crashes on Android, and iOS does not link Google's SDK without one. */
export function hasMapKey() {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}

/**
 * Google's map, filling its parent; the image at overlayUri covers it until the tiles have loaded. Each of markers is
 * { key, lat, lon, label, symbol, onPress }, and its symbol is drawn once for each key. onScaleChange receives the
 * map's scale in points per degree of longitude.
 */
export function MapView({ ref, bounds, boundary, overlayUri, markers, padding, ...props }) {
  const { position, positionSymbol, onLoad, onScaleChange } = props;
  const mapRef = useRef(null);
  const { width } = useWindowDimensions();
  const [isReady, setIsReady] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);

  useImperativeHandle(ref, () => ({
    centerOn: (target) => mapRef.current.animateCamera({ center: toCoordinate(target), zoom: FOCUS_ZOOM_LEVEL }),
    async zoomBy(factor) {
      const { zoom } = await mapRef.current.getCamera();
      mapRef.current?.animateCamera({ zoom: zoom + Math.log2(factor) });
    },
  }));

  function handleMapLoaded() {
    setIsLoaded(true);
    onLoad();
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <GoogleMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle="light"
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(bounds)}
        mapPadding={isReady ? padding : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={handleMapLoaded}
        onRegionChangeComplete={({ longitudeDelta }) =>
          onScaleChange((width - padding.left - padding.right) / longitudeDelta)
        }
      >
        {/* iOS drops a polygon that is added before the map is ready. */}
        {isReady && (
          <Polygon
            coordinates={boundary.map(([lat, lon]) => toCoordinate({ lat, lon }))}
            strokeColor={colors.accentText}
            strokeWidth={2}
            fillColor={colors.backgroundTransparent}
          />
        )}
        {isReady && markers.map(({ key, ...marker }) => <SymbolMarker key={key} {...marker} />)}
        {isReady && position && (
          <SymbolMarker lat={position.lat} lon={position.lon} symbol={positionSymbol} zIndex={1} />
        )}
        {isReady && position && Number.isFinite(position.accuracy) && (
          <Circle
            center={toCoordinate(position)}
            radius={position.accuracy}
            strokeColor={colors.userLocationAccuracy}
            fillColor={colors.userLocationAccuracy}
          />
        )}
      </GoogleMap>
      {!isLoaded && overlayUri && (
        <Image source={{ uri: overlayUri }} contentFit="contain" style={[StyleSheet.absoluteFill, padding]} />
      )}
    </View>
  );
}

// A tracked marker is rasterized every 40 ms, so tracking ends once the symbol is drawn.
const SymbolMarker = memo(function SymbolMarker({ lat, lon, label, symbol, zIndex, onPress }) {
  const [isTracked, setIsTracked] = useState(true);
  return (
    <Marker
      coordinate={toCoordinate({ lat, lon })}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      // Google's markers ignore accessibilityLabel. A screen reader reads the title, which a tap shows as a callout.
      title={label}
      tracksViewChanges={isTracked}
      onPress={onPress}
      onCalloutPress={onPress}
    >
      <View collapsable={false} onLayout={() => setTimeout(() => setIsTracked(false), RASTERIZATION_DELAY_MS)}>
        {symbol}
      </View>
    </Marker>
  );
});
