import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesContext, type Services } from './services/services';

export function start(services: Services): void {
  // The import mode is "lazy" in the web build, which gives each route its own script file.
  const routes = require.context(
    '../app',
    true,
    /\.tsx$/,
    process.env.EXPO_ROUTER_IMPORT_MODE as 'sync' | 'lazy',
  );

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
