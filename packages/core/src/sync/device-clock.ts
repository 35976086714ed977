import type { SyncResponse } from '@stuti/types';

/** What a device knows about the server's clock. All values are milliseconds. */
export interface DeviceClock {
  /** Server time minus device time. */
  offset: number;
  /** The server's time in the last response. */
  serverTime: number;
  /** The time that the server recorded for this device's latest edit. */
  lastEditTime: number;
}

/** The clock readings at the moment of an edit. */
export interface EditTiming {
  deviceTime: number;
  clockOffset: number;
  /** The server time of the data on the screen. An edit always wins over what its author saw. */
  notBefore: number;
}

/** The device's times around one request. */
export interface RoundTrip {
  sentAt: number;
  receivedAt: number;
}

export const INITIAL_CLOCK: DeviceClock = { offset: 0, serverTime: 0, lastEditTime: 0 };

/**
 * The server read its clock during the round trip, which bounds the offset. The highest lower
 * bound so far is kept: it never falls while the clock runs steadily, so a device's edits keep
 * their order, and a slow response does not disturb a good estimate.
 */
export function updateClock(
  clock: DeviceClock,
  { serverTime, receipts }: Pick<SyncResponse, 'serverTime' | 'receipts'>,
  { sentAt, receivedAt }: RoundTrip,
): DeviceClock {
  const lowerBound = serverTime - receivedAt;
  const isEstimateValid = clock.serverTime > 0 && clock.offset <= serverTime - sentAt;
  return {
    offset: isEstimateValid ? Math.max(clock.offset, lowerBound) : lowerBound,
    serverTime,
    lastEditTime: Math.max(clock.lastEditTime, ...receipts.map(({ updatedAt }) => updatedAt)),
  };
}

/** The time of an edit on the server's clock. */
export function correctEditTime(edit: EditTiming, clock: DeviceClock, deviceNow: number): number {
  const correctedTime = edit.deviceTime + clock.offset;
  // An impossible result means that the device's clock was set after the edit was made.
  const isPossible = correctedTime >= edit.notBefore && edit.deviceTime <= deviceNow;
  const time = isPossible ? correctedTime : edit.deviceTime + edit.clockOffset;
  return Math.max(time, edit.notBefore, clock.lastEditTime);
}
