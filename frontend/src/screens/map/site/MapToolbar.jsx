import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { joinLabels } from '../../../common/joinLabels';
import { BackButton } from '../../../components/BackButton';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../features/catalogue/useIsOnline';
import { isInsideBounds } from '../../../features/map/bounds';
import { colors, layout, radii, shadows, spacing } from '../../../theme';

export function MapToolbar({ site, source, tracker, hasLocateButton, onLocate }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const canLocate = useStore(
    tracker,
    ({ position }) => position !== null && (source.isLive || isInsideBounds(position, site.bounds)),
  );

  return (
    <View style={[styles.toolbar, { top: insets.top, left: insets.left, right: insets.right }]}>
      <BackButton />
      <SourceChip source={source} />
      <View style={styles.trailing}>
        {hasLocateButton && (
          <IconButton
            icon={canLocate ? 'crosshairs-gps' : 'crosshairs'}
            color="userLocation"
            label={t('map.locate')}
            disabled={!canLocate}
            onPress={() => onLocate(tracker.getState().position)}
          />
        )}
      </View>
    </View>
  );
}

/** Names the map that shows, and switches to the other one when both are available. */
function SourceChip({ source: { isLive, toggle } }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const overlayName = isOnline ? t('map.overlay') : t('map.offline');
  const name = isLive ? t('map.live') : overlayName;
  const content = (
    <>
      <Icon name={isOnline ? 'map-outline' : 'cloud-off-outline'} size={18} />
      <Text variant="bodyBold" maxFontSizeMultiplier={1.2} style={styles.chipLabel}>
        {name}
      </Text>
    </>
  );

  if (!toggle) return <View style={styles.chip}>{content}</View>;
  return (
    <Touchable
      aria-label={joinLabels(name, t('map.switch_source'))}
      hitSlop={spacing.xs}
      onPress={toggle}
      style={styles.chip}
    >
      {content}
      <Icon name="swap-horizontal" size={18} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  trailing: { width: layout.touchTarget },
  chip: {
    minHeight: 40,
    paddingHorizontal: 14,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  chipLabel: { flexShrink: 1 },
});
