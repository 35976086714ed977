import type { UiLanguage } from '@stuti/types';

/** The song languages that pickers offer. The catalog may hold others. */
export const SONG_LANGUAGES: readonly string[] = ['en', 'hi', 'mr', 'te', 'ta', 'ne', 'kn', 'ml'];

/** Each name is in its own language, so that users find theirs whatever the interface shows. */
export const UI_LANGUAGE_NAMES: Record<UiLanguage, string> = {
  en: 'English',
  hi: 'हिन्दी',
  mr: 'मराठी',
  te: 'తెలుగు',
  ta: 'தமிழ்',
  ne: 'नेपाली',
};
