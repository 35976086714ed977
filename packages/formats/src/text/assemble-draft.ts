import { normalizeKey } from '@stuti/core/music/key';
import { transposeChord, transposeKey } from '@stuti/core/music/transpose';
import { readChord } from '../draft/chord-text';
import { getFieldKind } from '../draft/draft-fields';
import type { DraftField, DraftSection, SongDraft } from '../draft/song-draft';
import { interpretDirective, removeMarkup, type Instruction } from './directives';
import { mergeChordRows } from './merge-chord-rows';
import { SectionCollector } from './section-collector';
import type { Token } from './tokenize';

const BRACKETS_PATTERN = /\[([^[\]]*)\]/g;
const RECALLED_CHORD = '[^]';

export function assembleDraft(tokens: Token[]): SongDraft {
  const instructions = mergeChordRows(tokens).flatMap((token) =>
    token.type === 'directive' ? (interpretDirective(token) ?? []) : token,
  );
  const fields: DraftField[] = [];
  const collector = new SectionCollector();
  let previousType: Instruction['type'] = 'blank';

  for (const instruction of applyTranspositions(removeNotation(instructions))) {
    switch (instruction.type) {
      case 'metadata':
        fields.push([instruction.name, instruction.value]);
        break;
      case 'field':
        // Inside a stanza, "Time: it is fleeting" is a line of the song.
        if (previousType === 'lyrics' && getFieldKind(instruction.name) !== 'copyright') {
          collector.addLine(instruction.text);
        } else {
          fields.push([instruction.name, instruction.value]);
        }
        break;
      case 'start':
        collector.startEnvironment(instruction.name);
        break;
      case 'end':
        collector.endEnvironment();
        break;
      case 'label':
        collector.addLabel(instruction);
        if (instruction.remainder.trim()) collector.addRemark(instruction.remainder);
        break;
      case 'blank':
        collector.addBlankLine();
        break;
      case 'remark':
        collector.addRemark(instruction.text);
        break;
      case 'lyrics':
        collector.addLine(removeMarkup(instruction.text));
        break;
    }
    previousType = instruction.type;
  }
  return { fields, sections: recallChords(collector.finish()) };
}

function removeNotation(instructions: Instruction[]): Instruction[] {
  let isInNotation = false;
  return instructions.filter(({ type }) => {
    if (type === 'start-notation' || type === 'end') isInNotation = type === 'start-notation';
    return !isInNotation;
  });
}

/** "{transpose: 2}" adds to the current shift, and "{transpose}" restores the one before it. */
function applyTranspositions(instructions: Instruction[]): Instruction[] {
  if (!instructions.some(({ type }) => type === 'transpose')) return instructions;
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
      if (instruction.semitones !== null)
        keys.push(transposeKey(currentKey, instruction.semitones));
      else if (keys.length > 1) keys.pop();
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

/** "[^]" stands for the chord at the same position in the first section of the same kind. */
function recallChords(sections: DraftSection[]): DraftSection[] {
  const chordsByKind = new Map<string, string[]>();
  return sections.map((section) => {
    const [kind] = (section.name ?? 'verse').split(' ');
    const text = section.lines.join('\n');
    const chords = chordsByKind.get(kind) ?? text.match(BRACKETS_PATTERN) ?? [];
    chordsByKind.set(kind, chords);
    if (!text.includes(RECALLED_CHORD)) return section;
    let chordIndex = -1;
    const recalledText = text.replace(BRACKETS_PATTERN, (bracket) => {
      chordIndex += 1;
      return bracket === RECALLED_CHORD ? (chords[chordIndex] ?? '') : bracket;
    });
    return { ...section, lines: recalledText.split('\n') };
  });
}
