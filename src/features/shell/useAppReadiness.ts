import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { UiLanguage } from '@stuti/types';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { showSnackbar } from '@/components/snackbar-store';
import { applyUiLanguage, getDeviceLanguage, i18n } from '@/i18n/i18n';
import { UI_LANGUAGE_NAMES } from '@/i18n/languages';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useSession } from '@/services/session/useSession';
import { waitForHydration } from '@/services/storage/persisted-store';
import { waitWithTimeout } from '@/services/util/wait-with-timeout';
import { loadFont } from '@/theme/font-loader';
import { getFont } from '@/theme/fonts';
import { detectScript } from '@/theme/script';

const STARTUP_FACES = ['sans', 'sansBold', 'serif', 'serifBold'] as const;
/** On a slow connection the web app starts in system fonts, and swaps its own in later. */
const FONT_TIMEOUT_MS = 1500;

async function loadInterfaceFonts(language: UiLanguage): Promise<void> {
  const script = detectScript(UI_LANGUAGE_NAMES[language]);
  const loads = STARTUP_FACES.map((face) => loadFont(getFont(script, face)));
  await waitWithTimeout(Promise.allSettled([MaterialIcons.loadFont(), ...loads]), FONT_TIMEOUT_MS);
}

async function loadInterfaceStrings(language: UiLanguage): Promise<void> {
  try {
    await applyUiLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = i18n.language;
  } catch {
    showSnackbar(i18n.t('errors.network'));
  }
}

/** Keeps the interface language applied, and returns true once the first screen can be rendered. */
export function useAppReadiness(): boolean {
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  const language = usePreferences((preferences) => preferences.uiLanguage) ?? getDeviceLanguage();
  const { isRestored } = useSession();
  const [isInterfaceLoaded, setIsInterfaceLoaded] = useState(false);

  useEffect(() => {
    void waitForHydration(usePreferences).then(() => setArePreferencesLoaded(true));
  }, []);

  useEffect(() => {
    if (!arePreferencesLoaded) return;
    void Promise.all([loadInterfaceStrings(language), loadInterfaceFonts(language)]).then(() =>
      setIsInterfaceLoaded(true),
    );
  }, [arePreferencesLoaded, language]);

  return isInterfaceLoaded && isRestored;
}
