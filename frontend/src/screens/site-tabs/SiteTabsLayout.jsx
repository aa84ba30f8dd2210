import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getScannerHref } from '../../common/navigation';
import { useSite } from '../../features/downloads/useSite';
import { DockedTabs } from '../../features/player/components/DockedTabs';
import { SiteContentGate } from '../../features/points/components/SiteContentGate';
import { SiteSlugContext } from '../../features/points/SiteSlugContext';
import { useRememberSite } from '../../features/points/useRememberSite';

export function SiteTabsLayout() {
  const { t } = useTranslation();
  const { slug } = useLocalSearchParams();
  const site = useSite(slug);
  useRememberSite(site?.id);

  if (!site) return <SiteContentGate slug={slug} />;

  const mapItem =
    site.type === 'museum'
      ? { icon: 'floor-plan', label: t('tabs.plan') }
      : { icon: 'map-outline', label: t('tabs.map') };
  const items = [
    { icon: 'information-outline', label: t('tabs.overview'), routeName: 'index' },
    { ...mapItem, routeName: 'map' },
    { icon: 'dialpad', label: t('tabs.keypad'), routeName: 'keypad' },
    { icon: 'format-list-numbered', label: t('tabs.points'), routeName: 'points' },
    { icon: 'qrcode-scan', label: t('tabs.scan'), onPress: () => router.push(getScannerHref(slug)) },
  ];

  // The key drops one site's tab state when the router reuses this layout for another site.
  return (
    <SiteSlugContext key={slug} value={slug}>
      <DockedTabs items={items} backBehavior="none" />
    </SiteSlugContext>
  );
}
