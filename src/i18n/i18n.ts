import './plural-rules';
import { UI_LANGUAGES, type UiLanguage } from '@stuti/types';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { strings as englishStrings } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishStrings;
  }
}

const STRING_LOADERS: Record<UiLanguage, () => Promise<{ strings: object }>> = {
  en: async () => ({ strings: englishStrings }),
  hi: () => import('./locales/hi'),
  mr: () => import('./locales/mr'),
  te: () => import('./locales/te'),
  ta: () => import('./locales/ta'),
  ne: () => import('./locales/ne'),
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  ns: Object.keys(englishStrings),
  resources: { en: englishStrings },
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export function getDeviceLanguage(): UiLanguage {
  const deviceLanguages = getLocales().map((locale) => locale.languageCode as UiLanguage);
  return deviceLanguages.find((language) => UI_LANGUAGES.includes(language)) ?? 'en';
}

let requestedLanguage: UiLanguage = 'en';

export async function applyUiLanguage(language: UiLanguage): Promise<void> {
  requestedLanguage = language;
  const { strings } = await STRING_LOADERS[language]();
  for (const [namespace, bundle] of Object.entries(strings)) {
    i18n.addResourceBundle(language, namespace, bundle);
  }
  // The user can pick another language while these strings load.
  if (language === requestedLanguage) await i18n.changeLanguage(language);
}
