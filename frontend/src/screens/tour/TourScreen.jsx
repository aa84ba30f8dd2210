import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinLabels } from '../../common/joinLabels';
import { getPointHref, goBack } from '../../common/navigation';
import { useServices } from '../../common/ServicesContext';
import { HeroLayout } from '../../components/HeroLayout';
import { MessageScreen } from '../../components/MessageScreen';
import { Text } from '../../components/Text';
import { TitledHero } from '../../components/TitledHero';
import { usePlayedIds } from '../../features/history/useHistory';
import { PointRow } from '../../features/points/components/PointRow';
import { SiteContentGate } from '../../features/points/components/SiteContentGate';
import { useFileUris } from '../../features/points/useFileUris';
import { useLocalize } from '../../features/preferences/usePreference';
import { getTourPoints } from '../../features/tours/getTourPoints';
import { useTourProgress } from '../../features/tours/useTour';
import { useTourSummary } from '../../features/tours/useTourSummary';
import { layout, spacing } from '../../theme';
import { TourActions } from './TourActions';

export function TourScreen() {
  const { t } = useTranslation();
  const { slug, tourId } = useLocalSearchParams();
  return (
    <SiteContentGate slug={slug}>
      {({ site, details }) => {
        const tour = details.tours.find(({ id }) => id === tourId);
        if (tour) return <Tour site={site} details={details} tour={tour} />;
        return (
          <MessageScreen
            icon="sign-direction"
            title={t('tour.unknown')}
            action={{ label: t('common.back'), onPress: goBack }}
          />
        );
      }}
    </SiteContentGate>
  );
}

function Tour({ site, details, tour }) {
  const { t } = useTranslation();
  const { tours } = useServices();
  const localize = useLocalize();
  const insets = useSafeAreaInsets();
  const { getImageUri } = useFileUris(site.slug);
  const playedIds = usePlayedIds(site.slug);
  const siteProgress = useTourProgress(site.slug);
  const tourPoints = getTourPoints(tour, details);
  const summary = useTourSummary(tourPoints);
  const progress = siteProgress?.tourId === tour.id ? siteProgress : undefined;
  const isInProgress = progress !== undefined && !progress.isFinished;
  const description = localize(tour.descriptions);

  function handleOpen(point) {
    if (!isInProgress) tours.startTour(site.slug, tour.id);
    router.push(getPointHref(site.slug, point.code));
  }

  return (
    <HeroLayout title={localize(tour.names)} bottomInset={insets.bottom + spacing.xl}>
      <TitledHero
        uri={getImageUri(site.coverImageKey)}
        placeholder={site.coverPlaceholder}
        title={localize(tour.names)}
        subtitle={joinLabels(t('tour.title'), summary)}
      />
      <View style={layout.column}>
        <View style={styles.introduction}>
          {description && <Text variant="bodyLarge">{description}</Text>}
          <TourActions
            progress={progress}
            tourPoints={tourPoints}
            onOpen={handleOpen}
            onEnd={() => tours.leaveTour(site.slug)}
          />
        </View>
        {tourPoints.map((point, index) => (
          <PointRow
            key={point.id}
            point={point}
            details={details}
            isPlayed={playedIds.has(point.id)}
            isHighlighted={isInProgress && point.code === progress.currentCode}
            isFirst={index === 0}
            isLast={index === tourPoints.length - 1}
            onPress={handleOpen}
          />
        ))}
      </View>
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.page, paddingVertical: spacing.lg, gap: spacing.lg },
});
