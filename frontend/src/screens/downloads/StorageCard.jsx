import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { joinLabels } from '../../common/joinLabels';
import { useServices } from '../../common/ServicesContext';
import { useFormatters } from '../../common/useFormatters';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { isUpdatable } from '../../features/downloads/downloadRecord';
import { selectProgress } from '../../features/downloads/useDownloadProgress';
import { useDownloads } from '../../features/downloads/useDownloads';
import { colors, radii, spacing } from '../../theme';
import { useFreeSpaceBytes } from './useFreeSpaceBytes';

const selectUsedBytes = (state, slug) =>
  (state.installed[slug]?.sizeBytes ?? 0) + selectProgress(state, slug).bytesDone;

export function StorageCard({ slugs }) {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { formatBytes } = useFormatters();
  const freeSpaceBytes = useFreeSpaceBytes();
  const hasUpdates = useDownloads((state) => Object.values(state.records).some(isUpdatable));
  const sizes = useDownloads(useShallow((state) => slugs.map((slug) => selectUsedBytes(state, slug))));
  const totalBytes = sizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0);

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <View accessible style={styles.figures}>
          <Text variant="title" color="textInverse">
            {formatBytes(totalBytes)}
          </Text>
          <Text variant="caption" color="textInverseMuted">
            {joinLabels(
              t('downloads.used_by', { count: slugs.length }),
              freeSpaceBytes !== null && t('downloads.free_space', { size: formatBytes(freeSpaceBytes) }),
            )}
          </Text>
        </View>
        {hasUpdates && (
          <Button
            isCompact
            variant="accent"
            label={t('downloads.update_all')}
            onPress={() => downloads.updateAll()}
            style={styles.button}
          />
        )}
      </View>
      <View aria-hidden style={[styles.chart, totalBytes === 0 && styles.emptyChart]}>
        {slugs.map((slug, index) => {
          const backgroundColor = colors.chartSeries[index % colors.chartSeries.length];
          const flexGrow = sizes[index] / totalBytes;
          return sizes[index] > 0 && <View key={slug} style={[styles.bar, { flexGrow, backgroundColor }]} />;
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.xs,
    padding: 18,
    gap: spacing.lg,
    borderRadius: radii.imageCard,
    backgroundColor: colors.surfaceInverse,
  },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  figures: { flexGrow: 1, flexBasis: 150 },
  button: { maxWidth: '100%' },
  chart: { height: 8, flexDirection: 'row', gap: 3, overflow: 'hidden', borderRadius: radii.full },
  emptyChart: { backgroundColor: colors.trackInverse },
  bar: { borderRadius: radii.full },
});
