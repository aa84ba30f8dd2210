import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme';

export function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface, ...shadows.card },
});
