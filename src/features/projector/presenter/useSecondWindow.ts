import type { SlideCommand } from '@stuti/core/projector/slide-command';
import { useEffect, useEffectEvent } from 'react';
import type { DisplayFrame } from '../display-frame';
import { windowChannel } from '../window-channel';
import type { WindowMessage } from '../window-channel-types';

/** Sends each frame to the second window, and runs the commands of keys pressed there. */
export function useSecondWindow(
  frame: DisplayFrame | null,
  onCommand: (command: SlideCommand) => void,
): void {
  const handleMessage = useEffectEvent((message: WindowMessage) => {
    if (message.type === 'request' && frame) windowChannel?.postMessage({ type: 'frame', frame });
    if (message.type === 'command') onCommand(message.command);
  });

  useEffect(() => windowChannel?.subscribe((message) => handleMessage(message)), []);

  useEffect(() => {
    if (frame) windowChannel?.postMessage({ type: 'frame', frame });
  }, [frame]);
}
