import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  onClose = onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      {children}
      <View style={styles.actions}>
        <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} style={styles.action} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
