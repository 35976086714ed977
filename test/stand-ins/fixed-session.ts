import type { User } from '@stuti/types';
import { createStore } from 'zustand/vanilla';
import type { SessionManager } from '@/services/session/session-manager';
import { createSessionState } from '@/services/session/session-state';

const FIXED_ACCESS_TOKEN = 'fixed-access-token';

const FIXED_USER: User = {
  id: '5f0c1d52-7c1e-4b6a-9a43-0d3e8b7a6c21',
  email: 'asha@stuti.test',
  displayName: 'Asha',
  role: 'member',
  uiLanguage: 'en',
  preferredLanguages: [],
  accidentalPref: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** A session with a fixed user and token, and no storage. A guest signs in as FIXED_USER. */
export function createFixedSession(
  initialUser: User | null = FIXED_USER,
  accessToken = FIXED_ACCESS_TOKEN,
): SessionManager {
  const createState = (user: User | null) =>
    createSessionState(user && { user, pendingProfile: null }, true);
  const store = createStore(() => createState(initialUser));
  const getAccessToken = async () => (store.getState().user ? accessToken : null);
  return {
    store,
    getAccessToken,
    refreshAccessToken: getAccessToken,
    signIn: async () => store.setState(createState(initialUser ?? FIXED_USER)),
    signOut: async () => store.setState(createState(null)),
    saveProfile: async (user, pendingProfile) =>
      store.setState({ user: { ...user, ...pendingProfile }, pendingProfile }),
  };
}
