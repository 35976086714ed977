import { useKeyboardShortcuts } from '@/components/useKeyboardShortcuts';

/** A page-turn pedal is a keyboard that sends one pair of these keys, depending on its mode. */
export function usePedalKeys(onTurn: (direction: 1 | -1) => void): void {
  const turnForward = (): void => onTurn(1);
  const turnBack = (): void => onTurn(-1);
  useKeyboardShortcuts({
    ' ': turnForward,
    PageDown: turnForward,
    ArrowDown: turnForward,
    ArrowRight: turnForward,
    PageUp: turnBack,
    ArrowUp: turnBack,
    ArrowLeft: turnBack,
  });
}
