const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // An export inlines the content URL, and Metro's cache would otherwise keep the URL of an earlier export.
  config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_CONTENT_URL ?? ''}`;
  return config;
}

module.exports = { createMetroConfig };
