const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A device with arrow keys changes Android's "navigation" configuration each time it connects or
 * sleeps. Unless the activity declares that change, Android recreates it and the open song closes.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPedalConnection(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const changes = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });
};
