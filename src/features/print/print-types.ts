import type { ChordDisplay } from '@stuti/core/music/chord-display';
import type { AccidentalPreference, LyricScript, Song } from '@stuti/types';

export interface PrintItem {
  song: Song;
  keyOverride?: string | null;
  /** Section names as sung. Without them, the sections are printed as written. */
  order?: string[];
  note?: string;
  /** One musician's key, capo and notation. It takes the place of `keyOverride`. */
  display?: ChordDisplay | null;
}

export interface PrintContent {
  title: string;
  subtitle?: string;
  items: PrintItem[];
}

export interface PrintOptions {
  showsChords: boolean;
  script: LyricScript;
  preference: AccidentalPreference | null;
}

export interface Printer {
  /** Returns a URL at which the printed page can load a bundled font with no connection. */
  getFontUrl(asset: number): Promise<string>;
  printHtml(html: string): Promise<void>;
  /** Absent in browsers, whose print dialog saves PDFs itself. */
  savePdf?(html: string, title: string): Promise<void>;
}
