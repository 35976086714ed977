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

/** The fields of a user that follow them to every device. */
export type Profile = Pick<
  User,
  'displayName' | 'uiLanguage' | 'preferredLanguages' | 'accidentalPref'
>;

export interface CodeRequest {
  email: string;
  /** The language of the mail. */
  language?: UiLanguage;
}

export interface SessionRequest {
  email: string;
  code: string;
  /** Applied only when this sign-in creates the account. */
  initialProfile?: Partial<Profile>;
}

export const ACCOUNT_EXPORT_VERSION = 1;

/** Everything that the server stores about one user. Each subject adds its own lists. */
export interface AccountExport {
  version: number;
  exportedAt: string;
  user: User;
  [listName: string]: unknown;
}
