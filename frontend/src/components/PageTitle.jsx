import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../theme';
import { Text } from './Text';

/** The large title of a main tab. It brings its own page margins. */
export function PageTitle({ title, subtitle, trailingButton }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle && <Text color="textMuted">{subtitle}</Text>}
      </View>
      {trailingButton}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flex: 1, minHeight: layout.touchTarget, justifyContent: 'center' },
});
