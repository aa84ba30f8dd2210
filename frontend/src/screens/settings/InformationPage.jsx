import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';

/** A dark banner (children) above sections: [{ icon, title, text }]. A section without text is left out. */
export function InformationPage({ title, sections, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
        <View style={styles.banner}>{children}</View>
        {sections
          .filter((section) => section.text)
          .map((section) => (
            <Section key={section.icon} {...section} />
          ))}
      </ScrollView>
    </Screen>
  );
}

function Section({ icon, title, text }) {
  return (
    <Card style={styles.section}>
      <View style={styles.titleLine}>
        <IconTile icon={icon} />
        <Text variant="rowTitle" role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textMuted">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.sm, gap: spacing.md },
  banner: {
    padding: spacing.xl,
    gap: spacing.sm,
    borderRadius: radii.imageCard,
    backgroundColor: colors.surfaceInverse,
  },
  section: { gap: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
