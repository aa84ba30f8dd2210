import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { useIsOnline } from '../../features/catalogue/useIsOnline';
import { useSite } from '../../features/downloads/useSite';
import { usePreference } from '../../features/preferences/usePreference';
import { spacing } from '../../theme';
import { ContinueCard } from './ContinueCard';

export function SiteListHeader({ title, query, type, onQueryChange, onTypeChange }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lastSite = useSite(usePreference('lastSiteId'));
  const typeOptions = [
    { value: 'all', label: t('common.all') },
    { value: 'site', label: t('site_list.sites'), icon: 'pillar' },
    { value: 'museum', label: t('site_list.museums'), icon: 'bank-outline' },
  ];

  return (
    <>
      {title}
      <SearchField label={t('site_list.search')} value={query} onChangeText={onQueryChange} />
      <ChipGroup label={t('common.filter')} options={typeOptions} value={type} onChange={onTypeChange} />
      {!isOnline && <Notice icon="cloud-off-outline" message={t('site_list.offline')} style={styles.block} />}
      {lastSite && query === '' && type === 'all' && <ContinueCard site={lastSite} style={styles.block} />}
    </>
  );
}

const styles = StyleSheet.create({ block: { marginHorizontal: spacing.page, marginBottom: 14 } });
