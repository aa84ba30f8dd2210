import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../common/useAnnouncement';
import { colors, layout, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An inline message with an optional action: { label, onPress }. An error is announced. */
export function Notice({
  message,
  isError,
  icon = isError ? 'alert-circle-outline' : 'information-outline',
  action,
  style,
}) {
  useAnnouncement(isError ? message : null);
  const color = isError ? 'danger' : 'primary';
  return (
    <View style={[styles.notice, isError && styles.error, style]}>
      <View style={styles.content}>
        <Icon name={icon} size={20} color={color} />
        <Text color={color} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="bodyBold" color={color} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentContainer,
  },
  error: { backgroundColor: colors.dangerContainer },
  content: { flexGrow: 1, flexBasis: 180, paddingVertical: spacing.md, flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
  action: { minHeight: layout.touchTarget, minWidth: layout.touchTarget, flexShrink: 1, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
