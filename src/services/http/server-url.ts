import Constants from 'expo-constants';

/** plugins/with-server-url.js validates EXPO_PUBLIC_SERVER_URL and stores it in the app config. */
export function getServerUrl(): string {
  const serverUrl: string | undefined = Constants.expoConfig?.extra?.serverUrl;
  if (!serverUrl)
    throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the phone app is built.');
  return serverUrl;
}
