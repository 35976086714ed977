import AsyncStorage from '@react-native-async-storage/async-storage';
import { TYPE_SCALE } from '@stuti/tokens';
import type { Role } from '@stuti/types';
import { onlineManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { hideSnackbar } from '@/components/snackbar-store';
import { AppProviders } from '@/features/shell/AppProviders';
import { RootNavigator } from '@/features/shell/RootNavigator';
import { applyUiLanguage } from '@/i18n/i18n';
import { UI_LANGUAGE_NAMES } from '@/i18n/languages';
import {
  DEFAULT_PREFERENCES,
  updatePreferences,
  type Preferences,
} from '@/services/preferences/preferences-store';
import { queryClient } from '@/services/query-client';
import { ServicesContext } from '@/services/services';
import { eraseAccountData } from '@/services/session/account-cleanup';
import { GUEST_ACCOUNT_ID } from '@/services/storage/account-storage';
import { loadFont } from '@/theme/font-loader';
import { getFont } from '@/theme/fonts';
import { detectScript } from '@/theme/script';
import { createMemoryBackend, type MemoryBackend } from './memory-backend';
import { advanceTime, RESPONSE_DELAY_MS } from './user-actions';

interface RenderOptions {
  /** Omit for a guest. */
  role?: Role;
  preferences?: Partial<Preferences>;
  /** Runs after signing in and before the first render. */
  prepare?: (backend: MemoryBackend) => unknown;
}

interface ScreenOptions extends RenderOptions {
  params?: Record<string, string>;
  /** Further routes to render, by file name, such as `{ 'sign-in': SignInScreen }`. */
  routes?: Record<string, () => ReactElement | null>;
}

const backends: MemoryBackend[] = [];

// A font that finished loading in the middle of a test would update the tree outside `act`.
beforeAll(async () => {
  for (const script of Object.values(UI_LANGUAGE_NAMES).map(detectScript)) {
    for (const { face } of Object.values(TYPE_SCALE)) await loadFont(getFont(script, face));
  }
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  const userIds = backends.splice(0).flatMap(({ database }) => [...database.users.keys()]);
  for (const accountId of [GUEST_ACCOUNT_ID, ...userIds]) await eraseAccountData(accountId);
  await AsyncStorage.clear();
  queryClient.clear();
  onlineManager.setOnline(true);
  hideSnackbar();
});

/** Renders route modules on the in-memory stand-ins. The router's test renderer uses fake timers. */
export async function renderRoutes(routes, initialUrl: string, options: RenderOptions = {}) {
  jest.useFakeTimers();
  const backend = await createMemoryBackend(options.role);
  backends.push(backend);
  updatePreferences({ ...DEFAULT_PREFERENCES, hasSeenWelcome: true, ...options.preferences });
  await applyUiLanguage(options.preferences?.uiLanguage ?? 'en');
  await options.prepare?.(backend);

  renderRouter(routes, {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={backend.services}>{children}</ServicesContext>
    ),
  });
  await advanceTime(RESPONSE_DELAY_MS);
  return backend;
}

/** Renders `element` at /screen-under-test. Every other URL opens an empty screen. */
export function renderScreen(element: ReactElement, options: ScreenOptions = {}) {
  const routes = {
    _layout: () => (
      <AppProviders>
        <RootNavigator />
      </AppProviders>
    ),
    index: () => null,
    '[...path]': () => null,
    'screen-under-test': () => element,
    ...options.routes,
  };
  return renderRoutes(routes, `/screen-under-test?${new URLSearchParams(options.params)}`, options);
}
