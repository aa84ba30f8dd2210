// Keeps Node's fetch, which the tests use to reach the fake content server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const expoPreset = require('jest-expo/ios/jest-preset');

const UNTRANSPILED_PACKAGES = ['.*react-native.*', '.*expo.*', '@shopify/flash-list', 'standard-navigation'];
const testPathIgnorePatterns = [
  '/node_modules/',
  '<rootDir>/backend/',
  '<rootDir>/test/browser/',
  '<rootDir>/test/media/',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: [...testPathIgnorePatterns, '<rootDir>/frontend/src/adapters/'],
      transform: { '\\.jsx?$': ['babel-jest', { caller: { name: 'jest', platform: 'ios' } }] },
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.jsx', '**/frontend/src/adapters/**/*.test.js'],
      testPathIgnorePatterns,
      setupFiles: [...expoPreset.setupFiles, '<rootDir>/test/support/mockLibraries.js'],
      transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    },
  ],
};
