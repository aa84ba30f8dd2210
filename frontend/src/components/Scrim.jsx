import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';

/** Holds text at the bottom of an image. The gradient grows with the text, so every line is on a dark ground. */
export function Scrim({ style, children }) {
  return (
    <LinearGradient
      colors={[colors.surfaceInverseTransparent, colors.scrimLight, colors.scrimStrong]}
      locations={[0, 0.34, 1]}
      style={[styles.scrim, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scrim: { paddingTop: 32, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: 2 },
});
