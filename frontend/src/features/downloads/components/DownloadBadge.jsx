import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../common/useFormatters';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colors, radii, spacing } from '../../../theme';
import { useLanguage } from '../../preferences/usePreference';
import { getPackageSizeBytes } from '../downloadRecord';
import { useDownloadProgress } from '../useDownloadProgress';
import { useDownloadStatus } from '../useDownloadStatus';
import { useSite } from '../useSite';

const INVERSE_COLORS = { success: 'successInverse', danger: 'dangerInverse', accentText: 'accent' };

/** A site's download state as a pill for the top of its image. */
export function DownloadBadge({ slug, style }) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatters();
  const site = useSite(slug);
  const language = useLanguage();
  const { status, icon, color, title } = useDownloadStatus(slug);
  const { fraction } = useDownloadProgress(slug);

  function getLabel() {
    if (status === 'none') return site && formatBytes(getPackageSizeBytes(site, language));
    if (status === 'downloading') return formatPercent(fraction);
    return status === 'ready' ? t('download.badge_ready') : title;
  }

  return (
    <View style={[styles.badge, style]}>
      <Icon name={icon} size={16} color={(status !== 'none' && INVERSE_COLORS[color]) || 'textInverse'} />
      <Text variant="captionBold" color="textInverse" maxFontSizeMultiplier={1.5} style={styles.label}>
        {getLabel()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: 6,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
