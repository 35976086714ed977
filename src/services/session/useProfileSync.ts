import { useEffect } from 'react';
import { useServices } from '../services';
import { startProfileSync } from './profile-sync';

/** Call it once, after the preferences have loaded: loading them would count as an edit. */
export function useProfileSync(): void {
  const { api, session } = useServices();
  useEffect(() => startProfileSync(session, api.account), [api, session]);
}
