import { parseChord } from './chord';
import { formatKey, isMinorKey } from './key';
import { transposeChord } from './transpose';

const SCALE_LETTERS = 'CDEFGAB';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/**
 * The tonic is 1 in major and minor keys alike.
 * @example toNashvilleNumber('D7/F#', 'G') // '5⁷/7'
 */
export function toNashvilleNumber(symbol: string, key: string): string {
  // With C as the tonic, a note's letter gives its degree and its accidental carries over.
  const chord = parseChord(transposeChord(symbol, key, isMinorKey(key) ? 'Cm' : 'C'));
  if (!chord) return symbol;
  const quality = chord.quality.replace(/^\d+(?:\/9)?/, toSuperscript);
  const bass = chord.bass ? `/${toDegree(chord.bass)}` : '';
  return toDegree(chord.root) + quality + bass;
}

function toDegree(noteName: string): string {
  return formatKey(noteName.slice(1)) + (SCALE_LETTERS.indexOf(noteName[0]) + 1);
}

/** Keeps the 5 chord with a seventh from reading as fifty-seven. */
function toSuperscript(extension: string): string {
  return extension.replace('/', '').replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}
