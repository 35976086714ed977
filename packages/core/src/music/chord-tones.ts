import { getChord } from '@tonaljs/chord';
import { simplify, transpose } from '@tonaljs/note';
import { parseChord, type Chord } from './chord';
import { getPitchClass } from './pitch';

interface ChordTone {
  noteName: string;
  /** Whether a voicing may leave the tone out and still be this chord. */
  isOptional: boolean;
}

/** Rewrites spellings that tonal does not know, or reads otherwise: its "4" is a quartal chord. */
const QUALITY_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/^mi(?:n|nor)?/, 'm'],
  [/^[mM]ajor|Maj|^ma(?=\d)/, 'maj'],
  [/^4$/, 'sus4'],
  [/^m2$/, 'madd9'],
  [/^m4$/, 'madd4'],
  [/([\d(,])-(?=\d)/g, '$1b'],
  [/([\d(,])\+(?=\d)/g, '$1#'],
];

/** The tones of a chord from its root upward, without a slash bass. Empty for an unknown formula. */
export function getChordTones({ root, quality }: Chord): ChordTone[] {
  const formulaName = QUALITY_REWRITES.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    quality,
  );
  const { intervals } = getChord(formulaName, root);
  return intervals.map((interval) => {
    const noteName = transpose(root, interval);
    return {
      noteName: /##|bb/.test(noteName) ? simplify(noteName) : noteName,
      isOptional: isOptionalInterval(interval, intervals),
    };
  });
}

/** Whether two symbols name one chord, such as "C#m" and "Dbmin". */
export function isSameChord(leftSymbol: string, rightSymbol: string): boolean {
  const [left, right] = [parseChord(leftSymbol), parseChord(rightSymbol)];
  return left !== null && right !== null && getChordIdentity(left) === getChordIdentity(right);
}

function getChordIdentity(chord: Chord): string {
  const formula = getChordTones(chord).map(({ noteName }) => getPitchClass(noteName));
  const bassPitchClass = getPitchClass(chord.bass ?? chord.root);
  return [getPitchClass(chord.root), formula.join() || chord.quality, bassPitchClass].join(':');
}

/** Larger chords drop the perfect fifth, and the plain extensions below their highest one. */
function isOptionalInterval(interval: string, intervals: string[]): boolean {
  if (interval === '5P') return intervals.length > 3;
  return (interval === '9M' || interval === '11P') && interval !== intervals.at(-1);
}
