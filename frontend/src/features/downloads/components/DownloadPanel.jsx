import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../../common/joinLabels';
import { useFormatters } from '../../../common/useFormatters';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { layout, spacing } from '../../../theme';
import { LANGUAGE_NAMES } from '../../preferences/languageNames';
import { useLocalize } from '../../preferences/usePreference';
import { hasProgressBar } from '../downloadRecord';
import { useDownloads } from '../useDownloads';
import { useDownloadStatus } from '../useDownloadStatus';
import { usePendingBytes } from '../usePendingBytes';
import { useSite } from '../useSite';
import { DownloadProgress } from './DownloadProgress';
import { RemoveDownloadButton } from './RemoveDownloadButton';

/** A site's download state and its next action. onDelete receives the slug after the visitor confirms. */
export function DownloadPanel({ slug, onDelete }) {
  const name = useLocalize()(useSite(slug).names);
  const { record, status, icon, color, title, hint, action } = useDownloadStatus(slug);
  const showsProgress = hasProgressBar(record);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!showsProgress && <Icon name={icon} color={color} />}
        <View style={styles.summary}>
          {showsProgress ? (
            <DownloadProgress slug={slug} name={name} heading={title} />
          ) : (
            <Text variant="bodyBold" color={record.state === 'failed' ? 'danger' : 'text'}>
              {title}
            </Text>
          )}
          <Text variant="caption" color="textMuted" style={showsProgress && styles.progressHint}>
            {hint ?? <InstalledSummary slug={slug} />}
          </Text>
        </View>
        {status !== 'none' && <RemoveDownloadButton record={record} name={name} variant="tonal" onDelete={onDelete} />}
      </View>
      {action && <ActionButton slug={slug} action={action} isSecondary={status === 'waiting_for_wifi'} />}
    </Card>
  );
}

function InstalledSummary({ slug }) {
  const { formatBytes } = useFormatters();
  const installed = useDownloads((state) => state.installed[slug]);
  if (!installed) return null;
  const languageNames = installed.languages.map((language) => LANGUAGE_NAMES[language]);
  return joinLabels(formatBytes(installed.sizeBytes), languageNames.join(', '));
}

function ActionButton({ slug, action, isSecondary }) {
  const { formatBytes } = useFormatters();
  const pendingBytes = usePendingBytes(slug);
  return (
    <Button
      isCompact
      variant={isSecondary ? 'outline' : 'primary'}
      label={joinLabels(action.label, pendingBytes > 0 && formatBytes(pendingBytes))}
      onPress={action.onPress}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.md },
  row: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, gap: 2 },
  progressHint: { marginTop: spacing.xs },
});
