import type { ProjectorState } from '@stuti/types';
import type { Presentation } from './presentation';
import {
  getAdjacentEntries,
  getPlayedOrder,
  getSlideDeck,
  resolveCue,
  type SongsById,
} from './running-order';

/** A state before it is numbered for a session. */
export type SlideState = Omit<ProjectorState, 'sequence'>;

/** Returns null while the current song is unavailable, so that displays keep their last slide. */
export function createSlideState(presentation: Presentation, songs: SongsById): SlideState | null {
  const cue = resolveCue(presentation, songs, presentation.position);
  if (!cue) return null;
  const { next } = getAdjacentEntries(presentation, songs);
  const nextSong = next && songs.get(next.songId);
  const nextSongOrder = nextSong ? getPlayedOrder(getSlideDeck(nextSong, presentation), next) : [];
  return {
    songId: cue.entry.songId,
    itemId: cue.entry.itemId,
    key: cue.entry.key,
    sectionIndex: cue.slide.sectionIndex,
    slideIndex: cue.slide.slideIndex,
    blank: presentation.blank,
    joinCode: presentation.joinCode,
    fontScale: presentation.fontScale,
    script: presentation.script,
    nextSectionIndex: cue.sectionOrder[cue.position.orderIndex + 1] ?? null,
    nextSongId: next?.songId ?? null,
    nextSongKey: next?.key ?? null,
    nextSongSectionIndex: nextSongOrder[0] ?? null,
  };
}
