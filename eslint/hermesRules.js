const message = 'This exists in Node or a browser but not on the phone.';

const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'StyleSheet', property: 'absoluteFillObject' },
  ...['Segmenter', 'PluralRules', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

const MISSING_GLOBALS = ['window', 'document', 'localStorage', 'crypto', 'Buffer'];

module.exports = {
  'no-restricted-properties': ['error', ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message }))],
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
};
