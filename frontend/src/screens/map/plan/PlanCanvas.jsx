import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { useIsOnline } from '../../../features/catalogue/useIsOnline';
import { hasPlanPosition } from '../../../features/points/pointRules';
import { useSiteFileText } from '../../../features/points/useSiteFileText';
import { colors, spacing } from '../../../theme';
import { VectorLayer } from '../canvas/VectorLayer';
import { ZoomCanvas } from '../canvas/ZoomCanvas';
import { parsePlan } from './parsePlan';

const SKELETON_HEIGHTS = [320];

/** The plan of one floor with its markers, and footer under it once it shows. */
export function PlanCanvas({ ref, floor, points, highlights, footer, onOpenPoints }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { text, hasFailed, retry } = useSiteFileText(floor.siteId, floor.planKey);
  const plan = useMemo(() => (text === undefined ? undefined : parsePlan(text)), [text]);
  const placements = useMemo(
    () =>
      points
        .filter((point) => hasPlanPosition(point) && point.floorId === floor.id)
        .map((point) => ({ point, x: point.x, y: point.y })),
    [points, floor.id],
  );

  if (hasFailed || plan === null) {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <EmptyState
          icon={isOnline ? 'floor-plan' : 'cloud-off-outline'}
          title={isOnline ? t('plan.error') : t('plan.offline')}
          message={t('plan.alternatives')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </ScrollView>
    );
  }
  if (!plan) {
    return (
      <View style={styles.canvas}>
        <Skeleton heights={SKELETON_HEIGHTS} style={styles.skeleton} />
      </View>
    );
  }

  const [, , width, height] = plan.viewBox;
  return (
    <>
      <ZoomCanvas
        ref={ref}
        aspectRatio={width / height}
        placements={placements}
        focus={placements.find(({ point }) => point === highlights.requestedPoint)}
        highlights={highlights}
        onOpenPoints={onOpenPoints}
        style={styles.canvas}
      >
        {(view) => (
          <VectorLayer {...view} viewBox={plan.viewBox} backgroundColor={colors.background}>
            {plan.elements}
          </VectorLayer>
        )}
      </ZoomCanvas>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1 },
  canvas: { flex: 1, overflow: 'hidden' },
  skeleton: { padding: spacing.page },
});
