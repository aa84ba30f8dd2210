const { defineConfig } = require('@playwright/test');
const launchOptions = require('./test/browser/support/launchOptions');

module.exports = defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.js',
  // The layout variants repeat the main screens, so they run only for screenshots.
  testIgnore: process.env.SCREENSHOT_DIRECTORY ? [] : ['**/layoutVariants.spec.js'],
  globalSetup: './test/browser/support/globalSetup.mjs',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SCREENSHOT_DIRECTORY ? 2 : 1,
    locale: 'en-GB',
    actionTimeout: 20_000,
  },
});
