import { getFieldKind } from '../draft/draft-fields';
import { readSectionCode, readSectionLabel } from '../draft/section-label';
import { readLabelLine } from './label-line';
import { createLabelToken, readToken, type Directive, type Token } from './tokenize';

export type Instruction =
  | Token
  | { type: 'metadata'; name: string; value: string }
  | { type: 'start'; name: string | null }
  | { type: 'start-notation' }
  | { type: 'end' }
  | { type: 'transpose'; semitones: number | null };

const ENVIRONMENT_PATTERN = /^(?:(start|end)_of_(\w+)|([se])o([vcbtg]))$/;
const ENVIRONMENTS_BY_LETTER: Record<string, string> = {
  v: 'verse',
  c: 'chorus',
  b: 'bridge',
  t: 'tab',
  g: 'grid',
};
/** Environments whose content is drawn by another program. */
const NOTATION_ENVIRONMENTS = ['abc', 'ly', 'svg', 'strum'];
/** Environments that set a layout and say nothing of the section's part in the song. */
const LAYOUT_ENVIRONMENTS = ['tab', 'grid', 'textblock', 'part'];
const COMMENT_PATTERN = /^(?:c|ci|cb|comment(?:_italic|_box|_bold)?|highlight|guitar_comment)$/;
const MARKUP_PATTERN = /<\/?(?:span|b|i|u|s|big|small|sub|sup|tt|img|sym|strut)\b[^<>]*>/gi;

export function removeMarkup(text: string): string {
  return text.replace(MARKUP_PATTERN, '');
}

/** What a ChordPro directive means for the song. Returns null for one that only affects printing. */
export function interpretDirective({ name: fullName, value }: Directive): Instruction | null {
  // A selector, as in "comment-guitar", limits a directive to one instrument.
  const [name] = fullName.split('-');
  if (COMMENT_PATTERN.test(name)) return interpretComment(removeMarkup(value).trim());
  if (getFieldKind(name)) return { type: 'metadata', name, value: removeMarkup(value) };
  if (name === 'transpose') {
    return { type: 'transpose', semitones: value ? parseInt(value, 10) % 12 || 0 : null };
  }
  if (name === 'chorus') {
    return createLabelToken(readLabelLine(readLabel(value))?.name ?? 'chorus', { isRepeat: true });
  }
  return interpretEnvironment(name, readLabel(value));
}

/** Older files name their sections, and even their capo, in comments. */
function interpretComment(text: string): Instruction | null {
  // "%{key}" is filled in at print time, and would be wrong after transposing.
  if (text === '' || text.includes('%{')) return null;
  const token = readToken(text);
  if (token?.type === 'label' && !/^\d.*[a-z]/i.test(text)) return token;
  if (token?.type === 'field') return { type: 'metadata', name: token.name, value: token.value };
  return { type: 'remark', text };
}

function interpretEnvironment(name: string, label: string): Instruction | null {
  const [, boundary, fullKind, boundaryLetter, kindLetter] = ENVIRONMENT_PATTERN.exec(name) ?? [];
  const kind = fullKind ?? ENVIRONMENTS_BY_LETTER[kindLetter];
  if (!kind) return null;
  if (boundary === 'end' || boundaryLetter === 'e') return { type: 'end' };
  if (NOTATION_ENVIRONMENTS.includes(kind)) return { type: 'start-notation' };
  return { type: 'start', name: getEnvironmentName(kind, label) };
}

function getEnvironmentName(kind: string, label: string): string | null {
  const numberedName = /^\d+$/.test(label) ? readSectionLabel(`${kind} ${label}`) : null;
  const knownName = numberedName ?? readLabelLine(label)?.name ?? readSectionLabel(kind);
  if (knownName) return knownName;
  if (label && kind !== 'grid') return readSectionCode(label);
  return LAYOUT_ENVIRONMENTS.includes(kind) ? null : readSectionCode(kind);
}

/** The argument of an environment is its label, or attributes of which one is the label. */
function readLabel(value: string): string {
  const label = value.includes('=') ? (/\blabel=(["'])(.*?)\1/.exec(value)?.[2] ?? '') : value;
  return removeMarkup(label).trim();
}
