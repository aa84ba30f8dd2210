import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPointHref } from '../../common/navigation';
import { useSearch } from '../../common/useSearch';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useFavouriteIds, usePlayedIds } from '../../features/history/useHistory';
import { useDockHeight } from '../../features/player/useDockHeight';
import { useCurrentCode } from '../../features/player/usePlayer';
import { PointRow } from '../../features/points/components/PointRow';
import { SiteContentGate } from '../../features/points/components/SiteContentGate';
import { useSiteSlug } from '../../features/points/SiteSlugContext';
import { useLocalize } from '../../features/preferences/usePreference';

const getSearchTexts = (point) => [point.code, ...Object.values(point.titles)];
const openPoint = (point) => router.push(getPointHref(point.siteId, point.code));

export function PointsListScreen() {
  const slug = useSiteSlug();
  const dockHeight = useDockHeight();
  return (
    <SiteContentGate slug={slug} bottomInset={dockHeight}>
      {({ site, details }) => <PointsList site={site} details={details} bottomInset={dockHeight} />}
    </SiteContentGate>
  );
}

function PointsList({ site, details, bottomInset }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const playedIds = usePlayedIds(site.slug);
  const favouriteIds = useFavouriteIds(site.slug);
  const currentCode = useCurrentCode(site.slug);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');

  const matchingPoints = useSearch(details.points, getSearchTexts, query);
  const visiblePoints = useMemo(() => {
    if (filter === 'notPlayed') return matchingPoints.filter((point) => !playedIds.has(point.id));
    if (filter === 'favourites') return matchingPoints.filter((point) => favouriteIds.has(point.id));
    return matchingPoints;
  }, [filter, matchingPoints, playedIds, favouriteIds]);

  const playedCount = details.points.filter((point) => playedIds.has(point.id)).length;
  const filterOptions = [
    { value: 'all', label: t('common.all') },
    { value: 'notPlayed', label: t('points_list.not_played') },
    { value: 'favourites', label: t('points_list.favourites'), icon: 'heart-outline' },
  ];

  function handleShowAll() {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen>
      <ScreenHeader
        title={localize(site.names)}
        subtitle={t('points_list.played_count', { played: playedCount, count: details.points.length })}
      />
      <FlashList
        data={visiblePoints}
        keyExtractor={(point) => point.id}
        renderItem={({ item: point, index }) => (
          <PointRow
            point={point}
            details={details}
            isPlayed={playedIds.has(point.id)}
            isFavourite={favouriteIds.has(point.id)}
            isHighlighted={point.code === currentCode}
            isFirst={index === 0}
            isLast={index === visiblePoints.length - 1}
            onPress={openPoint}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottomInset }}
        ListHeaderComponent={
          <>
            <SearchField label={t('points_list.search')} value={query} onChangeText={setQuery} />
            <ChipGroup label={t('common.filter')} options={filterOptions} value={filter} onChange={setFilter} />
          </>
        }
        ListEmptyComponent={<NoPoints reason={query.trim() === '' ? filter : 'all'} onShowAll={handleShowAll} />}
      />
    </Screen>
  );
}

function NoPoints({ reason, onShowAll }) {
  const { t } = useTranslation();
  const propsByReason = {
    all: { icon: 'magnify', title: t('points_list.no_match'), message: t('points_list.no_match_message') },
    notPlayed: { icon: 'check-all', title: t('points_list.all_played'), message: t('points_list.all_played_message') },
    favourites: {
      icon: 'heart-outline',
      title: t('points_list.no_favourites'),
      message: t('points_list.no_favourites_message'),
    },
  };
  return <EmptyState {...propsByReason[reason]} action={{ label: t('points_list.show_all'), onPress: onShowAll }} />;
}
