import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../common/joinLabels';
import { HeroLayout } from '../../components/HeroLayout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TitledHero } from '../../components/TitledHero';
import { getRegionLabel } from '../../features/catalogue/getVocabularyLabel';
import { DownloadPanel } from '../../features/downloads/components/DownloadPanel';
import { useDeleteSite } from '../../features/player/useDeleteSite';
import { useDockHeight } from '../../features/player/useDockHeight';
import { useSiteSlug } from '../../features/points/SiteSlugContext';
import { useFileUris } from '../../features/points/useFileUris';
import { useSiteContent } from '../../features/points/useSiteContent';
import { LanguageButton } from '../../features/preferences/components/LanguageButton';
import { useLocalize } from '../../features/preferences/usePreference';
import { layout, spacing } from '../../theme';
import { SiteStats } from './SiteStats';
import { TourCard } from './TourCard';

export function SiteOverviewScreen() {
  const { t } = useTranslation();
  const localize = useLocalize();
  const slug = useSiteSlug();
  const { site, status, details, retry } = useSiteContent(slug);
  const { getImageUri } = useFileUris(slug);
  const deleteSite = useDeleteSite();
  const dockHeight = useDockHeight();
  const description = localize(site.descriptions);
  const openingNotes = localize(site.openingNotes);

  return (
    <HeroLayout
      title={localize(site.names)}
      toolbarButtons={<LanguageButton variant="scrim" />}
      bottomInset={dockHeight}
    >
      <TitledHero
        uri={getImageUri(site.coverImageKey)}
        placeholder={site.coverPlaceholder}
        title={localize(site.names)}
        subtitle={joinLabels(t(`site.type_${site.type}`), getRegionLabel(site.region, t))}
      />
      <View style={styles.content}>
        <SiteStats site={site} details={details} />
        <DownloadPanel slug={slug} onDelete={() => deleteSite(slug)} />
        {status === 'unavailable' && (
          <Notice
            icon="cloud-off-outline"
            message={t('site.points_unavailable')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
        {description && (
          <Text variant="bodyLarge" style={styles.section}>
            {description}
          </Text>
        )}
        {openingNotes && (
          <Section title={t('site.before_you_go')}>
            <Text variant="bodyLarge">{openingNotes}</Text>
          </Section>
        )}
        {details?.tours.length > 0 && (
          <Section title={t('site.tours')}>
            {details.tours.map((tour) => (
              <TourCard key={tour.id} slug={slug} tour={tour} details={details} />
            ))}
          </Section>
        )}
      </View>
    </HeroLayout>
  );
}

function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.column, paddingHorizontal: spacing.page, paddingTop: spacing.lg, gap: spacing.md },
  section: { marginTop: spacing.xs, gap: spacing.sm },
});
