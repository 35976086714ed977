import type { TextRange } from '@stuti/types';
import type { Pattern } from './search-query';
import { EMIT_FLAG, KEY_TRANSITIONS, SYMBOL_MASK } from './sound-key';

const WINDOW_MARGIN = 6;
/** A matching text can have more sounds than the pattern. */
const MAX_MATCH_LENGTH_RATIO = 1.3;

/** Finds where the pattern's key ends with the fewest edits, by Myers' bit-parallel algorithm. */
function findKeyEnds(pattern: Pattern, text: Uint8Array, maxDistance: number): number[] {
  const { keyMasks, keyLength } = pattern;
  const [transitions, emitFlag, symbolMask] = [KEY_TRANSITIONS, EMIT_FLAG, SYMBOL_MASK];
  const lastShift = keyLength - 1;
  let ends: number[] = [];
  let bestDistance = maxDistance;
  let distance = keyLength;
  let verticalPositive = -1;
  let verticalNegative = 0;
  let state = 0;
  for (let index = 0; index < text.length; index++) {
    state = transitions[(state << 8) | text[index]];
    if (state < emitFlag) continue;
    const matches = keyMasks[state & symbolMask] | verticalNegative;
    const diagonalZero =
      (((matches & verticalPositive) + verticalPositive) ^ verticalPositive) | matches;
    const horizontalPositive = verticalNegative | ~(diagonalZero | verticalPositive);
    const horizontalNegative = verticalPositive & diagonalZero;
    distance += ((horizontalPositive >> lastShift) & 1) - ((horizontalNegative >> lastShift) & 1);
    verticalPositive = (horizontalNegative << 1) | ~(diagonalZero | (horizontalPositive << 1));
    verticalNegative = (horizontalPositive << 1) & diagonalZero;
    if (distance > bestDistance) continue;
    if (distance < bestDistance) ends = [];
    bestDistance = distance;
    ends.push(index);
  }
  return ends;
}

/** Finds the parts of `text` that are worth aligning: those whose key is nearest the pattern's. */
export function findWindows(pattern: Pattern, text: Uint8Array, maxDistance: number): TextRange[] {
  if (pattern.keyLength === 0) return [{ start: 0, end: text.length }];
  const soundCount = pattern.sounds.length;
  const windows: TextRange[] = [];
  for (const keyEnd of findKeyEnds(pattern, text, maxDistance)) {
    const start = Math.max(
      0,
      keyEnd - Math.ceil(MAX_MATCH_LENGTH_RATIO * soundCount) - WINDOW_MARGIN,
    );
    const end = Math.min(text.length, keyEnd + soundCount - pattern.keyLength + WINDOW_MARGIN);
    const previous = windows.at(-1);
    if (previous && start <= previous.end) previous.end = end;
    else windows.push({ start, end });
  }
  return windows;
}
