export const SIGN_LANGUAGE = 'gsl';
export const FALLBACK_LANGUAGE = 'en';
export const CONTENT_LANGUAGES = ['el', 'en', 'fr', 'de', 'es', 'it', 'ru', 'zh'];
export const LANGUAGES = [...CONTENT_LANGUAGES, SIGN_LANGUAGE];

/** Greek Sign Language uses the Greek interface, text and audio. */
export function getContentLanguage(language) {
  return language === SIGN_LANGUAGE ? 'el' : language;
}

/**
 * Returns the first of the requested language, English and any other language for which
 * valuesByLanguage has a value, or undefined when it has none.
 */
export function resolveLanguage(valuesByLanguage, language) {
  const candidates = [getContentLanguage(language), FALLBACK_LANGUAGE, ...CONTENT_LANGUAGES];
  return candidates.find((candidate) => valuesByLanguage[candidate]);
}

export function getLocalizedValue(valuesByLanguage, language) {
  return valuesByLanguage[resolveLanguage(valuesByLanguage, language)];
}
