import { getTriadType, parseChord, type Chord } from './chord';
import { getNoteName, getPitchClass, toPitchClass } from './pitch';

export const MAX_CAPO_FRET = 9;
/** Above this fret the guitar sounds thin, so it is never suggested. */
const MAX_SUGGESTED_FRET = 7;
const CAPO_COST = 0.08;
const COST_PER_FRET = 0.025;

const OPEN_TRIADS = ['C', 'D', 'E', 'G', 'A', 'Am', 'Dm', 'Em'];
/** The effort of common shapes, between an open chord (0) and any other barre chord (1). */
const SHAPE_COSTS: Record<string, number> = { B7: 0.2, Fmaj7: 0.2, F: 0.5, Bm: 0.7 };

/** The capo fret, or 0 for none, that makes the sounding chords easiest to play. */
export function findEasiestCapo(soundingSymbols: string[]): number {
  const chords = soundingSymbols.flatMap((symbol) => parseChord(symbol) ?? []);
  const costs = Array.from({ length: MAX_SUGGESTED_FRET + 1 }, (_, fret) =>
    chords.reduce((total, chord) => total + getShapeCost(chord, fret) + getCapoCost(fret), 0),
  );
  return costs.indexOf(Math.min(...costs));
}

/** The fret that gives a song's written shapes after transposing, or null if it is out of range. */
export function getWrittenCapo(songCapo: number | null, semitones: number): number | null {
  if (!songCapo) return null;
  const fret = toPitchClass(songCapo + semitones);
  return fret >= 1 && fret <= MAX_CAPO_FRET ? fret : null;
}

function getCapoCost(fret: number): number {
  return fret === 0 ? 0 : CAPO_COST + fret * COST_PER_FRET;
}

function getShapeCost({ root, quality }: Chord, capoFret: number): number {
  const triadType = getTriadType(quality);
  if (triadType === 'diminished') return 1;
  const shapeRoot = getNoteName(getPitchClass(root) - capoFret, 'sharp');
  const triadSymbol = triadType === 'minor' ? `${shapeRoot}m` : shapeRoot;
  if (OPEN_TRIADS.includes(triadSymbol)) return 0;
  return SHAPE_COSTS[shapeRoot + quality] ?? SHAPE_COSTS[triadSymbol] ?? 1;
}
