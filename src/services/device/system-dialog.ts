const listeners = new Set<() => void>();

/** Call it before presenting a system dialog, which an open sheet would cover on iOS. */
export function notifySystemDialogOpening(): void {
  for (const listener of listeners) listener();
}

export function subscribeToSystemDialogs(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
