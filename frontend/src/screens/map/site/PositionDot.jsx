import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../../../theme';

export const DOT_SIZE = 18;

export function PositionDot() {
  const { t } = useTranslation();
  return <View accessible role="img" aria-label={t('map.position')} style={styles.dot} />;
}

const styles = StyleSheet.create({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.userLocation,
    ...shadows.marker,
  },
});
