import type { Setlist, SetlistSource } from '@stuti/types';
import type { SlideStyle } from '../slides/slide-deck';

/** One song of the running order. */
export interface PresentationEntry {
  id: string;
  /** Null for a song that is not from a setlist. */
  itemId: string | null;
  songId: string;
  key: string | null;
  order: string[];
}

export interface Position {
  entryId: string;
  /** Index into the song's sung order. */
  orderIndex: number;
  /** A section outside the sung order. The order resumes after `orderIndex` when it ends. */
  extraSectionIndex: number | null;
  /** A line rather than a slide, so the position survives a change of text size or script. */
  lineIndex: number;
}

/** What the presenter was opened with: a song or a setlist. */
export interface PresentationPlan {
  id: string;
  setlistId: string | null;
  /** How to load the setlist again when the presentation resumes. It stays on this device. */
  source: SetlistSource | null;
  entries: PresentationEntry[];
}

export interface Presentation extends PresentationPlan, SlideStyle {
  position: Position;
  blank: boolean;
  joinCode: string | null;
}

export function createStartPosition(entryId: string): Position {
  return { entryId, orderIndex: 0, extraSectionIndex: null, lineIndex: 0 };
}

export function createSongPlan(songId: string, key: string | null): PresentationPlan {
  const entry = { id: songId, itemId: null, songId, key, order: [] };
  return { id: songId, setlistId: null, source: null, entries: [entry] };
}

export function createSetlistPlan(
  setlist: Pick<Setlist, 'id' | 'items'>,
  source: SetlistSource,
): PresentationPlan {
  const entries = setlist.items.map(({ id, songId, keyOverride, order }) => ({
    id,
    itemId: id,
    songId,
    key: keyOverride,
    order,
  }));
  return { id: setlist.id, setlistId: setlist.id, source, entries };
}

/** `plan` must have an entry. */
export function startPresentation(
  plan: PresentationPlan,
  { fontScale, script }: SlideStyle,
): Presentation {
  const position = createStartPosition(plan.entries[0].id);
  return { ...plan, position, blank: false, joinCode: null, fontScale, script };
}

/** Applies edits of the setlist. Unplanned songs and the projected song keep their positions. */
export function applyPlan(presentation: Presentation, plan: PresentationPlan): Presentation {
  const entries = [...plan.entries];
  let insertionIndex = 0;
  for (const entry of presentation.entries) {
    const plannedIndex = entries.findIndex(({ id }) => id === entry.id);
    if (plannedIndex >= 0) {
      insertionIndex = plannedIndex + 1;
    } else if (entry.itemId === null || entry.id === presentation.position.entryId) {
      entries.splice(insertionIndex, 0, entry);
      insertionIndex += 1;
    }
  }
  return { ...presentation, source: plan.source, entries };
}

/** Inserts a song after the current one. The setlist itself is not changed. */
export function addUnplannedSong(
  presentation: Presentation,
  songId: string,
  timing: 'now' | 'next',
): Presentation {
  const entries = [...presentation.entries];
  const id = `unplanned-${entries.filter(({ itemId }) => itemId === null).length}`;
  const currentIndex = entries.findIndex((entry) => entry.id === presentation.position.entryId);
  entries.splice(currentIndex + 1, 0, { id, itemId: null, songId, key: null, order: [] });
  if (timing === 'next') return { ...presentation, entries };
  return {
    ...presentation,
    entries,
    position: createStartPosition(id),
    blank: false,
    joinCode: null,
  };
}
