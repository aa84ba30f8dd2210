import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../components/MessageScreen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="sign-direction"
      title={t('errors.not_found')}
      message={t('errors.not_found_message')}
      action={{ label: t('common.explore_sites'), onPress: () => router.dismissTo('/') }}
    />
  );
}
