import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useAdapters } from '../../../common/ServicesContext';
import { getBoundary, getBoundsSizeMeters } from '../../../features/map/bounds';
import { useMarkers } from '../../../features/map/useMarkers';
import { MarkerSymbol } from '../MarkerSymbol';
import { PositionDot } from './PositionDot';

const POSITION_SYMBOL = <PositionDot />;

/** Google's map, with the same markers as the overlay map. */
export function LiveMap({ ref, site, placements, focus, highlights, tracker, isLoaded, onOpenPoints, ...mapProps }) {
  const { MapView } = useAdapters();
  const position = useStore(tracker, (state) => state.position);
  const [, minLon, , maxLon] = site.bounds;
  const [pixelsPerDegree, setPixelsPerDegree] = useState(useWindowDimensions().width / (maxLon - minLon));

  const sizeMeters = getBoundsSizeMeters(site.bounds);
  const width = Math.round(pixelsPerDegree * (maxLon - minLon));
  const markers = useMarkers(placements, { width, height: (width * sizeMeters.height) / sizeMeters.width }, highlights);
  const mapMarkers = useMemo(
    () =>
      markers.map(({ points, label, appearance, signature }) => ({
        key: signature,
        lat: points[0].lat,
        lon: points[0].lon,
        label,
        symbol: <MarkerSymbol points={points} appearance={appearance} />,
        onPress: () => onOpenPoints(points),
      })),
    [markers, onOpenPoints],
  );

  useEffect(() => {
    if (focus && isLoaded) ref.current.centerOn(focus.point ?? focus.position);
  }, [ref, focus, isLoaded]);

  return (
    <MapView
      {...mapProps}
      ref={ref}
      bounds={site.bounds}
      boundary={getBoundary(site)}
      markers={mapMarkers}
      position={position}
      positionSymbol={POSITION_SYMBOL}
      onScaleChange={setPixelsPerDegree}
    />
  );
}
