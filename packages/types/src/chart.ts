export type SectionKind =
  'verse' | 'chorus' | 'pre-chorus' | 'bridge' | 'intro' | 'interlude' | 'ending' | 'other';

/** A bracket and the lyric text up to the next bracket. */
export interface ChartSegment {
  /** Bracket content that parses as a chord, such as "D/F#". */
  chord?: string;
  /** Bracket content that is not a chord, such as "N.C.". Never transposed or projected. */
  annotation?: string;
  text: string;
}

export interface ChartLine {
  segments: ChartSegment[];
}

export interface ChartSection {
  /** Lowercase marker content, such as "verse 1". A body that writes a chorus twice repeats the name. */
  name: string;
  kind: SectionKind;
  number: number | null;
  lines: ChartLine[];
}

export interface Chart {
  sections: ChartSection[];
}
