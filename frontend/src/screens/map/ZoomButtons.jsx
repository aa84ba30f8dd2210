import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ZOOM_FACTOR } from '../../features/map/viewport';
import { colors, radii, shadows } from '../../theme';

/** viewRef holds the map or plan, which has zoomBy(factor). */
export function ZoomButtons({ viewRef, style }) {
  const { t } = useTranslation();
  const zoomBy = (factor) => viewRef.current?.zoomBy(factor);
  return (
    <View style={[styles.group, style]}>
      <IconButton
        variant="plain"
        color="text"
        icon="minus"
        label={t('map.zoom_out')}
        onPress={() => zoomBy(1 / ZOOM_FACTOR)}
      />
      <View style={styles.divider} />
      <IconButton
        variant="plain"
        color="text"
        icon="plus"
        label={t('map.zoom_in')}
        onPress={() => zoomBy(ZOOM_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  divider: { width: 1, height: 20, backgroundColor: colors.border },
});
