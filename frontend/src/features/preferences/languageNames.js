/** Each language's name in that language. */
export const LANGUAGE_NAMES = {
  el: 'Ελληνικά',
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  it: 'Italiano',
  ru: 'Русский',
  zh: '中文',
  gsl: 'Ελληνική Νοηματική Γλώσσα',
};
