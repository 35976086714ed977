import type { DoubtReason, Song } from '@stuti/types';
import { getChordSymbols } from '../chart/chart-chords';
import { getLineText } from '../chart/lyrics';
import { parseChart } from '../chart/parse-chart';
import { parseChord } from '../music/chord';
import { countSemitones } from '../music/pitch';
import { createShingles, getCoverage, getTextSymbols, type Shingles } from './shingles';
import { getSimilarity } from './similarity';
import type { SongProfile } from './song-profile';
import { haveDifferentTitleNumbers, haveSameTitle, isTitleSung } from './titles';

const MIN_CERTAIN_SIMILARITY = 0.65;
/** Below this ratio of lengths, the shorter song may be an excerpt that is sung on its own. */
const MIN_LENGTH_RATIO = 0.6;
/** About one line. */
const OPENING_LENGTH = 24;
/** About two lines. */
const MIN_EXCERPT_SHINGLE_COUNT = 30;
const MIN_OPENING_COVERAGE = 0.4;
const MIN_CHORUS_COVERAGE = 0.25;
const PROGRESSION_LENGTH = 2;
const MIN_PROGRESSION_COVERAGE = 0.6;
const NON_LATIN_PATTERN = /[\u0370-\u1cff\u3040-\ud7ff]/;

function isInLatinScript({ lyrics }: SongProfile): boolean {
  return !NON_LATIN_PATTERN.test(lyrics);
}

function getOpening({ symbols }: SongProfile): Shingles {
  return createShingles(symbols.slice(0, OPENING_LENGTH));
}

/** A doxology or a chorus that a longer hymn also holds, as opposed to that hymn's first verse. */
function isExcerpt(shorter: SongProfile, longer: SongProfile): boolean {
  if (shorter.shingles.length >= MIN_LENGTH_RATIO * longer.shingles.length) return false;
  if (shorter.shingles.length < MIN_EXCERPT_SHINGLE_COUNT) return true;
  if (haveSameTitle(shorter.song, longer.song)) return false;
  const hasSameOpening =
    getCoverage(getOpening(shorter), getOpening(longer)) >= MIN_OPENING_COVERAGE;
  return !hasSameOpening || !isTitleSung(longer.song, shorter);
}

function getChorus({ song }: SongProfile): Shingles {
  const chorus = parseChart(song.body).sections.find(({ kind }) => kind === 'chorus');
  return createShingles(getTextSymbols(chorus?.lines.map(getLineText).join('\n') ?? ''));
}

/** A new chorus makes a new song of an old hymn, and usually gives it a new title. */
function hasOtherChorus(left: SongProfile, right: SongProfile, hasSameTitle: boolean): boolean {
  const isChorusMissing = (source: SongProfile, other: SongProfile): boolean => {
    const chorus = getChorus(source);
    return chorus.length > 0 && getCoverage(chorus, other.shingles) < MIN_CHORUS_COVERAGE;
  };
  return hasSameTitle
    ? isChorusMissing(left, right) && isChorusMissing(right, left)
    : isChorusMissing(left, right) || isChorusMissing(right, left);
}

/** The steps between chord roots, which are the same in every key. */
function getProgressions({ body }: Song): Shingles {
  const roots = getChordSymbols(parseChart(body)).map((symbol) => parseChord(symbol)!.root);
  const steps = roots.slice(1).map((root, index) => countSemitones(roots[index], root));
  return createShingles(steps.filter(Boolean), PROGRESSION_LENGTH);
}

function hasOtherTune(left: Song, right: Song): boolean {
  if (!left.hasChords || !right.hasChords) return false;
  if (left.timeSignature && right.timeSignature && left.timeSignature !== right.timeSignature) {
    return true;
  }
  const [fewer, more] = [left, right]
    .map(getProgressions)
    .sort((first, second) => first.length - second.length);
  return fewer.length > 0 && getCoverage(fewer, more) < MIN_PROGRESSION_COVERAGE;
}

function haveTwoNumbersInOneBook(left: Song, right: Song): boolean {
  return left.books.some(({ name, number }) =>
    right.books.some(
      (other) => other.name === name && number && other.number && other.number !== number,
    ),
  );
}

/** Whether two songs are versions of one text, whatever their titles, scripts and tunes. */
export function haveSameWords(left: SongProfile, right: SongProfile): boolean {
  const [shorter, longer] =
    left.shingles.length <= right.shingles.length ? [left, right] : [right, left];
  return getSimilarity(left, right) >= MIN_CERTAIN_SIMILARITY && !isExcerpt(shorter, longer);
}

/** Why two similar songs need an editor's decision, or null when they are certainly one song. */
export function findDoubt(left: SongProfile, right: SongProfile): DoubtReason | null {
  const hasSameTitle = haveSameTitle(left.song, right.song);
  const isSungInBoth = ({ song }: SongProfile): boolean =>
    isTitleSung(song, left) && isTitleSung(song, right);

  if (!haveSameWords(left, right)) return 'partial_match';
  if (left.song.language !== right.song.language) return 'language';
  if (isInLatinScript(left) !== isInLatinScript(right)) return 'language';
  if (haveDifferentTitleNumbers(left.song, right.song)) return 'title';
  if (!hasSameTitle && !isSungInBoth(left) && !isSungInBoth(right)) return 'title';
  if (hasOtherChorus(left, right, hasSameTitle)) return 'chorus';
  if (hasOtherTune(left.song, right.song)) return 'chords';
  if (haveTwoNumbersInOneBook(left.song, right.song)) return 'book';
  return null;
}
