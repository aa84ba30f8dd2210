import { getContentLanguage } from '@meandros/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../common/useFormatters';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getPackageSizeBytes } from '../../features/downloads/downloadRecord';
import { getTotalDurationSeconds } from '../../features/points/pointRules';
import { useLanguage } from '../../features/preferences/usePreference';
import { spacing } from '../../theme';

const MAX_FONT_SCALE = 1.35;

/** details is undefined while the points are not loaded. */
export function SiteStats({ site, details }) {
  const { t } = useTranslation();
  const { formatBytes, formatMinutes, formatNumber } = useFormatters();
  const language = getContentLanguage(useLanguage());
  const sizeBytes = getPackageSizeBytes(site, language);

  return (
    <View style={styles.stats}>
      <Stat
        icon="map-marker-outline"
        value={formatNumber(site.pointCount)}
        label={t('site.points_label', { count: site.pointCount })}
      />
      <Stat
        icon="headphones"
        value={details ? formatMinutes(getTotalDurationSeconds(details.points, language)) : '–'}
        label={t('site.audio_label')}
      />
      <Stat icon="download-outline" value={formatBytes(sizeBytes)} label={t(`in_language.${language}`)} />
    </View>
  );
}

function Stat({ icon, value, label }) {
  return (
    <Card accessible style={styles.stat}>
      <Icon name={icon} size={20} color="accentText" />
      <Text variant="rowTitle" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', gap: 10 },
  stat: { flex: 1, padding: spacing.md, paddingRight: spacing.xs },
  value: { marginTop: spacing.xs },
});
