import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinLabels } from '../../common/joinLabels';
import { getSiteHref } from '../../common/navigation';
import { useFormatters } from '../../common/useFormatters';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DownloadProgress } from '../../features/downloads/components/DownloadProgress';
import { RemoveDownloadButton } from '../../features/downloads/components/RemoveDownloadButton';
import { hasProgressBar } from '../../features/downloads/downloadRecord';
import { useDownloadStatus } from '../../features/downloads/useDownloadStatus';
import { SiteThumbnail } from '../../features/points/components/SiteThumbnail';
import { useLocalize } from '../../features/preferences/usePreference';
import { spacing } from '../../theme';
import { RowAction } from './RowAction';

const THUMBNAIL_SIZE = 72;
// In a narrower window, or with larger text, a long word of the name does not fit beside the thumbnail.
const MIN_THUMBNAIL_WINDOW_WIDTH = 350;

export function DownloadRow({ site, onDelete }) {
  const { slug } = site;
  const name = useLocalize()(site.names);
  const { record, status, icon, color, title, hint, action } = useDownloadStatus(slug);
  const { formatBytes } = useFormatters();
  const size = formatBytes(record.isInstalled ? record.installedBytes : record.bytesTotal);
  const { width, fontScale } = useWindowDimensions();
  const hasThumbnail = width / Math.max(1, fontScale) >= MIN_THUMBNAIL_WINDOW_WIDTH;
  const showsTitle = status !== 'downloading' || record.bytesTotal === 0;
  const explanation = status === 'insufficient_space' && hint;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          role="link"
          aria-label={joinLabels(name, title, size, explanation)}
          onPress={() => router.push(getSiteHref(slug))}
          style={[styles.link, !hasThumbnail && styles.textOnly]}
        >
          {hasThumbnail && <SiteThumbnail site={site} size={THUMBNAIL_SIZE} />}
          <View style={styles.summary}>
            <Text variant="rowTitle">{name}</Text>
            {hasProgressBar(record) ? (
              <DownloadProgress slug={slug} name={name} captionPrefix={showsTitle && title} />
            ) : (
              <View style={styles.status}>
                <Icon name={icon} size={16} color={color} />
                <Text variant="caption" color="textMuted" style={styles.statusText}>
                  <Text variant="caption" color={color}>
                    {title}
                  </Text>
                  {` · ${size}`}
                </Text>
              </View>
            )}
            {explanation && (
              <Text variant="caption" color="textMuted">
                {explanation}
              </Text>
            )}
          </View>
        </Touchable>
        <RemoveDownloadButton record={record} name={name} variant="plain" onDelete={onDelete} />
      </View>
      {action && <RowAction slug={slug} name={name} action={action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { paddingRight: spacing.sm, flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    padding: spacing.md,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  textOnly: { paddingLeft: spacing.lg },
  summary: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', gap: spacing.xs },
  statusText: { flexShrink: 1 },
});
