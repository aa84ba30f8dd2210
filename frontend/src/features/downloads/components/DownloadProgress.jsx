import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../../common/joinLabels';
import { useFormatters } from '../../../common/useFormatters';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { useDownloadProgress } from '../useDownloadProgress';

/** The live bar of a transfer, under its byte count. heading gains the percentage; captionPrefix leads the count. */
export function DownloadProgress({ slug, name, heading, captionPrefix }) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatters();
  const { bytesDone, bytesTotal, fraction } = useDownloadProgress(slug);
  const byteCount =
    bytesTotal > 0 && t('download.progress', { done: formatBytes(bytesDone), total: formatBytes(bytesTotal) });

  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        {heading && (
          <Text variant="bodyBold" style={styles.label}>
            {`${heading} ${formatPercent(fraction)}`}
          </Text>
        )}
        <Text variant="caption" color="textMuted" style={styles.label}>
          {joinLabels(captionPrefix, byteCount)}
        </Text>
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
