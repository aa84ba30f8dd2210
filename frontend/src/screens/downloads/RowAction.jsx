import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinLabels } from '../../common/joinLabels';
import { useFormatters } from '../../common/useFormatters';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePendingBytes } from '../../features/downloads/usePendingBytes';
import { colors, layout, spacing } from '../../theme';

export function RowAction({ slug, name, action }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const pendingBytes = usePendingBytes(slug);
  const pendingSize = pendingBytes > 0 && t('download.pending_size', { size: formatBytes(pendingBytes) });
  return (
    <Touchable aria-label={joinLabels(action.label, name, pendingSize)} onPress={action.onPress} style={styles.action}>
      <Text variant="bodyBold" color="primary" style={styles.label}>
        {action.label}
      </Text>
      {pendingSize && (
        <Text variant="caption" color="textMuted">
          {pendingSize}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: layout.touchTarget,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { flexShrink: 1, textDecorationLine: 'underline' },
});
