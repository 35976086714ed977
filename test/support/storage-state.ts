/** Browser storage of a device that has passed the welcome screen. */
export function createStorageState(origin: string, preferences: object = {}) {
  const value = JSON.stringify({ state: { hasSeenWelcome: true, ...preferences }, version: 1 });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'stuti:device:preferences', value }] }],
  };
}
