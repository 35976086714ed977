import type { ProjectorState } from '@stuti/types';
import { useEffect, useMemo, useState } from 'react';
import { followSession, type FollowerStatus } from '@/services/realtime/session-follower';
import { useServices } from '@/services/services';
import { createDisplayFrame, type DisplayFrame } from './display-frame';
import { useRenderableFrame } from './useRenderableFrame';
import { useSongsWithRetry } from './useSongsWithRetry';

interface FollowedSession {
  status: FollowerStatus;
  frame: DisplayFrame | null;
  /** From the latest state, so that blanking does not wait for a song to load. */
  isBlank: boolean;
}

export function useFollowedSession(code: string): FollowedSession {
  const { realtime } = useServices();
  const [status, setStatus] = useState<FollowerStatus>('connecting');
  const [state, setState] = useState<ProjectorState | null>(null);

  useEffect(
    () => followSession(realtime, code, { onState: setState, onStatusChange: setStatus }),
    [realtime, code],
  );

  const songs = useSongsWithRetry([state?.songId, state?.nextSongId].flatMap((id) => id ?? []));
  const frame = useRenderableFrame(useMemo(() => createDisplayFrame(state, songs), [state, songs]));
  return { status, frame, isBlank: state?.blank ?? false };
}
