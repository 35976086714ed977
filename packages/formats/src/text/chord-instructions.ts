import { normalizeKey } from '@stuti/core/music/key';
import { transposeChord, transposeKey } from '@stuti/core/music/transpose';
import { readChord } from '../draft/chord-text';
import type { Instruction } from './directives';

const BRACKETS_PATTERN = /\[([^[\]]*)\]/g;
const RECALLED_CHORD = '[^]';
/** Bounds the growth of a file that repeats a long chorus many times. */
const MAX_EXPANDED_LENGTH = 5000;

/** Carries out the ChordPro instructions that change chords: "[^]" and "{transpose}". */
export function applyChordInstructions(instructions: Instruction[]): Instruction[] {
  const hasRecalls = instructions.some(
    (item) => item.type === 'lyrics' && item.text.includes(RECALLED_CHORD),
  );
  const recalledInstructions = hasRecalls ? recallChords(instructions) : instructions;
  if (!instructions.some(({ type }) => type === 'transpose')) return recalledInstructions;
  return applyTranspositions(expandChorusRepeats(recalledInstructions));
}

/** "[^]" stands for the chord at the same position in the first section of the same kind. */
function recallChords(instructions: Instruction[]): Instruction[] {
  const chordsByPosition = new Map<string, string>();
  let kind = 'verse';
  let chordIndex = 0;
  const recallChord = (bracket: string): string => {
    const position = `${kind} ${chordIndex}`;
    chordIndex += 1;
    if (bracket === RECALLED_CHORD) return chordsByPosition.get(position) ?? '';
    if (!chordsByPosition.has(position)) chordsByPosition.set(position, bracket);
    return bracket;
  };
  return instructions.map((instruction) => {
    if (instruction.type === 'start' || instruction.type === 'label') {
      [kind] = (instruction.name ?? 'verse').split(' ');
      chordIndex = 0;
    }
    if (instruction.type !== 'lyrics') return instruction;
    return { type: 'lyrics', text: instruction.text.replace(BRACKETS_PATTERN, recallChord) };
  });
}

/** In a song that changes key after its chorus, each repeat needs chords of its own. */
function expandChorusRepeats(instructions: Instruction[]): Instruction[] {
  const types = instructions.map(({ type }) => type);
  const startIndex = instructions.findIndex(
    (item) => item.type === 'start' && item.name === 'chorus',
  );
  const endIndex = types.indexOf('end', startIndex);
  if (startIndex < 0 || endIndex < 0 || !types.includes('transpose', endIndex)) return instructions;
  const chorus = instructions.slice(startIndex, endIndex + 1);
  const isRepeat = (item: Instruction): boolean =>
    item.type === 'label' && item.isRepeat && item.name === 'chorus';
  if (instructions.filter(isRepeat).length * chorus.length > MAX_EXPANDED_LENGTH)
    return instructions;
  return instructions.flatMap((instruction) => (isRepeat(instruction) ? chorus : instruction));
}

/** "{transpose: 2}" adds to the current shift, and "{transpose}" restores the one before it. */
function applyTranspositions(instructions: Instruction[]): Instruction[] {
  const [statedKey] = instructions.flatMap((instruction) =>
    instruction.type === 'metadata' && instruction.name === 'key'
      ? (normalizeKey(instruction.value) ?? [])
      : [],
  );
  const writtenKey = statedKey ?? 'C';
  const keys = [writtenKey];
  let openingKey: string | undefined;

  const transposedInstructions = instructions.map((instruction): Instruction => {
    const currentKey = keys[keys.length - 1];
    if (instruction.type === 'transpose') {
      if (instruction.semitones !== null) {
        keys.push(transposeKey(currentKey, instruction.semitones));
      } else if (keys.length > 1) {
        keys.pop();
      }
    }
    if (instruction.type !== 'lyrics') return instruction;
    openingKey ??= currentKey;
    return { type: 'lyrics', text: transposeLine(instruction.text, writtenKey, currentKey) };
  });
  if (!statedKey || !openingKey) return transposedInstructions;
  return [{ type: 'metadata', name: 'key', value: openingKey }, ...transposedInstructions];
}

function transposeLine(line: string, fromKey: string, toKey: string): string {
  if (fromKey === toKey) return line;
  return line.replace(BRACKETS_PATTERN, (bracket, content: string) => {
    const chord = readChord(content);
    return chord ? `[${transposeChord(chord, fromKey, toKey)}]` : bracket;
  });
}
