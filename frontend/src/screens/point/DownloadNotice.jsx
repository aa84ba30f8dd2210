import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getSiteHref } from '../../common/navigation';
import { Notice } from '../../components/Notice';

export function DownloadNotice({ slug, style }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="cloud-off-outline"
      message={t('point.download_to_play')}
      action={{ label: t('point.go_to_download'), onPress: () => router.dismissTo(getSiteHref(slug)) }}
      style={style}
    />
  );
}
