const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');
const { withBuildProperties } = require('expo-build-properties');
const { parseServerUrl } = require('./server-url');

/** The Expo commands that build a phone app. Xcode and Gradle run the first. */
const PHONE_BUILD_COMMANDS = ['export:embed', 'run:android', 'run:ios'];
const LINK_PATH_PREFIXES = ['/song/', '/shared/', '/community/', '/display/', '/band/', '/join'];
const LOCAL_NETWORK_PURPOSE = 'Stuti gets its songs from a server on your local network.';

function requireServerUrl(config) {
  parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
  return config;
}

function withAppLinks(config, host) {
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

function withPlainHttp(config) {
  // On iOS, Expo's template already sets NSAllowsLocalNetworking.
  const infoPlist = {
    ...config.ios.infoPlist,
    NSLocalNetworkUsageDescription: LOCAL_NETWORK_PURPOSE,
  };
  return withBuildProperties(
    { ...config, ios: { ...config.ios, infoPlist } },
    { android: { usesCleartextTraffic: true } },
  );
}

/**
 * Validates EXPO_PUBLIC_SERVER_URL in phone builds, and adds the native settings that depend on it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withServerUrl(config) {
  const text = process.env.EXPO_PUBLIC_SERVER_URL;
  const isPhoneBuild = PHONE_BUILD_COMMANDS.some((command) => process.argv.includes(command));
  if (!text && !isPhoneBuild) {
    // The web build needs no address. These callbacks run only in `expo prebuild`.
    return withInfoPlist(withAndroidManifest(config, requireServerUrl), requireServerUrl);
  }
  const { protocol, hostname, origin } = parseServerUrl(text);
  // The app reads `extra`, because Metro's cache can keep an earlier value of `process.env`.
  const appConfig = { ...config, extra: { ...config.extra, serverUrl: origin } };
  return protocol === 'https:' ? withAppLinks(appConfig, hostname) : withPlainHttp(appConfig);
};
