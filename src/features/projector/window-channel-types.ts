import type { SlideCommand } from '@stuti/core/projector/slide-command';
import type { DisplayFrame } from './display-frame';

/** The presenter sends "frame" and "end". The second window sends "request" and "command". */
export type WindowMessage =
  | { type: 'frame'; frame: DisplayFrame }
  | { type: 'end' }
  | { type: 'request' }
  | { type: 'command'; command: SlideCommand };

/** Links the presenter to a second window of the same browser, with no server. */
export interface WindowChannel {
  /** Returns false when the browser blocks the window. */
  openWindow(): boolean;
  postMessage(message: WindowMessage): void;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (message: WindowMessage) => void): () => void;
}
