export type Role = 'member' | 'editor';
export type AccidentalPreference = 'sharp' | 'flat';

export const UI_LANGUAGES = ['en', 'hi', 'mr', 'te', 'ta', 'ne'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

export interface User {
  id: string;
  /** Returned to its owner only. */
  email: string;
  /** Empty until the user enters one; never derived from `email`. */
  displayName: string;
  role: Role;
  uiLanguage: UiLanguage;
  preferredLanguages: string[];
  accidentalPref: AccidentalPreference | null;
  createdAt: string;
}

export interface AuthSession {
  accessToken: string;
  refreshToken: string;
  user: User;
}
