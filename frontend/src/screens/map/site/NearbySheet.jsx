import { SIGN_LANGUAGE } from '@meandros/protocol';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatters } from '../../../common/useFormatters';
import { Text } from '../../../components/Text';
import { findNearbyPoints, NEARBY_RADIUS_METERS } from '../../../features/map/distances';
import { useDockHeight } from '../../../features/player/useDockHeight';
import { useTrackFactory } from '../../../features/player/usePlayer';
import { hasCoordinates } from '../../../features/points/pointRules';
import { useLanguage } from '../../../features/preferences/usePreference';
import { spacing } from '../../../theme';
import { MapPointRow } from '../MapPointRow';
import { NearbyStatus } from './NearbyStatus';
import { PlayButton } from './PlayButton';
import { ProximityAutoplaySwitch } from './ProximityAutoplaySwitch';
import { ResizableSheet } from './ResizableSheet';

export function NearbySheet({ site, details, tracker, highlights, onOpenPoints, ...sheetHeights }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const dockHeight = useDockHeight();
  const createTrack = useTrackFactory(site, details);
  const offersAudio = useLanguage() !== SIGN_LANGUAGE;
  const { status, position } = useStore(tracker);
  const nearbyPoints = status === 'precise' ? findNearbyPoints(details.points, position) : [];

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.2}>
          {t('nearby.title')}
        </Text>
        {nearbyPoints.length > 0 && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
            {t('nearby.count', { count: nearbyPoints.length, distance: formatDistance(NEARBY_RADIUS_METERS) })}
          </Text>
        )}
      </View>
      {offersAudio && details.points.some(hasCoordinates) && (
        <ProximityAutoplaySwitch site={site} details={details} tracker={tracker} />
      )}
    </View>
  );

  function renderRow({ item: { point, distanceMeters }, index }) {
    const track = offersAudio && createTrack(point);
    return (
      <MapPointRow
        point={point}
        distanceMeters={distanceMeters}
        highlights={highlights}
        isLast={index === nearbyPoints.length - 1}
        trailingButton={track && <PlayButton track={track} />}
        onOpenPoints={onOpenPoints}
      />
    );
  }

  return (
    <ResizableSheet {...sheetHeights} header={header}>
      <FlashList
        testID="nearby-list"
        tabIndex={0}
        data={nearbyPoints}
        keyExtractor={({ point }) => point.id}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <NearbyStatus
            site={site}
            points={details.points}
            status={status}
            position={position}
            onRetry={tracker.start}
          />
        }
        contentContainerStyle={{ paddingHorizontal: spacing.page, paddingBottom: dockHeight }}
      />
    </ResizableSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
