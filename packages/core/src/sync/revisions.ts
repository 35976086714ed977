/** The latest time that a Date can hold, which leaves room below Number.MAX_SAFE_INTEGER. */
const MAX_TIME_MS = 8.64e15;

/**
 * The lowest revision that a write may take. It follows the clock, so that writes made after a
 * restore pass the cursors that devices hold, and it passes `lostCursor` even if the clock is behind.
 */
export function getMinimumRevision(now: number, lostCursor = 0): number {
  return Math.max(now, Math.min(lostCursor + 1, MAX_TIME_MS));
}
