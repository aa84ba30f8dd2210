import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DockedTabs } from '../../features/player/components/DockedTabs';

export function MainTabsLayout() {
  const { t } = useTranslation();
  const items = [
    { icon: 'compass-outline', label: t('tabs.explore'), routeName: 'index' },
    { icon: 'download-outline', label: t('tabs.downloads'), routeName: 'downloads' },
    { icon: 'qrcode-scan', label: t('tabs.scan'), onPress: () => router.push('/scan') },
    { icon: 'image-multiple-outline', label: t('tabs.postcards'), routeName: 'postcards' },
    { icon: 'cog-outline', label: t('tabs.settings'), routeName: 'settings' },
  ];
  return <DockedTabs items={items} />;
}
