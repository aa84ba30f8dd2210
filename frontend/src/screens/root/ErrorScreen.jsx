import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces the app after an error during rendering. */
export function ErrorScreen({ retry }) {
  const { t } = useTranslation();

  async function handleRestart() {
    await retry();
    router.dismissTo('/');
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('errors.unexpected')}
        message={t('errors.unexpected_message')}
        action={{ label: t('common.explore_sites'), onPress: handleRestart }}
      />
    </Screen>
  );
}
