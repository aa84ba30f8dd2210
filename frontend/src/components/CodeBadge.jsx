import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Text } from './Text';

export function CodeBadge({ code, size = 36, isHighlighted }) {
  return (
    <View style={[styles.badge, { minWidth: size, minHeight: size }, isHighlighted && styles.highlighted]}>
      <Text
        variant={size > 40 ? 'button' : 'bodyBold'}
        color={isHighlighted ? 'text' : 'primary'}
        maxFontSizeMultiplier={1.3}
      >
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentContainer,
  },
  highlighted: { backgroundColor: colors.accent },
});
