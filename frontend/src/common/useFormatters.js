import { useTranslation } from 'react-i18next';
import { useServices } from './ServicesContext';

export function useFormatters() {
  const { i18n } = useTranslation();
  return useServices().getFormatters(i18n.language);
}
