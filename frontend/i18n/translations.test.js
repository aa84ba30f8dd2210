import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CONTENT_LANGUAGES } from '@meandros/protocol';
import { TRANSLATIONS } from './i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const LITERAL_KEY_PATTERN = /\bt\(\s*'([^']+)'/g;

/** Returns [['group.key', text], ...]. */
function getEntries(language) {
  return Object.entries(TRANSLATIONS[language]).flatMap(([group, textsByKey]) =>
    Object.entries(textsByKey).map(([key, text]) => [`${group}.${key}`, text]),
  );
}

const getKeys = (language) => getEntries(language).map(([key]) => key);
const getBaseKey = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');
const getBaseKeys = (language) => [...new Set(getKeys(language).map(getBaseKey))].sort();
const getPluralKeys = (language) => getKeys(language).filter((key) => PLURAL_SUFFIX_PATTERN.test(key));
const getPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort().join();

function findLiteralKeys() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.jsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(LITERAL_KEY_PATTERN)].map(([, key]) => key));
}

describe.each(CONTENT_LANGUAGES)('language %s', (language) => {
  test('has the same keys as English', () => {
    expect(getBaseKeys(language)).toEqual(getBaseKeys('en'));
  });

  test('has exactly the plural forms of its plural rules', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralBaseKeys = [...new Set(getPluralKeys('en').map(getBaseKey))];
    const expectedKeys = pluralBaseKeys.flatMap((key) => pluralCategories.map((category) => `${key}_${category}`));

    expect(getPluralKeys(language).sort()).toEqual(expectedKeys.sort());
  });

  test('has the same placeholders as English', () => {
    const expectedByBaseKey = new Map(getEntries('en').map(([key, text]) => [getBaseKey(key), getPlaceholders(text)]));

    const mismatches = getEntries(language).filter(
      ([key, text]) => getPlaceholders(text) !== expectedByBaseKey.get(getBaseKey(key)),
    );

    expect(mismatches).toEqual([]);
  });

  test('has no empty string', () => {
    expect(getEntries(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('English has every literal key that the source passes to t()', () => {
  const literalKeys = findLiteralKeys();
  const englishKeys = getBaseKeys('en');

  expect(literalKeys).toContain('common.back');
  expect(literalKeys.filter((key) => !englishKeys.includes(key))).toEqual([]);
});
