export type SheetName =
  'text' | 'theme' | 'key' | 'stand' | 'setlist' | 'menu' | 'print' | 'export';

/** The stand's tools that have controls floating over the song. */
export interface StandTools {
  hasAutoscroll: boolean;
  hasTempoPulse: boolean;
}
