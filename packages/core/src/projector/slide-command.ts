import type { Presentation } from './presentation';
import { getNextPosition, getPreviousPosition, type SongsById } from './running-order';

export type SlideCommand = 'next' | 'previous' | 'blank';

/** Returns `presentation` itself when the command has no effect. */
export function applySlideCommand(
  presentation: Presentation,
  songs: SongsById,
  command: SlideCommand,
): Presentation {
  if (command === 'blank') return { ...presentation, blank: !presentation.blank, joinCode: null };
  // The slide under the QR code has not been sung yet, so the first press only uncovers it.
  if (presentation.joinCode) return { ...presentation, joinCode: null };
  const getPosition = command === 'next' ? getNextPosition : getPreviousPosition;
  const position = getPosition(presentation, songs);
  return position ? { ...presentation, position } : presentation;
}
