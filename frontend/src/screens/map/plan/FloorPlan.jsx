import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinLabels } from '../../../common/joinLabels';
import { getSiteHref } from '../../../common/navigation';
import { useIsLandscape } from '../../../common/useIsLandscape';
import { ChipGroup } from '../../../components/ChipGroup';
import { Icon } from '../../../components/Icon';
import { MessageScreen } from '../../../components/MessageScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useDockHeight } from '../../../features/player/useDockHeight';
import { useLocalize } from '../../../features/preferences/usePreference';
import { layout, spacing } from '../../../theme';
import { ZoomButtons } from '../ZoomButtons';
import { PlanCanvas } from './PlanCanvas';
import { useSelectedFloor } from './useSelectedFloor';

export function FloorPlan({ site, details, highlights, onOpenPoints }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const dockHeight = useDockHeight();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const canvasRef = useRef(null);
  const { floors, points } = details;
  const [floor, selectFloorId] = useSelectedFloor(floors, highlights);

  if (!floor) {
    return (
      <MessageScreen
        headerTitle={localize(site.names)}
        bottomInset={dockHeight}
        icon="floor-plan"
        title={t('plan.missing')}
        message={t('plan.alternatives')}
        action={{ label: t('point.open_keypad'), onPress: () => router.navigate(getSiteHref(site.slug, 'keypad')) }}
      />
    );
  }

  const footer = (
    <View style={styles.footer}>
      <Icon name="gesture-spread" size={20} color="textMuted" />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2} style={styles.fill}>
        {t('plan.hint')}
      </Text>
      <ZoomButtons viewRef={canvasRef} />
    </View>
  );
  const padding = { paddingBottom: dockHeight, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <Screen isFullWidth>
      <View style={[styles.fill, isLandscape && styles.row, padding]}>
        <View style={isLandscape ? styles.sidePanel : layout.column}>
          <ScreenHeader
            title={localize(site.names)}
            subtitle={joinLabels(
              t('common.points', { count: points.length }),
              t('plan.floors', { count: floors.length }),
            )}
          />
          <ChipGroup
            isCentered
            label={t('plan.floor')}
            options={floors.map(({ id, label }) => ({ value: id, label: localize(label) }))}
            value={floor.id}
            onChange={selectFloorId}
          />
          {isLandscape && footer}
        </View>
        <PlanCanvas
          key={floor.id}
          ref={canvasRef}
          floor={floor}
          points={points}
          highlights={highlights}
          footer={!isLandscape && footer}
          onOpenPoints={onOpenPoints}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: { width: layout.sidePanelWidth },
  footer: {
    ...layout.column,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.page,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
