import { getFieldKind } from '../draft/draft-fields';
import { readSectionLabel } from '../draft/section-label';
import { readChordRow, type PositionedChord } from './chord-row';

import { readLabelLine, type LabelLine } from './label-line';

export type Token =
  | { type: 'blank' }
  | { type: 'tablature' }
  | { type: 'directive'; name: string; value: string }
  | { type: 'field'; name: string; value: string; text: string }
  | ({ type: 'label' } & LabelLine)
  | { type: 'chords'; chords: PositionedChord[] }
  | { type: 'remark'; text: string }
  | { type: 'lyrics'; text: string };

export type Directive = Extract<Token, { type: 'directive' }>;

const DIRECTIVE_PATTERN = /^\{ *([^\s:{}]+)(?:[ :](.*))?\}$/;
const FIELD_PATTERN = /^([a-z][a-z/_ -]{0,24}):(.*)$/i;
/** Fields that people write without a colon, by field name. */
const BARE_FIELD_PATTERNS = Object.entries({
  capo: /^\(?capo[ :=–-]{0,3}(?:on )?(?:fret )?(\d{1,2})(?:st|nd|rd|th)?(?: fret)?\)?$/i,
  key: /^(?:key|scale)(?: of)?[ =–-]{1,3}([a-g][#b♯♭]?(?:m| major| minor)?)$/i,
  tempo: /^tempo[ =–-]{1,3}(\d{2,3})(?: ?bpm)?$/i,
  time: /^(?:time|beat)[ :=–-]{1,3}(\d{1,2}\/\d{1,2})$/i,
  number: /^(?:(?:hymn|song)(?: no\.?)?|no\.) #?(\d{1,4})$/i,
  ccli: /^(ccli[ -]\D{0,20}\d+|for use solely with the songselect)/i,
  copyright: /^((?:©|\(c\) \d|copyright (?:©|\(c\)|\d)).*)$/i,
  author: /^(?:words and music|words|music|written) by (.*)$/i,
});
/** The raga, the tala or the tune, which Indian hymn books print under a title. */
const TUNE_NOTE_PATTERN =
  /^(?:raa?ga?m?|th?aa?la?m?|राग|ताल|चाल|तर्ज़?|இ?ராகம்|தாளம்|రాగం|రాగము|తాళం|తాళము|ರಾಗ|ತಾಳ) ?:/i;
const STRING_ROW_PATTERN = /^[a-g-]?[#b]? {0,3}[|:]*[-\d][^ ]{0,12}--/i;
const FINGERING_PATTERN =
  /^(?:\(?[A-G][^ =]{0,12}(?: alt)?[ :=|']+[xX\d]{5,6}\b(?! [A-Za-z]{3,}\b)|[xX\d]{6}(?: {2}|$)|EADGBE\b)/;
/** Underlines, the slashes of a strumming pattern, carets under tablature, and code fences. */
const RULE_PATTERN = /^[-=_*~|/ ]+$|^\^|^```/;
/** The tags of Ultimate Guitar, which take no columns. */
const SITE_TAG_PATTERN = /\[\/?(?:ch|tab)\]/g;

export function readDirective(line: string): Directive | null {
  const [, name, value = ''] = DIRECTIVE_PATTERN.exec(line.trim()) ?? [];
  if (!name) return null;
  const argument = value.replace(/^ *:/, '').trim();
  if (name.toLowerCase() !== 'meta') {
    return { type: 'directive', name: name.toLowerCase(), value: argument };
  }
  const [fieldName] = argument.split(/[ :]/, 1);
  const fieldValue = argument.slice(fieldName.length + 1).trim();
  return { type: 'directive', name: fieldName.toLowerCase(), value: fieldValue };
}

/** Classifies a line of ChordPro, OnSong or plain text. Returns null for one that means nothing. */
export function readToken(rawLine: string): Token | null {
  const line = rawLine.replace(SITE_TAG_PATTERN, '');
  const text = line.trim();
  if (text === '') return { type: 'blank' };
  if (text.startsWith('#')) return null;
  if (text.startsWith('{')) return readMarker(text) ?? readDirective(text) ?? readLyrics(line);
  if (RULE_PATTERN.test(text)) return null;

  const field = readField(text);
  if (!field && (STRING_ROW_PATTERN.test(text) || FINGERING_PATTERN.test(text))) {
    return { type: 'tablature' };
  }
  const label = readLabelLine(line);
  return label ? { type: 'label', ...label } : (field ?? readRemark(text) ?? readLyrics(line));
}

function readRemark(text: string): Token | null {
  if (TUNE_NOTE_PATTERN.test(text)) return { type: 'remark', text };
  const content = /^\[\*?([^[\]]+)\]$/.exec(text)?.[1];
  return content && !readChordRow(content) ? { type: 'remark', text: content } : null;
}

/** The chart format's own markers, such as "{verse 1}". */
function readMarker(text: string): Token | null {
  const content = /^\{([^:{}]{3,})\}$/.exec(text)?.[1];
  const name = content && readSectionLabel(content);
  return name ? createLabelToken(name) : null;
}

export function createLabelToken(name: string, { isRepeat = false } = {}): Token {
  return { type: 'label', name, remainder: '', isRepeat, playCount: 1 };
}

function readField(text: string): Token | null {
  const [, name, value] = FIELD_PATTERN.exec(text) ?? [];
  if (name && name.length > 2 && getFieldKind(name)) return { type: 'field', name, value, text };
  for (const [bareName, pattern] of BARE_FIELD_PATTERNS) {
    const bareValue = pattern.exec(text)?.[1];
    if (bareValue) return { type: 'field', name: bareName, value: bareValue, text };
  }
  return null;
}

export function readLyrics(line: string): Token {
  const chords = readChordRow(line);
  return chords ? { type: 'chords', chords } : { type: 'lyrics', text: line };
}
