import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createServerServices } from '@/services/server-services';
import { start } from '@/start';
import { createStandaloneServices } from './stand-ins/standalone-services';

// The server runs on the host that serves this bundle, so a phone needs no address typed in.
const { hostname, origin } = new URL(
  Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
);
// `npm run dev` sets the port, and `npm run dev:standalone` does not.
const serverPort = process.env.EXPO_PUBLIC_SERVER_PORT;

start(
  serverPort
    ? createServerServices(`http://${hostname}:${serverPort}`, origin)
    : createStandaloneServices(origin),
);
