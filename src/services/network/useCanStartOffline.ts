/** A phone app's code is always on the device. */
export function useCanStartOffline(): boolean {
  return true;
}
