import { create } from 'zustand';
import type { Action } from './action';

export interface SnackbarMessage {
  message: string;
  action?: Action;
}

export const useSnackbarStore = create<{ snackbar: SnackbarMessage | null }>(() => ({
  snackbar: null,
}));

/** Replaces the current snackbar. It survives navigation, so a screen can show one as it closes. */
export function showSnackbar(message: string, action?: Action): void {
  useSnackbarStore.setState({ snackbar: { message, action } });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}
