import { FALLBACK_LANGUAGE, getLocalizedValue } from '@meandros/protocol';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../common/ServicesContext';

export function usePreference(name) {
  return useStore(useServices().preferences, (state) => state[name]);
}

/** One of the 9 languages; English until the visitor has chosen. */
export function useLanguage() {
  return usePreference('language') ?? FALLBACK_LANGUAGE;
}

/** Returns a function that reads a per-language map of content in the visitor's language, with fallback. */
export function useLocalize() {
  const language = useLanguage();
  return useCallback((valuesByLanguage) => getLocalizedValue(valuesByLanguage, language), [language]);
}
