import type { GuitarShape } from '@stuti/types';
import guitarDatabase from '@tombatossals/chords-db/lib/guitar.json' with { type: 'json' };
import { toChordSymbol, type Chord } from './chord';
import {
  getPartialFingerings,
  moveFingering,
  removeDuplicateShapes,
  type Fingering,
} from './fingering';
import { countSemitones } from './pitch';
import { createVoicingCheck } from './voicing';

interface DatabaseEntry {
  key: string;
  suffix: string;
  positions: Fingering[];
}

const MAX_DERIVED_SHAPE_COUNT = 4;
const ENTRIES: DatabaseEntry[] = Object.values(guitarDatabase.chords).flat();

/**
 * The bundled shapes that sound `chord`, most common first. Shapes are chosen by their notes
 * rather than their names, which covers every spelling and skips the database's wrong entries.
 */
export function findBundledGuitarShapes(chord: Chord): GuitarShape[] {
  const isVoicing = createVoicingCheck(chord);
  if (!isVoicing) return [];
  const symbol = toChordSymbol(chord);
  const selectVoicings = (fingerings: Fingering[]): GuitarShape[] =>
    fingerings.map((fingering) => createShape(symbol, fingering)).filter(isVoicing);

  const rootEntries = ENTRIES.filter((entry) => countSemitones(entry.key, chord.root) === 0);
  const [listedShapes = []] = rootEntries
    .filter((entry) => entry.suffix.includes('/') === (chord.bass !== null))
    .map((entry) => selectVoicings(entry.positions))
    .sort((left, right) => right.length - left.length);
  if (listedShapes.length > 0) return listedShapes;

  // The database has no power chords and few slash chords, so these are derived from other shapes.
  const rootFingerings = rootEntries.flatMap((entry) => entry.positions);
  const derivedShapes = [
    moveAllFingerings(chord.root),
    rootFingerings.flatMap((fingering) => getPartialFingerings(fingering, 4)),
    rootFingerings.flatMap((fingering) => getPartialFingerings(fingering, 3)),
  ].flatMap((fingerings) =>
    selectVoicings(fingerings).sort((left, right) => left.baseFret - right.baseFret),
  );
  return removeDuplicateShapes(derivedShapes).slice(0, MAX_DERIVED_SHAPE_COUNT);
}

function moveAllFingerings(root: string): Fingering[] {
  return ENTRIES.flatMap(({ key, positions }) =>
    positions.flatMap((position) => moveFingering(position, countSemitones(key, root)) ?? []),
  );
}

function createShape(symbol: string, { frets, fingers, baseFret }: Fingering): GuitarShape {
  return { symbol, instrument: 'guitar', frets, fingers, baseFret };
}
