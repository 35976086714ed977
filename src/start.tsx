import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesContext, type Services } from './services/services';

export function start(services: Services): void {
  const routes = require.context('../app');

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
