import type { Profile, User } from '@stuti/types';
import { GUEST_ACCOUNT_ID } from '../storage/account-storage';
import type { Identity } from './session-storage';

export interface SessionState {
  user: User | null;
  /** The user's id, or GUEST_ACCOUNT_ID. */
  accountId: string;
  pendingProfile: Partial<Profile> | null;
  /** False until the stored session has been read. */
  isRestored: boolean;
  /** The member's tokens were refused or lost, so they must sign in again to reach the server. */
  isExpired: boolean;
  /** The user became a guest because the server reported their account as deleted. */
  isAccountDeleted: boolean;
}

export function createSessionState(
  identity: Identity | null,
  hasAccessToken: boolean,
): SessionState {
  return {
    user: identity?.user ?? null,
    accountId: identity?.user.id ?? GUEST_ACCOUNT_ID,
    pendingProfile: identity?.pendingProfile ?? null,
    isRestored: true,
    isExpired: identity !== null && !hasAccessToken,
    isAccountDeleted: false,
  };
}
