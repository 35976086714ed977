import type { SlideCommand } from '@stuti/core/projector/slide-command';
import { useKeyboardShortcuts } from '@/components/useKeyboardShortcuts';

// Clickers and pedals send page or arrow keys, and "b" or "." for a black screen.
const COMMANDS_BY_KEY: Record<string, SlideCommand> = {
  ArrowRight: 'next',
  ArrowDown: 'next',
  PageDown: 'next',
  ' ': 'next',
  ArrowLeft: 'previous',
  ArrowUp: 'previous',
  PageUp: 'previous',
  b: 'blank',
  B: 'blank',
  '.': 'blank',
};

export function useSlideKeys(onCommand: (command: SlideCommand) => void): void {
  const shortcuts = Object.entries(COMMANDS_BY_KEY).map(([key, command]) => [
    key,
    () => onCommand(command),
  ]);
  useKeyboardShortcuts(Object.fromEntries(shortcuts));
}
