import { MAX_LABEL_LENGTH, readSectionLabel } from '../draft/section-label';
import { readChordRow } from './chord-row';

export interface LabelLine {
  name: string;
  /** The line with the label blanked out, so that chords above it keep their columns. */
  remainder: string;
  /** The label only calls for an earlier section again, as "Repeat chorus" does. */
  isRepeat: boolean;
  playCount: number;
}

const ENCLOSED_PATTERN = /^(?:\[([^[\]]+)\]|\((.+)\)|\*+([^*]+)\*+|[-=~]+([^=~]*[^-=~])[-=~]*):?$/;
const PLAY_COUNT_PATTERN = / ?\(?(?:[x×] ?(\d)|\b(\d) ?[x×])\)?:?$/i;
const REPEAT_PATTERN = /^repeat (?:the )?/i;
const PREFIX_PATTERN = /^ *(?:([^:[\]]{1,40}):-?|([\d०-९௦-௯౦-౯೦-೯]{1,2}) ?[.)](?!\d))/;
/** A hymn book's abbreviation before the first words: "Cho.—", "धृ.", "ప||", "అ.ప.". */
const ABBREVIATION_PATTERN =
  /^ *(cho|chorus|ref|refrain|(?:[అಅ]\.)?[\u0900-\u0963\u0b80-\u0d63]{1,10}) ?(?:\.(?!\.)|\|\||॥)[—–-]?/i;
const COUNT_AFTER_BRACKET_PATTERN = /^\[([^[\]]+)\] ?(\(?(?:[x×] ?\d|\d ?[x×])\)?)$/i;
const SCRIPTURE_REFERENCE_PATTERN = /^ *\d+:\d/;
/** Short labels that are also chords or words, and count only with a colon. */
const WEAK_LABEL_PATTERN = /^(?:[bcei] ?\d*|[pv]|end|int|को)[.-]*$/i;
const CHORD_LIKE_PATTERN = /^[bce][ -]?\d*$/i;

/** Reads "Verse 1", "[Chorus x2]", "Repeat chorus", "பல்லவி", "Intro: G C" and "2. First line". */
export function readLabelLine(line: string): LabelLine | null {
  const text = line.trim().replace(COUNT_AFTER_BRACKET_PATTERN, '[$1 $2]');
  return readWholeLine(text) ?? readPrefix(line);
}

function readWholeLine(text: string): LabelLine | null {
  if (text.length > MAX_LABEL_LENGTH) return null;
  const enclosedText = ENCLOSED_PATTERN.exec(text)?.slice(1).find(Boolean)?.trim();
  const fullLabel = (enclosedText ?? text).replace(/\btwice\b/i, 'x2');
  const label = fullLabel.replace(PLAY_COUNT_PATTERN, '').replace(REPEAT_PATTERN, '');
  if ((enclosedText ? CHORD_LIKE_PATTERN : WEAK_LABEL_PATTERN).test(label)) return null;
  // "(2)" under a line means that the line is sung twice.
  if (/^[(-]+ ?\d+\)?$/.test(text)) return null;
  const name = readSectionLabel(label);
  if (!name) return null;
  const playCount = Number(PLAY_COUNT_PATTERN.exec(fullLabel)?.slice(1).find(Boolean) ?? 1);
  return { name, remainder: '', isRepeat: REPEAT_PATTERN.test(fullLabel), playCount };
}

function readPrefix(line: string): LabelLine | null {
  const [prefix, label, verseNumber] =
    PREFIX_PATTERN.exec(line) ?? ABBREVIATION_PATTERN.exec(line) ?? [];
  if (!prefix || SCRIPTURE_REFERENCE_PATTERN.test(line)) return null;
  const remainder = ' '.repeat(prefix.length) + line.slice(prefix.length);
  // Before chords, a label may be a phrase: "Intro, with flute: G C".
  const [firstWord] = (label ?? '').split(/[ ,]/);
  const name =
    readSectionLabel(label ?? verseNumber) ??
    (readChordRow(remainder) && readSectionLabel(firstWord));
  return name ? { name, remainder, isRepeat: false, playCount: 1 } : null;
}
