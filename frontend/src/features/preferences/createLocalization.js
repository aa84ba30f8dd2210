import { CONTENT_LANGUAGES, FALLBACK_LANGUAGE, getContentLanguage } from '@meandros/protocol';
import { createI18n } from '../../../i18n/i18n';
import { createFormatters } from '../../common/createFormatters';

/** Keeps the interface in the chosen language, and in the phone's language until one is chosen. */
export function createLocalization({ preferences, deviceLanguages }) {
  const suggestedLanguage =
    deviceLanguages.find((language) => CONTENT_LANGUAGES.includes(language)) ?? FALLBACK_LANGUAGE;
  const i18n = createI18n(suggestedLanguage);
  const formattersByLanguage = {};

  preferences.subscribe(({ language }, previousState) => {
    if (language !== previousState.language) i18n.changeLanguage(getContentLanguage(language));
  });

  // Intl objects are slow to construct on Hermes, so each language's are built once.
  function getFormatters(language) {
    formattersByLanguage[language] ??= createFormatters(language, i18n.getFixedT(language));
    return formattersByLanguage[language];
  }

  return { i18n, suggestedLanguage, getFormatters };
}
