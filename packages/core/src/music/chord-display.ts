import type { AccidentalPreference, Chart, Song } from '@stuti/types';
import { inferKey, isMinorKey, normalizeKey } from './key';
import { toNashvilleNumber } from './nashville';
import { getSemitoneOffset, transposeChord, transposeKey } from './transpose';

interface ChordDisplayOptions {
  originalKey: string;
  /** The key to sound in. Null keeps the original. */
  targetKey: string | null;
  preference: AccidentalPreference | null;
  capoFret?: number;
  isNashville?: boolean;
}

/** How one musician sees a song's chords. Each function takes a chord as the body writes it. */
export interface ChordDisplay {
  /** The key that the band hears. A capo never changes it. */
  soundingKey: string;
  /** The key of the shapes that a guitarist plays behind the capo. */
  shapeKey: string;
  capoFret: number;
  getSoundingChord(symbol: string): string;
  getShapeChord(symbol: string): string;
  /** The text over the lyric: the shape, or its Nashville number. */
  getLabel(symbol: string): string;
}

/** The stated key, else the key read from the chords, else null. */
export function getOriginalKey(song: Pick<Song, 'originalKey'>, chart: Chart): string | null {
  return normalizeKey(song.originalKey ?? '') ?? inferKey(chart);
}

export function createChordDisplay(options: ChordDisplayOptions): ChordDisplay {
  const { originalKey, preference, capoFret = 0, isNashville = false } = options;
  const soundingKey = getSoundingKey(options);
  const shapeKey = transposeKey(soundingKey, -capoFret, preference);
  const getShapeChord = (symbol: string): string =>
    transposeChord(symbol, originalKey, shapeKey, preference);
  return {
    soundingKey,
    shapeKey,
    capoFret,
    getSoundingChord: (symbol) => transposeChord(symbol, originalKey, soundingKey, preference),
    getShapeChord,
    getLabel: isNashville ? (symbol) => toNashvilleNumber(symbol, originalKey) : getShapeChord,
  };
}

function getSoundingKey({ originalKey, targetKey, preference }: ChordDisplayOptions): string {
  const key = targetKey ?? originalKey;
  // Transposing cannot change the mode, so a target of the other mode gives only its tonic.
  return isMinorKey(key) === isMinorKey(originalKey)
    ? transposeKey(key, 0, preference)
    : transposeKey(originalKey, getSemitoneOffset(originalKey, key), preference);
}
