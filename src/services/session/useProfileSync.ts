import { useEffect, useSyncExternalStore } from 'react';
import { usePreferences } from '../preferences/preferences-store';
import { useServices } from '../services';
import { startProfileSync } from './profile-sync';

/** Called once, at the root. */
export function useProfileSync(): void {
  const { api, session } = useServices();
  const { onFinishHydration, hasHydrated } = usePreferences.persist;
  // Loading the stored preferences must not be mistaken for an edit.
  const arePreferencesLoaded = useSyncExternalStore(onFinishHydration, hasHydrated);

  useEffect(() => {
    if (arePreferencesLoaded) return startProfileSync(session, api.account);
  }, [api, session, arePreferencesLoaded]);
}
