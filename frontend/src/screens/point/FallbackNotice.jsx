import { getContentLanguage } from '@meandros/protocol';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useLanguage } from '../../features/preferences/usePreference';

/** Names usedLanguage in the message at messageKey, when it is not the visitor's language. */
export function FallbackNotice({ messageKey, usedLanguage }) {
  const { t } = useTranslation();
  const language = getContentLanguage(useLanguage());
  if (!usedLanguage || usedLanguage === language) return null;
  return <Notice icon="translate" message={t(messageKey, { inLanguage: t(`in_language.${usedLanguage}`) })} />;
}
