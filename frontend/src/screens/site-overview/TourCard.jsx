import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTourHref } from '../../common/navigation';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PointThumbnail } from '../../features/points/components/PointThumbnail';
import { useLocalize } from '../../features/preferences/usePreference';
import { getTourPoints } from '../../features/tours/getTourPoints';
import { useTourProgress } from '../../features/tours/useTour';
import { useTourSummary } from '../../features/tours/useTourSummary';
import { spacing } from '../../theme';

export function TourCard({ slug, tour, details }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const progress = useTourProgress(slug);
  const tourPoints = getTourPoints(tour, details);
  const summary = useTourSummary(tourPoints);

  return (
    <Touchable onPress={() => router.push(getTourHref(slug, tour.id))}>
      <Card style={styles.card}>
        <PointThumbnail point={tourPoints[0]} details={details} size={64} />
        <View style={styles.labels}>
          <Text variant="rowTitle">{localize(tour.names)}</Text>
          <Text variant="caption" color="textMuted">
            {summary}
          </Text>
          {progress?.tourId === tour.id && (
            <Text variant="captionBold" color={progress.isFinished ? 'success' : 'accentText'}>
              {progress.isFinished ? t('tour.finished') : t('tour.in_progress')}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
