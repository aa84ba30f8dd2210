import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../common/useFormatters';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { useDownloadProgress } from '../useDownloadProgress';

/** The live bar of a transfer, under its title, percentage and byte count. Only this part re-renders on progress. */
export function DownloadProgress({ slug, name, title, isCompact }) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatters();
  const { bytesDone, bytesTotal, fraction } = useDownloadProgress(slug);

  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text
          variant={isCompact ? 'caption' : 'bodyBold'}
          color={isCompact ? 'textMuted' : 'text'}
          style={styles.label}
        >
          {isCompact ? title : `${title} ${formatPercent(fraction)}`}
        </Text>
        {bytesTotal > 0 && (
          <Text variant="caption" color="textMuted" style={styles.label}>
            {t('download.progress', { done: formatBytes(bytesDone), total: formatBytes(bytesTotal) })}
          </Text>
        )}
      </View>
      <ProgressBar fraction={fraction} label={t('download.progress_label', { name })} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
