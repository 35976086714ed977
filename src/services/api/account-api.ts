import type {
  AccountExport,
  AuthSession,
  CodeRequest,
  Profile,
  SessionRequest,
  User,
} from '@stuti/types';

export interface AccountApi {
  requestCode(request: CodeRequest): Promise<void>;
  /** Creates the account on the first sign-in of an email. */
  createSession(request: SessionRequest): Promise<AuthSession>;
  refreshSession(refreshToken: string): Promise<AuthSession>;
  revokeSession(refreshToken: string): Promise<void>;
  getUser(): Promise<User>;
  updateProfile(changes: Partial<Profile>): Promise<User>;
  exportAccount(): Promise<AccountExport>;
  deleteAccount(): Promise<void>;
}
