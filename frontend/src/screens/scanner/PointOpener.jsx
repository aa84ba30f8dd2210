import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../common/joinLabels';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ContentImage } from '../../components/ContentImage';
import { Text } from '../../components/Text';
import { useDownloadRecord } from '../../features/downloads/useDownloadRecord';
import { useFileUris } from '../../features/points/useFileUris';
import { useLocalize } from '../../features/preferences/usePreference';
import { radii, spacing } from '../../theme';
import { useRootStack } from './useRootStack';

/** Opens point as soon as it mounts, or asks first when openSlug is another site. */
export function PointOpener({ site, point, openSlug, onCancel }) {
  const { t } = useTranslation();
  const { openPoint } = useRootStack();
  const { getImageUri } = useFileUris(site.slug);
  const { isInstalled } = useDownloadRecord(site.slug);
  const name = useLocalize()(site.names);
  const isOtherSite = openSlug !== undefined && openSlug !== site.slug;

  const openWithoutPrompt = useEffectEvent(() => openPoint(point));
  useEffect(() => {
    if (!isOtherSite) openWithoutPrompt();
  }, [isOtherSite]);

  if (!isOtherSite) return null;
  return (
    <ConfirmationSheet
      title={t('scanner.switch_title', { name })}
      message={t('scanner.switch_message')}
      confirmLabel={t('scanner.switch')}
      cancelLabel={t('scanner.stay')}
      onConfirm={() => openPoint(point)}
      onCancel={onCancel}
    >
      <View style={styles.site}>
        <ContentImage
          uri={getImageUri(site.coverThumbnailKey)}
          placeholder={site.coverPlaceholder}
          style={styles.image}
        />
        <View style={styles.labels}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption" color="textMuted">
            {joinLabels(
              t('point.number', { code: point.code }),
              isInstalled ? t('common.available_offline') : t('common.not_downloaded'),
            )}
          </Text>
        </View>
      </View>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  site: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 60, height: 60, borderRadius: radii.thumbnail },
  labels: { flex: 1 },
});
