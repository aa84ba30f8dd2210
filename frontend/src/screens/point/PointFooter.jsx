import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getPointHref, getPostcardEditorHref, getTourHref } from '../../common/navigation';
import { useServices } from '../../common/ServicesContext';
import { Button } from '../../components/Button';
import { getAdjacentPoints } from '../../features/points/pointRules';
import { colors, layout, spacing } from '../../theme';

const MAX_FONT_SCALE = 1.15;
const MIN_WIDTH_FOR_ICON = 380;

/** Previous and Next follow the tour's order in a tour, and otherwise the codes. */
export function PointFooter({ point, details, activeTour }) {
  const { t } = useTranslation();
  const { player, tours } = useServices();
  const insets = useSafeAreaInsets();
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON;
  const { previousPoint, nextPoint } = getAdjacentPoints(activeTour?.tourPoints ?? details.points, point);
  const stepProps = { isCompact: true, variant: 'outline', maxFontScale: MAX_FONT_SCALE, style: styles.step };

  function handleStep({ siteId, code }) {
    player.pause();
    router.replace(getPointHref(siteId, code));
  }

  function handleFinish() {
    tours.finishTour(point.siteId);
    router.dismissTo(getTourHref(point.siteId, activeTour.tour.id));
  }

  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.buttons}>
        {previousPoint && (
          <Button
            {...stepProps}
            icon="chevron-left"
            label={String(previousPoint.code)}
            aria-label={t('point.previous', { code: previousPoint.code })}
            onPress={() => handleStep(previousPoint)}
          />
        )}
        <Button
          isCompact
          icon={hasRoomForIcon ? 'postage-stamp' : undefined}
          label={t('point.make_postcard')}
          maxFontScale={MAX_FONT_SCALE}
          onPress={() => router.push(getPostcardEditorHref(point.siteId, point.code))}
          style={styles.postcard}
        />
        {nextPoint && (
          <Button
            {...stepProps}
            trailingIcon="chevron-right"
            label={String(nextPoint.code)}
            aria-label={t('point.next', { code: nextPoint.code })}
            onPress={() => handleStep(nextPoint)}
          />
        )}
        {activeTour && !nextPoint && (
          <Button {...stepProps} variant="accent" label={t('tour.finish')} onPress={handleFinish} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  buttons: { ...layout.column, paddingHorizontal: spacing.page, flexDirection: 'row', gap: spacing.sm },
  step: { minWidth: 64, paddingHorizontal: spacing.md, gap: 0 },
  postcard: { flex: 1, paddingHorizontal: spacing.sm },
});
