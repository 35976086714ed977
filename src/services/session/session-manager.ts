import type { AuthSession, Profile, SessionRequest, User } from '@stuti/types';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountApi } from '../api/account-api';
import { hasErrorCode, hasErrorStatus } from '../api/api-error';
import type { AccessTokenProvider } from '../http/http-client';
import { copyAccountStorage } from '../storage/account-storage';
import { eraseAccountData } from './account-cleanup';
import { createSessionState, type SessionState } from './session-state';
import {
  storedIdentity,
  storedTokens,
  subscribeToOtherTabs,
  type Identity,
  type Tokens,
} from './session-storage';

/** The age at which an access token is renewed in the background, before the server expires it. */
const TOKEN_RENEWAL_AGE_MS = 10 * 60_000;

export interface SessionManager extends AccessTokenProvider {
  store: StoreApi<SessionState>;
  signIn(request: SessionRequest): Promise<void>;
  /** Revokes the session and erases the account's data from the device. */
  signOut(): Promise<void>;
  /** Stores the member's profile. Does nothing when `user` is no longer signed in. */
  saveProfile(user: User, pendingProfile: Partial<Profile> | null): Promise<void>;
}

function extractTokens({ accessToken, refreshToken, user }: AuthSession): Tokens {
  return { userId: user.id, accessToken, refreshToken, receivedAt: Date.now() };
}

/** `guestAccountApi` sends no bearer token, so a refresh cannot trigger another refresh. */
export function createSessionManager(guestAccountApi: AccountApi): SessionManager {
  const store = createStore(() => ({ ...createSessionState(null, false), isRestored: false }));
  let tokens: Tokens | null = null;
  let activeRefresh: Promise<string | null> | null = null;

  function setSession(identity: Identity | null, newTokens: Tokens | null): void {
    tokens = newTokens?.userId === identity?.user.id ? newTokens : null;
    store.setState(createSessionState(identity, Boolean(tokens?.accessToken)));
  }

  async function replaceSession(
    identity: Identity | null,
    newTokens: Tokens | null,
  ): Promise<void> {
    const previousUser = store.getState().user;
    setSession(identity, newTokens);
    if (previousUser && previousUser.id !== identity?.user.id)
      await eraseAccountData(previousUser.id);
  }

  async function loadSession(): Promise<void> {
    // An unreadable record must not keep the app from starting; signing in replaces it.
    const [identity, loadedTokens] = await Promise.all([
      storedIdentity.load().catch(() => null),
      storedTokens.load().catch(() => null),
    ]);
    await replaceSession(identity, loadedTokens);
  }

  async function eraseSession(): Promise<void> {
    await Promise.all([
      storedIdentity.save(null),
      storedTokens.save(null),
      replaceSession(null, null),
    ]);
  }

  /** Returns null when the account was deleted. A failure other than a refusal rejects. */
  async function requestTokens(currentTokens: Tokens): Promise<Tokens | null> {
    try {
      return extractTokens(await guestAccountApi.refreshSession(currentTokens.refreshToken));
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) return null;
      if (!hasErrorStatus(error, 401)) throw error;
      // Renewal keeps sending the refused token, so the device still learns of a later deletion.
      return { ...currentTokens, accessToken: null, receivedAt: Date.now() };
    }
  }

  async function rotateTokens(): Promise<string | null> {
    await restoration;
    if (!tokens) return null;
    const { userId } = tokens;
    // A suspended tab misses storage events, and a retired refresh token would end the session.
    const latestTokens = await storedTokens.load();
    if (latestTokens?.userId !== userId) {
      await loadSession();
      return null;
    }
    const newTokens = await requestTokens(latestTokens);
    const hasSignedOut = tokens?.userId !== userId;
    if (hasSignedOut) return null;
    if (!newTokens) {
      await eraseSession();
      store.setState({ isAccountDeleted: true });
      return null;
    }
    tokens = newTokens;
    store.setState({ isExpired: newTokens.accessToken === null });
    await storedTokens.save(newTokens);
    return newTokens.accessToken;
  }

  function refreshAccessToken(): Promise<string | null> {
    activeRefresh ??= rotateTokens().finally(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  }

  const restoration = loadSession();
  subscribeToOtherTabs(loadSession);

  return {
    store,
    refreshAccessToken,

    // Never waits for the network: public routes ignore a stale token, and others respond with 401.
    async getAccessToken() {
      await restoration;
      if (!tokens) return null;
      const isDueForRenewal = Date.now() - tokens.receivedAt > TOKEN_RENEWAL_AGE_MS;
      if (isDueForRenewal) refreshAccessToken().catch(() => null);
      return tokens.accessToken;
    },

    async signIn(request) {
      // The previous session settles first, which erases a deleted account before it is copied.
      await refreshAccessToken();
      const authSession = await guestAccountApi.createSession(request);
      const { user: previousUser, pendingProfile: previousChanges } = store.getState();
      const isSamePerson = previousUser?.email === authSession.user.email;
      // An account that a restored backup lacks is created anew, with another id.
      if (isSamePerson && previousUser.id !== authSession.user.id)
        await copyAccountStorage(previousUser.id, authSession.user.id);
      const pendingProfile = isSamePerson ? previousChanges : null;
      const identity = { user: { ...authSession.user, ...pendingProfile }, pendingProfile };
      const newTokens = extractTokens(authSession);
      await storedTokens.save(newTokens);
      await storedIdentity.save(identity);
      await replaceSession(identity, newTokens);
    },

    async signOut() {
      await restoration;
      // Sign-out works offline too: the device discards the only copy of the tokens.
      if (tokens) guestAccountApi.revokeSession(tokens.refreshToken).catch(() => null);
      await eraseSession();
    },

    async saveProfile(user, pendingProfile) {
      if (user.id !== store.getState().accountId) return;
      const identity = { user: { ...user, ...pendingProfile }, pendingProfile };
      setSession(identity, tokens);
      await storedIdentity.save(identity);
    },
  };
}
