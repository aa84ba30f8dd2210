import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../common/ServicesContext';
import { EmptyState } from '../../components/EmptyState';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { useDeleteSite } from '../../features/player/useDeleteSite';
import { useDockHeight } from '../../features/player/useDockHeight';
import { spacing } from '../../theme';
import { DownloadRow } from './DownloadRow';
import { StorageCard } from './StorageCard';
import { useDownloadedSites } from './useDownloadedSites';

export function DownloadsScreen() {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const sites = useDownloadedSites();
  const deleteSite = useDeleteSite();
  const dockHeight = useDockHeight();

  useFocusEffect(
    useCallback(() => {
      catalogue.refresh();
    }, [catalogue]),
  );

  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: dockHeight }]}>
        <PageTitle title={t('downloads.title')} />
        {sites.length === 0 ? (
          <EmptyState
            icon="tray-arrow-down"
            title={t('downloads.empty')}
            message={t('downloads.empty_message')}
            action={{ label: t('common.explore_sites'), onPress: () => router.navigate('/') }}
          />
        ) : (
          <View style={styles.list}>
            <StorageCard slugs={sites.map((site) => site.slug)} />
            {sites.map((site) => (
              <DownloadRow key={site.slug} site={site} onDelete={deleteSite} />
            ))}
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  list: { paddingHorizontal: spacing.page, gap: spacing.md },
});
