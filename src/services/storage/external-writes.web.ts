/** Calls `listener` when another tab changes one of `keys`. */
export function subscribeToExternalWrites(keys: string[], listener: () => void): void {
  window.addEventListener('storage', ({ key }) => {
    // The key is null when the whole storage is cleared.
    if (key === null || keys.includes(key)) listener();
  });
}
