import { resolveLanguage } from './languages.js';

test('prefers the requested language', () => {
  expect(resolveLanguage({ en: 'Temple', de: 'Tempel' }, 'de')).toBe('de');
});

test('falls back to English before any other language', () => {
  expect(resolveLanguage({ el: 'Ναός', en: 'Temple' }, 'ru')).toBe('en');
});

test('falls back to any language when English is missing', () => {
  expect(resolveLanguage({ it: 'Tempio' }, 'ru')).toBe('it');
});

test('uses Greek for Greek Sign Language', () => {
  expect(resolveLanguage({ el: 'Ναός', en: 'Temple' }, 'gsl')).toBe('el');
});

test('returns undefined when no language has a value', () => {
  expect(resolveLanguage({ en: '' }, 'en')).toBeUndefined();
});
