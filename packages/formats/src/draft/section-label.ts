import { parseSectionName } from '@stuti/core/chart/section-name';

export const MAX_LABEL_LENGTH = 40;

const OTHER_LABEL_PATTERN =
  /^(tag|solo|vamp|turnaround|break|breakdown|post-? ?chorus|descant|misc|other|response) ?(\d{0,2})$/;
/** The abbreviations of hymn books, and the plurals that head their verses. */
const NAMES_BY_HYMNAL_LABEL = new Map(
  Object.entries({
    verse: 'சரணங்கள் చరణములు చరణాలు చ',
    chorus: 'cho ref coro को ध्रु ప ಪ',
    'pre-chorus': 'అ.ప ಅ.ಪ',
  }).flatMap(([name, labels]) => labels.split(' ').map((label) => [label, name] as const)),
);
const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight'];
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii'];
/** The one-letter names of OpenLyrics, OpenLP and OpenSong that the chart format lacks. */
const NAMES_BY_CODE: Record<string, string> = { o: 'other', t: 'tag', s: 'solo', m: 'interlude' };

/**
 * The section name that a label stands for, or null for any other text.
 * @example readSectionLabel('பல்லவி') // 'chorus'
 */
export function readSectionLabel(label: string): string | null {
  if (label.length > MAX_LABEL_LENGTH) return null;
  const plainLabel = simplifyLabel(label);
  const { kind, number } = parseSectionName(plainLabel);
  if (kind !== 'other') return number === null ? kind : `${kind} ${number}`;
  const match = OTHER_LABEL_PATTERN.exec(plainLabel);
  return match ? `${match[1]} ${match[2]}`.trim() : readHymnalLabel(plainLabel);
}

function readHymnalLabel(label: string): string | null {
  const [word, digits = ''] = label.split(/ ?(\d+)$/);
  const name = NAMES_BY_HYMNAL_LABEL.get(word);
  return name ? `${name} ${digits}`.trim() : null;
}

/**
 * Names a section that a file has marked as one, whatever its label.
 * @example readSectionCode('v1a') // 'verse 1'
 */
export function readSectionCode(code: string): string {
  const [, letter, digits] = /^([a-z])(?:(\d+)[a-z]?)?$/.exec(code.toLowerCase()) ?? [];
  const label = letter ? `${NAMES_BY_CODE[letter] ?? letter} ${digits ?? ''}` : code;
  return readSectionLabel(label) ?? toCustomName(code);
}

/** "Final Chorus (softly)" gives "chorus", and "Verse Two" and "2nd verse" give "verse 2". */
function simplifyLabel(label: string): string {
  return label
    .trim()
    .toLowerCase()
    .replace(/ ?:$|\.$/, '')
    .replace(/^(?:final|last|guitar|piano) (?=.{4})/, '')
    .replace(/^([a-z-]{3,}(?: \d+)?) ?\([a-z ]+\)$/, '$1')
    .replace(/^([a-z-]{3,} ?\d)[a-d]$/, '$1')
    .replace(
      /^([a-z-]{3,}) ([a-d])$/,
      (_, name: string, letter: string) => `${name} ${'abcd'.indexOf(letter) + 1}`,
    )
    .replace(/^(\d)(?:st|nd|rd|th) (.+)$/, '$2 $1')
    .replace(
      /^([a-z-]{3,}) ([a-z]+)$/,
      (_, name: string, word: string) => `${name} ${readNumberWord(word) ?? word}`,
    );
}

function readNumberWord(word: string): number | null {
  const index = Math.max(NUMBER_WORDS.indexOf(word), ROMAN_NUMERALS.indexOf(word));
  return index < 0 ? null : index + 1;
}

function toCustomName(label: string): string {
  const words = label.toLowerCase().match(/[^\s{}[\]:]+/g) ?? ['other'];
  return words.join(' ').slice(0, MAX_LABEL_LENGTH).trim();
}
