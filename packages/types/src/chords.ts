/** Arrays run from the low E string to the high E string. */
export interface GuitarShape {
  symbol: string;
  instrument: 'guitar';
  /** -1 is muted, 0 is open, and 1 is `baseFret`. */
  frets: number[];
  /** 1 is the index finger, and 0 is none. */
  fingers: number[];
  baseFret: number;
}

export interface PianoShape {
  symbol: string;
  instrument: 'piano';
  /** Note names without octaves, from the lowest. */
  notes: string[];
}

export type ChordShape = GuitarShape | PianoShape;
export type Instrument = ChordShape['instrument'];
