import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';

export function ProgressBar({ fraction, label, style }) {
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accentText },
});
