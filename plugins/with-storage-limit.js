const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_LIMIT_MB = 1024;

/**
 * Raises AsyncStorage's 6 MB total on Android, because every favorite is cached in full.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });
};
