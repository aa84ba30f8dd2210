import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MessageScreen } from '../../../components/MessageScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton } from '../../../components/Skeleton';
import { spacing } from '../../../theme';
import { useCatalogue } from '../../catalogue/useCatalogue';
import { useLocalize } from '../../preferences/usePreference';
import { useSiteContent } from '../useSiteContent';

const DEFAULT_SKELETON_HEIGHTS = [50, 76, 76, 76, 76];

/** Shows the loading and error states of a site's content, and then children({ site, details }). */
export function SiteContentGate({ slug, skeletonHeights = DEFAULT_SKELETON_HEIGHTS, bottomInset, children }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { site, status, details, retry } = useSiteContent(slug);
  const isCatalogueLoading = useCatalogue((state) => state.refreshStatus === 'loading');

  if (!site && !isCatalogueLoading) {
    return (
      <MessageScreen
        icon="map-marker-question-outline"
        title={t('site.unknown')}
        message={t('site.unknown_message')}
        action={{ label: t('common.explore_sites'), onPress: () => router.dismissTo('/') }}
      />
    );
  }
  if (site && status === 'unavailable') {
    return (
      <MessageScreen
        headerTitle={localize(site.names)}
        bottomInset={bottomInset}
        icon="cloud-off-outline"
        title={t('site.points_unavailable')}
        message={t('site.points_unavailable_message')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (!site || status === 'loading') {
    return (
      <Screen>
        <ScreenHeader title={site && localize(site.names)} />
        <Skeleton heights={skeletonHeights} style={styles.skeleton} />
      </Screen>
    );
  }
  return children({ site, details });
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.page } });
