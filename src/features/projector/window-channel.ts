import type { WindowChannel } from './window-channel-types';

/** Null, because the phone app has one window. */
export const windowChannel = null as WindowChannel | null;
