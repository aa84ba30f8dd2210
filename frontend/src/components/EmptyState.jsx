import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows illustration, or else icon. action holds the props of a Button. */
export function EmptyState({ icon, illustration, title, message, action }) {
  return (
    <View style={styles.container}>
      {illustration ?? (
        <View style={styles.iconTile}>
          <Icon name={icon} size={44} color="accentText" />
        </View>
      )}
      <Text variant="heading" role="heading" style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text color="textMuted" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xl, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  iconTile: {
    width: 96,
    height: 96,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.accentContainer,
  },
  text: { width: '100%', maxWidth: 300, textAlign: 'center' },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
});
