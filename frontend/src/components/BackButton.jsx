import { useTranslation } from 'react-i18next';
import { goBack } from '../common/navigation';
import { IconButton } from './IconButton';

export function BackButton({ onPress = goBack, ...props }) {
  const { t } = useTranslation();
  return <IconButton icon="chevron-left" iconSize={28} label={t('common.back')} onPress={() => onPress()} {...props} />;
}
