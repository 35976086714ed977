import { useStore } from 'zustand';
import { useServices } from '../services';
import type { SessionState } from './session-state';

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}
