import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { MARKER_SIZE } from '../../features/map/clusters';
import { colors, radii, shadows } from '../../theme';

const LABEL_COLORS = { unplayed: 'textInverse', played: 'textMuted', highlighted: 'text' };

function getVariant({ isRequested, isCurrent, isPlayed }) {
  if (isRequested || isCurrent) return 'highlighted';
  return isPlayed ? 'played' : 'unplayed';
}

/** A circle with a point's code, or a square with a count, so that a count is not read as a code. */
export function MarkerSymbol({ points, appearance }) {
  const variant = getVariant(appearance);
  const isCluster = points.length > 1;
  const text = isCluster ? `×${points.length}` : String(points[0].code);
  const longTextVariant = text.length > 3 ? 'tabLabel' : 'captionBold';

  return (
    <View style={styles.frame}>
      {isCluster && <View style={[styles.symbol, styles.cluster, styles.clusterBack]} />}
      <View
        style={[
          styles.symbol,
          styles[variant],
          appearance.isRequested && styles.requested,
          appearance.isNextInTour && styles.nextInTour,
          isCluster && styles.cluster,
        ]}
      >
        <Text
          variant={text.length > 2 ? longTextVariant : 'bodyBold'}
          color={LABEL_COLORS[variant]}
          allowFontScaling={false}
        >
          {text}
        </Text>
      </View>
      {appearance.isNextInTour && (
        <View style={styles.flag}>
          <Icon name="flag-variant" size={12} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  symbol: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    ...shadows.marker,
  },
  unplayed: { backgroundColor: colors.primary },
  played: { borderColor: colors.borderStrong, backgroundColor: colors.surface },
  highlighted: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 3, backgroundColor: colors.accent },
  requested: { borderColor: colors.primary },
  nextInTour: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 4, borderColor: colors.accent },
  cluster: { width: 36, height: 34, borderRadius: 11 },
  clusterBack: { position: 'absolute', top: 0, right: 0, backgroundColor: colors.switchTrack },
  flag: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
