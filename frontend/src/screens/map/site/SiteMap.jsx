import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../common/ServicesContext';
import { usePermission } from '../../../common/usePermission';
import { Screen } from '../../../components/Screen';
import { projectToBounds } from '../../../features/map/bounds';
import { useLocationTracker } from '../../../features/map/useLocationTracker';
import { hasCoordinates } from '../../../features/points/pointRules';
import { useFileUris } from '../../../features/points/useFileUris';
import { spacing } from '../../../theme';
import { ZoomButtons } from '../ZoomButtons';
import { LiveMap } from './LiveMap';
import { MapToolbar } from './MapToolbar';
import { NearbySheet } from './NearbySheet';
import { OverlayMap } from './OverlayMap';
import { PermissionHint } from './PermissionHint';
import { useMapFocus } from './useMapFocus';
import { useMapLayout } from './useMapLayout';
import { useMapSource } from './useMapSource';

export function SiteMap({ site, details, highlights, onOpenPoints }) {
  const { permission, requestPermission } = usePermission(useAdapters().location);
  const isDenied = permission === 'denied' || permission === 'blocked';
  const tracker = useLocationTracker(permission === 'granted');
  const { padding, sheetHeights, controlsProps } = useMapLayout(!isDenied);
  const source = useMapSource();
  const viewRef = useRef(null);
  const { getImageUri } = useFileUris(site.slug);

  const placements = useMemo(
    () => details.points.filter(hasCoordinates).map((point) => ({ point, ...projectToBounds(point, site.bounds) })),
    [details.points, site.bounds],
  );
  const [focus, focusOnPosition] = useMapFocus(placements, highlights.requestedPoint, site.bounds);

  const sharedProps = { site, tracker, highlights, onOpenPoints };
  const overlayUri = site.overlayKey && getImageUri(site.overlayKey);
  const mapProps = { ...sharedProps, overlayUri, placements, focus, padding };

  return (
    <Screen isEdgeToEdge isFullWidth background="mapGround">
      <MapToolbar
        site={site}
        source={source}
        tracker={tracker}
        hasLocateButton={!isDenied}
        onLocate={focusOnPosition}
      />
      <View style={styles.map}>
        {source.isLive ? (
          <LiveMap ref={viewRef} {...mapProps} isLoaded={source.isLoaded} onLoad={source.markLoaded} />
        ) : (
          <OverlayMap ref={viewRef} {...mapProps} />
        )}
      </View>
      <View onLayout={controlsProps.onLayout} style={[styles.controls, controlsProps.style]}>
        <ZoomButtons viewRef={viewRef} />
        {isDenied && <PermissionHint permission={permission} onRequest={requestPermission} />}
      </View>
      {!isDenied && <NearbySheet {...sharedProps} {...sheetHeights} details={details} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.sm,
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
