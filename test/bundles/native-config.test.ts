import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { parseServerUrl } from '../../plugins/server-url';
import withServerUrl from '../../plugins/with-server-url';

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
async function introspectConfig(serverUrl: string) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SERVER_URL: serverUrl } },
  );
  const { extra, _internal } = JSON.parse(stdout);
  const { android, ios } = _internal.modResults;
  const [application] = android.manifest.manifest.application;
  return { extra, android, ios, application, activity: application.activity[0] };
}

describe('a build for an HTTPS server', () => {
  let config;
  beforeAll(async () => {
    config = await introspectConfig('https://songs.stuti.test');
  });

  test("the app receives the server's address", () => {
    expect(config.extra.serverUrl).toBe('https://songs.stuti.test');
  });

  test('Android refuses plain HTTP', () => {
    expect(config.application.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test("Android opens the server's shared links", () => {
    const links = config.activity['intent-filter'].flatMap((filter) => filter.data ?? []);
    expect(links.map((link) => link.$)).toContainEqual({
      'android:scheme': 'https',
      'android:host': 'songs.stuti.test',
      'android:pathPrefix': '/shared/',
    });
  });

  test("iOS opens the server's shared links", () => {
    expect(config.ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:songs.stuti.test',
    ]);
  });

  test("Android's app manifest requests only the network and vibration", () => {
    const permissions = config.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    expect(permissions.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('iOS requests no permission', () => {
    const keys = Object.keys(config.ios.infoPlist);
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test("Android's storage limit is raised", () => {
    expect(config.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  test('a right-to-left system language does not reverse the words of a chord line', () => {
    const setting = config.android.strings.resources.string.find(
      ({ $ }) => $.name === 'ExpoLocalization_supportsRTL',
    );
    expect(setting._).toBe('false');
  });

  test('connecting a pedal does not recreate the Android activity', () => {
    expect(config.activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });
});

describe('a build for a plain-HTTP server on the local network', () => {
  let config;
  beforeAll(async () => {
    config = await introspectConfig('http://192.168.1.20:3000');
  });

  test('Android allows plain HTTP', () => {
    expect(config.application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('iOS explains why it needs the local network', () => {
    expect(config.ios.infoPlist.NSLocalNetworkUsageDescription).toMatch(/local network/);
  });
});

describe('the server address', () => {
  test('is required to generate the native projects', async () => {
    await expect(introspectConfig('')).rejects.toThrow('EXPO_PUBLIC_SERVER_URL is not set');
  });

  test('is required to embed the release bundle', () => {
    vi.stubGlobal('process', { ...process, argv: ['node', 'expo', 'export:embed'], env: {} });
    onTestFinished(() => vi.unstubAllGlobals());
    expect(() => withServerUrl({})).toThrow('EXPO_PUBLIC_SERVER_URL is not set');
  });

  test.each(['http://10.0.0.5', 'http://172.16.4.1:3000', 'http://church.local:3000/'])(
    'may be %s',
    (serverUrl) => expect(parseServerUrl(serverUrl).protocol).toBe('http:'),
  );

  test.each(['http://songs.stuti.test', 'http://172.32.0.1', 'http://10.0.0.5.stuti.test'])(
    'may not be %s, which is plain HTTP outside the local network',
    (serverUrl) => expect(() => parseServerUrl(serverUrl)).toThrow('must use HTTPS'),
  );

  test.each(['songs.stuti.test', 'church.local:3000', 'https://stuti.test/songs'])(
    'may not be %s, which is not an origin',
    (serverUrl) => expect(() => parseServerUrl(serverUrl)).toThrow('must have the form'),
  );
});
