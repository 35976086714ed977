import { getFieldKind } from '../draft/draft-fields';
import type { DraftField, SongDraft } from '../draft/song-draft';
import { applyChordInstructions } from './chord-instructions';
import { interpretDirective, removeMarkup, type Instruction } from './directives';
import { mergeChordRows } from './merge-chord-rows';
import { SectionCollector } from './section-collector';
import type { Token } from './tokenize';

export function assembleDraft(tokens: Token[]): SongDraft {
  const instructions = mergeChordRows(tokens).flatMap((token) =>
    token.type === 'directive' ? (interpretDirective(token) ?? []) : token,
  );
  const fields: DraftField[] = [];
  const collector = new SectionCollector();
  let previousType: Instruction['type'] = 'blank';

  for (const instruction of applyChordInstructions(removeNotation(instructions))) {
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
  return { fields, sections: collector.finish() };
}

function removeNotation(instructions: Instruction[]): Instruction[] {
  let isInNotation = false;
  return instructions.filter(({ type }) => {
    if (type === 'start-notation' || type === 'end') isInNotation = type === 'start-notation';
    return !isInNotation;
  });
}
