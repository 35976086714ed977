import type { ErrorResponse } from './http';
import type { LyricScript } from './song';

/** What a session's followers show. It holds positions and ids only, never a setlist's text. */
export interface ProjectorState {
  songId: string;
  /** Index into the sections of the song's chart, as written. */
  sectionIndex: number;
  /** Index of the slide within the section. */
  slideIndex: number;
  blank: boolean;
  fontScale: number;
  script: LyricScript;
  /** The setlist item, which tells two entries of one song apart. */
  itemId: string | null;
  /** The key that the band plays in. Null means the song's original key. */
  key: string | null;
  /** When set, displays show this code and its QR code in place of the slide. */
  joinCode: string | null;
  /** The section that is sung next in this song. */
  nextSectionIndex: number | null;
  nextSongId: string | null;
  nextSongKey: string | null;
  /** The section that the band opens the next song with. It can be an intro. */
  nextSongSectionIndex: number | null;
  /** Rises with each change. A state with a lower sequence than the current one is stale. */
  sequence: number;
}

/** What a host sends. The server fills in the optional fields. */
export type ProjectorStateInput = Partial<ProjectorState> &
  Pick<ProjectorState, 'songId' | 'sectionIndex' | 'blank' | 'fontScale'>;

type CreateProjectorSessionInput = ProjectorStateInput & { setlistId?: string | null };

/** The events that a client emits, each with its payload and its acknowledgement. */
export interface ProjectorRequests {
  'session:create': { payload: CreateProjectorSessionInput; result: { code: string } };
  'session:join': { payload: { code: string }; result: ProjectorState };
  'session:state': {
    payload: ProjectorStateInput & { code?: string };
    /** `sequence` is the session's current one. If it exceeds the sent one, that state was stale. */
    result: { expiresInMs: number; sequence: number };
  };
  'session:end': { payload: { code?: string }; result: { code: string } };
}

export type ProjectorHandlers = {
  [Event in keyof ProjectorRequests]: (
    payload: unknown,
  ) => Promise<ProjectorRequests[Event]['result']>;
};

/** The events that the server emits. */
export interface ProjectorServerEvents {
  'session:state': (state: ProjectorState) => void;
  'session:error': (error: ErrorResponse['error']) => void;
}
