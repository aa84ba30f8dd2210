const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const importZones = require('./eslint/importZones');
const hermesRules = require('./eslint/hermesRules');

const TEST_FILES = ['**/*.test.{js,jsx}'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/published/', 'frontend/android/', 'frontend/ios/', 'test-results/'] },
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], eqeqeq: 'error', 'prefer-const': 'error' },
  },
  { files: [...TEST_FILES, 'test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{frontend,backend,protocol}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }] },
  },
  { files: ['{frontend,protocol}/**/*.{js,jsx}'], ignores: TEST_FILES, rules: hermesRules },
]);
