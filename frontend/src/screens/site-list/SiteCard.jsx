import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../common/joinLabels';
import { getSiteHref } from '../../common/navigation';
import { ContentImage } from '../../components/ContentImage';
import { Scrim } from '../../components/Scrim';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getRegionLabel } from '../../features/catalogue/getVocabularyLabel';
import { DownloadBadge } from '../../features/downloads/components/DownloadBadge';
import { useFileUris } from '../../features/points/useFileUris';
import { useLocalize } from '../../features/preferences/usePreference';
import { radii, spacing } from '../../theme';

export const SITE_CARD_HEIGHT = 206;

export const SiteCard = memo(function SiteCard({ site, style }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { getImageUri } = useFileUris(site.slug);

  // The name comes before the badge, so that a screen reader reads it first.
  return (
    <Touchable onPress={() => router.push(getSiteHref(site.slug))} style={[styles.card, style]}>
      <ContentImage
        uri={getImageUri(site.coverImageKey)}
        placeholder={site.coverPlaceholder}
        style={StyleSheet.absoluteFill}
      />
      <Scrim>
        <Text variant="heading" color="textInverse">
          {localize(site.names)}
        </Text>
        <Text variant="captionBold" maxFontSizeMultiplier={1.5} color="textInverse">
          {joinLabels(
            t(`site_types.${site.type}`),
            getRegionLabel(site.region, t),
            t('common.points', { count: site.pointCount }),
          )}
        </Text>
      </Scrim>
      <View style={styles.badge}>
        <DownloadBadge slug={site.slug} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    minHeight: SITE_CARD_HEIGHT,
    marginBottom: 14,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.imageCard,
  },
  badge: { paddingTop: spacing.md, paddingHorizontal: spacing.md, alignItems: 'flex-end' },
});
