import { buildSong, type ParsedSong } from './draft/build-song';
import { assembleDraft } from './text/assemble-draft';
import { splitLines } from './text/split-lines';
import { readTokens } from './text/read-tokens';
import { SongFileError } from './song-file-error';

/**
 * Converts chords above lyrics, ChordPro or labelled lyrics to the bracket format. Metadata such
 * as "{title: …}" or "Key: G" is returned beside the body. Text too long for a song is unchanged.
 * This module and its imports run on phones, so they use no Node API and no file parser.
 */
export function convertPastedText(text: string): ParsedSong {
  try {
    return buildSong(assembleDraft(readTokens(splitLines(text))));
  } catch (error) {
    if (error instanceof SongFileError) return { body: text };
    throw error;
  }
}
