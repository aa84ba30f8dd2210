import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Polygon } from 'react-native-svg';
import { clamp } from '../../../common/clamp';
import { Notice } from '../../../components/Notice';
import { useIsOnline } from '../../../features/catalogue/useIsOnline';
import { getBoundary, getBoundsSizeMeters, projectToBounds } from '../../../features/map/bounds';
import { colors, layout, shadows, spacing } from '../../../theme';
import { VectorLayer } from '../canvas/VectorLayer';
import { ZoomCanvas } from '../canvas/ZoomCanvas';
import { AccuracyLayer, DotLayer } from './PositionLayers';
import { useOverlayFailure } from './useOverlayFailure';

const BOUNDARY_WIDTH = 1.5;

/** The map that needs no tiles: the site's overlay image fitted to its bounds, or else its boundary alone. */
export function OverlayMap({ site, overlayUri, tracker, padding, ...canvasProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasFailed, attemptCount, retry, markFailed } = useOverlayFailure(overlayUri, isOnline);
  const hasImage = Boolean(overlayUri) && !hasFailed;
  const { width, height } = getBoundsSizeMeters(site.bounds);

  return (
    <View style={[styles.viewport, padding]}>
      {hasFailed && (
        <View style={styles.notice}>
          <Notice
            icon="cloud-off-outline"
            message={isOnline ? t('map.overlay_error') : t('map.overlay_offline')}
            action={isOnline ? { label: t('common.retry'), onPress: retry } : undefined}
            style={[layout.column, shadows.card]}
          />
        </View>
      )}
      <ZoomCanvas
        {...canvasProps}
        aspectRatio={width / height}
        startsOnMarkers={canvasProps.placements.length > 0}
        renderForeground={(view) => <DotLayer {...view} tracker={tracker} bounds={site.bounds} />}
        style={styles.canvas}
      >
        {(view) => (
          <>
            {hasImage && (
              <Image
                key={attemptCount}
                aria-hidden
                accessibilityLabel=""
                source={{ uri: overlayUri }}
                contentFit="fill"
                allowDownscaling={false}
                onError={markFailed}
                style={[StyleSheet.absoluteFill, styles.image]}
              />
            )}
            <BoundaryLayer site={site} view={view} isFilled={!hasImage} />
            <AccuracyLayer {...view} tracker={tracker} bounds={site.bounds} />
          </>
        )}
      </ZoomCanvas>
    </View>
  );
}

function BoundaryLayer({ site, view, isFilled }) {
  const { width, height } = view.size;
  // The Svg clips a stroke on its edge, where the bounds of a site without a boundary lie.
  const toOffset = (fraction, length) => clamp(fraction * length, BOUNDARY_WIDTH, length - BOUNDARY_WIDTH);
  const vertices = getBoundary(site)
    .map(([lat, lon]) => projectToBounds({ lat, lon }, site.bounds))
    .map(({ x, y }) => `${toOffset(x, width)},${toOffset(y, height)}`);
  return (
    <VectorLayer {...view} viewBox={[0, 0, width, height]} backgroundColor={isFilled ? colors.mapGround : undefined}>
      <Polygon
        points={vertices.join(' ')}
        fill={isFilled ? colors.accentContainer : 'none'}
        stroke={colors.accentText}
        strokeWidth={BOUNDARY_WIDTH / view.scale}
        strokeDasharray={[6 / view.scale, 4 / view.scale]}
        strokeLinejoin="round"
      />
    </VectorLayer>
  );
}

const styles = StyleSheet.create({
  // The drawing overflows the viewport, and so continues under the controls.
  viewport: { position: 'absolute' },
  canvas: { flex: 1 },
  image: { pointerEvents: 'none' },
  notice: { zIndex: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.page },
});
