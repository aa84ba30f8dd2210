import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../common/ServicesContext';
import { EmptyState } from '../../components/EmptyState';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useCatalogue } from '../../features/catalogue/useCatalogue';
import { useSites } from '../../features/downloads/useSites';
import { useDockHeight } from '../../features/player/useDockHeight';
import { LanguageButton } from '../../features/preferences/components/LanguageButton';
import { spacing } from '../../theme';
import { SITE_CARD_HEIGHT } from './SiteCard';
import { SiteList } from './SiteList';

const SKELETON_HEIGHTS = [50, 40, SITE_CARD_HEIGHT, SITE_CARD_HEIGHT, SITE_CARD_HEIGHT];

export function SiteListScreen() {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const sites = useSites();
  const dockHeight = useDockHeight();
  const hasCache = useCatalogue((state) => state.hasCache);
  const hasRefreshFailed = useCatalogue((state) => state.refreshStatus === 'failed');
  const title = <PageTitle title={t('site_list.title')} trailingButton={<LanguageButton />} />;

  if (hasCache || sites.length > 0) return <SiteList sites={sites} title={title} />;

  return (
    <Screen>
      {title}
      {hasRefreshFailed ? (
        <ScrollView contentContainerStyle={[styles.message, { paddingBottom: dockHeight }]}>
          <EmptyState
            icon="cloud-off-outline"
            title={t('site_list.connect_once')}
            message={t('site_list.connect_once_message')}
            action={{ label: t('common.retry'), onPress: () => catalogue.refresh() }}
          />
        </ScrollView>
      ) : (
        <Skeleton heights={SKELETON_HEIGHTS} style={styles.skeleton} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 1 }, skeleton: { paddingHorizontal: spacing.page } });
