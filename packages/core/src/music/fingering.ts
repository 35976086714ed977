import type { GuitarShape } from '@stuti/types';
import { toPitchClass } from './pitch';

export type Fingering = Pick<GuitarShape, 'frets' | 'fingers' | 'baseFret'>;

/** One finger's press. It is a barre when it spans several strings. */
interface FingerPress {
  finger: number;
  fret: number;
  firstString: number;
  lastString: number;
}

export const MUTED_FRET = -1;
export const OPEN_FRET = 0;
export const STRING_COUNT = 6;

/** MIDI numbers of the open strings in standard tuning, from the low E. */
const OPEN_STRING_PITCHES = [40, 45, 50, 55, 59, 64];

/** Frets counted from the nut, as guitarists write them: "x02210", or "8-10-10-9-8-8". */
export function formatFrets(fingering: Fingering): string {
  const labels = getAbsoluteFrets(fingering).map((fret) =>
    fret === MUTED_FRET ? 'x' : String(fret),
  );
  return labels.join(labels.some((label) => label.length > 1) ? '-' : '');
}

/** The pitch classes of the sounding strings, from the lowest pitch. */
export function getSoundingPitchClasses(fingering: Fingering): number[] {
  return getAbsoluteFrets(fingering)
    .flatMap((fret, index) => (fret === MUTED_FRET ? [] : OPEN_STRING_PITCHES[index] + fret))
    .sort((left, right) => left - right)
    .map(toPitchClass);
}

export function getFingerPresses({ frets, fingers }: Fingering): FingerPress[] {
  const presses: FingerPress[] = [];
  frets.forEach((fret, stringIndex) => {
    if (fret <= OPEN_FRET) return;
    const finger = fingers[stringIndex];
    // A barre would stop any string under it that has to sound at a lower fret.
    const canExtend = (press: FingerPress): boolean =>
      press.finger === finger &&
      press.fret === fret &&
      frets
        .slice(press.lastString, stringIndex)
        .every((other) => other >= fret || other === MUTED_FRET);
    const barre = finger === 0 ? undefined : presses.find(canExtend);
    if (barre) barre.lastString = stringIndex;
    else presses.push({ finger, fret, firstString: stringIndex, lastString: stringIndex });
  });
  return presses;
}

/** Slides a fingering along the neck. Returns null when open strings hold it in place. */
export function moveFingering(fingering: Fingering, semitones: number): Fingering | null {
  if (semitones === 0) return fingering;
  if (fingering.frets.includes(OPEN_FRET)) return null;
  const unusedFretCount = Math.min(...fingering.frets.filter((fret) => fret > OPEN_FRET)) - 1;
  const frets = fingering.frets.map((fret) => (fret > OPEN_FRET ? fret - unusedFretCount : fret));
  const baseFret = toPitchClass(fingering.baseFret - 1 + unusedFretCount + semitones) + 1;
  return { frets, fingers: fingering.fingers, baseFret };
}

/** Every way to sound only `stringCount` adjacent strings of a fingering. */
export function getPartialFingerings(fingering: Fingering, stringCount: number): Fingering[] {
  return Array.from({ length: STRING_COUNT - stringCount + 1 }, (_, firstString) => {
    const isPlayed = (index: number): boolean =>
      index >= firstString && index < firstString + stringCount;
    return {
      frets: fingering.frets.map((fret, index) => (isPlayed(index) ? fret : MUTED_FRET)),
      fingers: fingering.fingers.map((finger, index) => (isPlayed(index) ? finger : 0)),
      baseFret: fingering.baseFret,
    };
  });
}

export function removeDuplicateShapes(shapes: GuitarShape[]): GuitarShape[] {
  const fretTexts = shapes.map(formatFrets);
  return shapes.filter((_, index) => fretTexts.indexOf(fretTexts[index]) === index);
}

function getAbsoluteFrets({ frets, baseFret }: Fingering): number[] {
  return frets.map((fret) => (fret > OPEN_FRET ? baseFret + fret - 1 : fret));
}
