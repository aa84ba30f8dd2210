// Hermes has no Intl.PluralRules, which i18next needs before it starts.
import 'intl-pluralrules';
import { FALLBACK_LANGUAGE } from '@meandros/protocol';
import { createInstance } from 'i18next';
import de from './de.json';
import el from './el.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ru from './ru.json';
import zh from './zh.json';

export const TRANSLATIONS = { el, en, fr, de, es, it, ru, zh };

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: Object.fromEntries(Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }])),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
