import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../common/joinLabels';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Text } from '../../components/Text';
import { useDownloadRecord } from '../../features/downloads/useDownloadRecord';
import { SiteThumbnail } from '../../features/points/components/SiteThumbnail';
import { useLocalize } from '../../features/preferences/usePreference';
import { spacing } from '../../theme';
import { useRootStack } from './useRootStack';

/** Opens point as soon as it mounts, or asks first when openSlug is another site. */
export function PointOpener({ site, point, openSlug, onCancel }) {
  const { t } = useTranslation();
  const { openPoint } = useRootStack();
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
        <SiteThumbnail site={site} size={60} />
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
  labels: { flex: 1 },
});
