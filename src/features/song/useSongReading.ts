import { getChordSymbols } from '@stuti/core/chart/chart-chords';
import { parseChart } from '@stuti/core/chart/parse-chart';
import {
  createChordDisplay,
  getOriginalKey,
  type ChordDisplay,
} from '@stuti/core/music/chord-display';
import { getSemitoneOffset, transposeKey } from '@stuti/core/music/transpose';
import type { Chart, LyricScript, Song } from '@stuti/types';
import { useMemo, useState } from 'react';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useReaderSettings } from './reader-settings-store';
import { useSongSettings } from './useSongSettings';

/** A song together with one musician's way of reading it. */
export interface SongReading {
  song: Song;
  chart: Chart;
  /** Every chord occurrence, as written. */
  chordSymbols: string[];
  originalKey: string | null;
  /** Null when neither the song nor its setlist gives a key. */
  display: ChordDisplay | null;
  semitones: number;
  /** The sounding key, when it is not the original one. */
  changedKey: string | null;
  script: LyricScript;
  setSemitones(semitones: number): void;
  /** Null returns to the original key. */
  setKey(key: string | null): void;
  setCapoFret(capoFret: number): void;
  setScript(script: LyricScript): void;
}

interface ReadingOptions {
  /**
   * The key that a setlist or link gives; null is the original key. It takes the place of the
   * remembered key, and transposing from it is not remembered.
   */
  key?: string | null;
}

export function useSongReading(song: Song, { key: givenKey }: ReadingOptions = {}): SongReading {
  const preference = usePreferences((preferences) => preferences.accidentalPref);
  const isNashville = useReaderSettings((state) => state.isNashville);
  const [unsavedSemitones, setUnsavedSemitones] = useState<number | null>(null);
  const parsedSong = useMemo(() => {
    const chart = parseChart(song.body);
    return {
      chart,
      chordSymbols: getChordSymbols(chart),
      originalKey: getOriginalKey(song, chart),
    };
  }, [song]);
  const { updateSettings, ...settings } = useSongSettings(song.id, parsedSong.originalKey);

  const remembersKey = givenKey === undefined;
  const baseKey = parsedSong.originalKey ?? givenKey ?? null;
  const givenSemitones = baseKey && givenKey ? getSemitoneOffset(baseKey, givenKey) : 0;
  const semitones = remembersKey ? settings.semitones : (unsavedSemitones ?? givenSemitones);
  // Shifting from the given key keeps its spelling, such as Gb rather than F#.
  const targetKey = baseKey && transposeKey(givenKey ?? baseKey, semitones - givenSemitones);
  const { capoFret, script } = settings;
  const display = useMemo(
    () =>
      baseKey
        ? createChordDisplay({ originalKey: baseKey, targetKey, preference, capoFret, isNashville })
        : null,
    [baseKey, targetKey, preference, capoFret, isNashville],
  );

  function setSemitones(value: number): void {
    if (remembersKey) updateSettings({ semitones: value });
    else setUnsavedSemitones(value);
  }

  return {
    ...parsedSong,
    song,
    display,
    semitones,
    changedKey:
      display && (semitones !== 0 || !parsedSong.originalKey) ? display.soundingKey : null,
    script,
    setSemitones,
    setKey: (key) => setSemitones(baseKey && key ? getSemitoneOffset(baseKey, key) : 0),
    setCapoFret: (value) => updateSettings({ capoFret: value }),
    setScript: (value) => updateSettings({ script: value }),
  };
}
