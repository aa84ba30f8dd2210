import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../common/ServicesContext';
import { useSearch } from '../../common/useSearch';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { getRegionLabel } from '../../features/catalogue/getVocabularyLabel';
import { useDockHeight } from '../../features/player/useDockHeight';
import { layout, spacing } from '../../theme';
import { SiteCard } from './SiteCard';
import { SiteListHeader } from './SiteListHeader';

export function SiteList({ sites, title }) {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const dockHeight = useDockHeight();
  const columnCount = useWindowDimensions().width >= layout.maxContentWidth ? 2 : 1;
  const [query, setQuery] = useState('');
  const [type, setType] = useState('all');
  const [isRefreshing, setIsRefreshing] = useState(false);

  const getSearchTexts = useCallback((site) => [...Object.values(site.names), getRegionLabel(site.region, t)], [t]);
  const matchingSites = useSearch(sites, getSearchTexts, query);
  const visibleSites = useMemo(
    () => matchingSites.filter((site) => type === 'all' || site.type === type),
    [matchingSites, type],
  );

  const renderItem = useCallback(
    ({ item, index }) => (
      <SiteCard
        site={item}
        style={columnCount === 1 ? styles.onlyColumn : [styles.firstColumn, styles.secondColumn][index % 2]}
      />
    ),
    [columnCount],
  );

  async function handleRefresh() {
    setIsRefreshing(true);
    await catalogue.refresh();
    setIsRefreshing(false);
  }

  function handleShowAll() {
    setQuery('');
    setType('all');
  }

  return (
    <Screen>
      <FlashList
        data={visibleSites}
        numColumns={columnCount}
        renderItem={renderItem}
        keyExtractor={(site) => site.slug}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: dockHeight }}
        ListHeaderComponent={
          <SiteListHeader title={title} query={query} type={type} onQueryChange={setQuery} onTypeChange={setType} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('site_list.no_match')}
            message={t('site_list.no_match_message')}
            action={{ label: t('site_list.show_all'), onPress: handleShowAll }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  onlyColumn: { marginHorizontal: spacing.page },
  firstColumn: { marginLeft: spacing.page, marginRight: spacing.sm },
  secondColumn: { marginLeft: spacing.sm, marginRight: spacing.page },
});
