import {
  addUnplannedSong,
  applyPlan,
  createStartPosition,
  startPresentation,
  type Presentation,
  type PresentationPlan,
} from '@stuti/core/projector/presentation';
import { createSlideState } from '@stuti/core/projector/projector-state';
import type { SongsById } from '@stuti/core/projector/running-order';
import { applySlideCommand, type SlideCommand } from '@stuti/core/projector/slide-command';
import { useMemo, useState } from 'react';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useSongCache } from '@/services/songs/useSongCache';
import { createDisplayFrame, type DisplayFrame } from '../display-frame';
import { useSongsWithRetry } from '../useSongsWithRetry';

export interface PresentationControl {
  presentation: Presentation;
  songs: SongsById;
  /** Null while the current song is unavailable. */
  frame: DisplayFrame | null;
  runCommand(command: SlideCommand): void;
  /** Any change also takes the QR code off the displays. */
  updatePresentation(changes: Partial<Presentation>): void;
  addSong(songId: string, timing: 'now' | 'next'): void;
}

function resumeOrStart(plan: PresentationPlan, stored?: Presentation): Presentation {
  if (stored?.id === plan.id) return applyPlan(stored, plan);
  return startPresentation(
    plan,
    stored ?? { fontScale: 1, script: usePreferences.getState().lyricScript },
  );
}

/** Keeps the position when it is already in that entry, or when there is no such entry. */
function moveToEntry(presentation: Presentation, entryId?: string): Presentation {
  const entry = presentation.entries.find(({ id }) => id === entryId);
  if (!entry || entry.id === presentation.position.entryId) return presentation;
  return { ...presentation, position: createStartPosition(entry.id) };
}

/** `plan` must be memoized. */
export function usePresentation(
  plan: PresentationPlan,
  stored?: Presentation,
  startItemId?: string,
): PresentationControl {
  const { markOpened } = useSongCache();
  const [presentation, setPresentation] = useState(() =>
    moveToEntry(resumeOrStart(plan, stored), startItemId),
  );
  const [appliedPlan, setAppliedPlan] = useState(plan);
  if (plan !== appliedPlan) {
    setAppliedPlan(plan);
    setPresentation(applyPlan(presentation, plan));
  }

  const songs = useSongsWithRetry(presentation.entries.map(({ songId }) => songId));
  const frame = useMemo(
    () => createDisplayFrame(createSlideState(presentation, songs), songs),
    [presentation, songs],
  );

  return {
    presentation,
    songs,
    frame,
    runCommand: (command) =>
      setPresentation((current) => applySlideCommand(current, songs, command)),
    updatePresentation: (changes) =>
      setPresentation((current) => ({ ...current, joinCode: null, ...changes })),
    addSong(songId, timing) {
      // Stores the song on the device, so that it survives a reload with no connection.
      void markOpened(songId);
      setPresentation((current) => addUnplannedSong(current, songId, timing));
    },
  };
}
