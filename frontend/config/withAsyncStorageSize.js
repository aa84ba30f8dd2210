const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// The default of 6 MB is below the catalogue's limit of 8 MB, and each download record holds a copy of its site.
const DATABASE_SIZE_MB = '256';

/** Raises the size limit of async-storage's Android database. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return modConfig;
  });
};
