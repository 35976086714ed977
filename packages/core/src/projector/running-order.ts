import type { Song } from '@stuti/types';
import { resolveSectionOrder } from '../chart/section-order';
import {
  createSlideDeck,
  getSectionSlides,
  getSungSectionIndexes,
  type Slide,
  type SlideDeck,
  type SlideStyle,
} from '../slides/slide-deck';
import {
  createStartPosition,
  type Position,
  type Presentation,
  type PresentationEntry,
} from './presentation';

/** A hidden song maps to null, and a song that has not loaded has no entry. */
export type SongsById = ReadonlyMap<string, Song | null>;

/** A position, resolved against its song. */
export interface Cue {
  entry: PresentationEntry;
  position: Position;
  deck: SlideDeck;
  slide: Slide;
  /** The sections that have slides, as sung. */
  sectionOrder: number[];
}

const latestDecks = new WeakMap<Song, SlideStyle & { deck: SlideDeck }>();

/** Memoized, so that moving within a song neither splits it nor lays it out again. */
export function getSlideDeck(song: Song, { script, fontScale }: SlideStyle): SlideDeck {
  const latest = latestDecks.get(song);
  if (latest?.script === script && latest.fontScale === fontScale) return latest.deck;
  const deck = createSlideDeck(song, { script, fontScale });
  latestDecks.set(song, { script, fontScale, deck });
  return deck;
}

/** The sections as played, including those without words. */
export function getPlayedOrder({ chart, song }: SlideDeck, entry: PresentationEntry): number[] {
  return resolveSectionOrder(chart, entry.order.length > 0 ? entry.order : song.order);
}

function getSungOrder(deck: SlideDeck, entry: PresentationEntry): number[] {
  const sungIndexes = getSungSectionIndexes(deck);
  const order = getPlayedOrder(deck, entry).filter((index) => sungIndexes.includes(index));
  return order.length > 0 ? order : sungIndexes;
}

/** Returns null while the song is unavailable. Indexes past the end resolve to the last slide. */
export function resolveCue(
  presentation: Presentation,
  songs: SongsById,
  position: Position,
): Cue | null {
  const entry = presentation.entries.find(({ id }) => id === position.entryId);
  const song = entry && songs.get(entry.songId);
  if (!song) return null;
  const deck = getSlideDeck(song, presentation);
  const sectionOrder = getSungOrder(deck, entry);
  const orderIndex = Math.min(position.orderIndex, sectionOrder.length - 1);
  const extraSlides = getSectionSlides(deck, position.extraSectionIndex ?? -1);
  const slides =
    extraSlides.length > 0 ? extraSlides : getSectionSlides(deck, sectionOrder[orderIndex]);
  const startedSlides = slides.filter(({ lineIndex }) => lineIndex <= position.lineIndex);
  const slide = startedSlides[startedSlides.length - 1];
  const { lineIndex } = slide;
  return { entry, position: { ...position, orderIndex, lineIndex }, deck, slide, sectionOrder };
}

/** The entries around the current one. Hidden songs are skipped. */
export function getAdjacentEntries(
  { entries, position }: Presentation,
  songs: SongsById,
): { previous?: PresentationEntry; next?: PresentationEntry } {
  const candidates = entries.filter(
    ({ id, songId }) => id === position.entryId || songs.get(songId) !== null,
  );
  const currentIndex = candidates.findIndex(({ id }) => id === position.entryId);
  return { previous: candidates[currentIndex - 1], next: candidates[currentIndex + 1] };
}

function moveWithinSong(
  { position, deck, slide, sectionOrder }: Cue,
  step: 1 | -1,
): Position | null {
  const adjacentSlide = getSectionSlides(deck, slide.sectionIndex)[slide.slideIndex + step];
  if (adjacentSlide) return { ...position, lineIndex: adjacentSlide.lineIndex };
  const returnsToOrder = step === -1 && position.extraSectionIndex !== null;
  const orderIndex = returnsToOrder ? position.orderIndex : position.orderIndex + step;
  if (orderIndex < 0 || orderIndex >= sectionOrder.length) return null;
  const lineIndex = step === 1 ? 0 : Number.MAX_SAFE_INTEGER;
  return { ...position, orderIndex, extraSectionIndex: null, lineIndex };
}

/** Returns null on the last slide of the last song. */
export function getNextPosition(presentation: Presentation, songs: SongsById): Position | null {
  const cue = resolveCue(presentation, songs, presentation.position);
  const positionInSong = cue && moveWithinSong(cue, 1);
  if (positionInSong) return positionInSong;
  const { next } = getAdjacentEntries(presentation, songs);
  return next ? createStartPosition(next.id) : null;
}

/** Returns null on the first slide of the first song. */
export function getPreviousPosition(presentation: Presentation, songs: SongsById): Position | null {
  const cue = resolveCue(presentation, songs, presentation.position);
  const positionInSong = cue && moveWithinSong(cue, -1);
  if (positionInSong) return positionInSong;
  const { previous } = getAdjacentEntries(presentation, songs);
  if (!previous) return null;
  const lastIndex = Number.MAX_SAFE_INTEGER;
  return { ...createStartPosition(previous.id), orderIndex: lastIndex, lineIndex: lastIndex };
}

/** Prefers the section's next occurrence in the sung order, so that Next continues from there. */
export function getSectionPosition(
  { position, sectionOrder }: Cue,
  sectionIndex: number,
): Position {
  const upcomingIndex = sectionOrder.indexOf(sectionIndex, position.orderIndex);
  const orderIndex = upcomingIndex >= 0 ? upcomingIndex : sectionOrder.lastIndexOf(sectionIndex);
  if (orderIndex < 0) return { ...position, extraSectionIndex: sectionIndex, lineIndex: 0 };
  return { ...createStartPosition(position.entryId), orderIndex };
}
