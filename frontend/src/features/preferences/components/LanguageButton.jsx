import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';

export function LanguageButton(props) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="translate"
      label={t('common.change_language')}
      onPress={() => router.push('/language')}
      {...props}
    />
  );
}
