import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSiteHref } from '../../common/navigation';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SiteThumbnail } from '../../features/points/components/SiteThumbnail';
import { useLocalize } from '../../features/preferences/usePreference';
import { colors, radii, shadows, spacing } from '../../theme';

export function ContinueCard({ site, style }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  return (
    <Touchable onPress={() => router.push(getSiteHref(site.slug))} style={[styles.card, style]}>
      <SiteThumbnail site={site} size={52} />
      <View style={styles.labels}>
        <Text variant="captionBold" color="accentText">
          {t('site_list.continue')}
        </Text>
        <Text variant="rowTitle">{localize(site.names)}</Text>
      </View>
      <Icon name="arrow-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 10,
    paddingRight: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  labels: { flex: 1 },
});
