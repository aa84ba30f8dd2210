import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../theme';
import { BackButton } from './BackButton';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.3;

/** Back, a centred title and an optional trailing button. */
export function ScreenHeader({ title, subtitle, onBack, trailingButton }) {
  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <View style={styles.titles}>
        {title && (
          <Text variant="rowTitle" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
            {title}
          </Text>
        )}
        {subtitle && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailingButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
  text: { textAlign: 'center' },
  trailing: { width: layout.touchTarget },
});
