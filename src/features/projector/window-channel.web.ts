import type { WindowChannel, WindowMessage } from './window-channel-types';

const WINDOW_PATH = '/display/local';
const WINDOW_NAME = 'stuti-display';
const WINDOW_FEATURES = 'popup,width=960,height=540';

// BroadcastChannel also works on plain HTTP, and across a reload of either window.
const channel = new BroadcastChannel('stuti:projector:v1');

export const windowChannel: WindowChannel | null = {
  openWindow: () => window.open(WINDOW_PATH, WINDOW_NAME, WINDOW_FEATURES) !== null,
  postMessage: (message) => channel.postMessage(message),
  subscribe(listener) {
    const handleMessage = (event: MessageEvent<WindowMessage>): void => listener(event.data);
    channel.addEventListener('message', handleMessage);
    return () => channel.removeEventListener('message', handleMessage);
  },
};
