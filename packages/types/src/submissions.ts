import type { ReportedSetlist } from './community';
import type { Song, SongSummary } from './song';

/** The fields of a song that contributors and editors write. */
export const SONG_DRAFT_FIELDS = [
  'title',
  'altTitles',
  'language',
  'artists',
  'songwriters',
  'year',
  'originalKey',
  'capo',
  'timeSignature',
  'tempoBpm',
  'topics',
  'order',
  'copyright',
  'body',
] as const;
export type SongDraftField = (typeof SONG_DRAFT_FIELDS)[number];
export type SongDraft = Pick<Song, SongDraftField>;

/** An absent field is empty in a new song, and unchanged in an existing one. */
export type SongDraftInput = Pick<SongDraft, 'title' | 'language' | 'body'> & Partial<SongDraft>;

/** Why the contributor may share the song. */
export const RIGHTS_STATEMENTS = ['author', 'permission', 'public-domain'] as const;
export type RightsStatement = (typeof RIGHTS_STATEMENTS)[number];

export interface SuggestionContent {
  title: string;
  artist: string | null;
  year: number | null;
  language: string | null;
  note: string;
  lyrics: string;
}

export interface ContributionContent {
  songDraft: SongDraft;
  /** The song to correct. Null for a new song. */
  targetSongId: string | null;
  /** The version of the target song that the contributor started from. */
  baseDraft: SongDraft | null;
  rightsStatement: RightsStatement | null;
}

export interface SuggestionInput extends Partial<SuggestionContent> {
  /** A request that repeats an id returns the existing record. */
  id?: string;
  title: string;
}

export interface ContributionInput {
  /** A request that repeats an id returns the existing record. */
  id?: string;
  songDraft: SongDraftInput;
  targetSongId?: string | null;
  /** Defaults to the current version of the target song. */
  baseDraft?: SongDraftInput | null;
  rightsStatement?: RightsStatement | null;
}

interface SubmissionRecord {
  id: string;
  userId: string;
  /** The member's display name, which may be empty. */
  submitterName: string;
  /** The editor's reason for a rejection. */
  reason: string | null;
  /** The song that the approval created, updated or linked. */
  songId: string | null;
  createdAt: string;
}

export interface Suggestion extends SubmissionRecord, SuggestionContent {
  kind: 'suggestion';
  /** "accepted": the editors intend to add the song. "added": it is in the catalog. */
  status: 'pending' | 'accepted' | 'rejected' | 'added' | 'withdrawn';
}

export interface Contribution extends SubmissionRecord, ContributionContent {
  kind: 'contribution';
  status: 'pending' | 'approved' | 'rejected' | 'withdrawn';
}

export type Submission = Suggestion | Contribution;
export type SubmissionKind = Submission['kind'];
export type SubmissionStatus = Submission['status'];

export interface LookupQuery {
  title: string;
  artist?: string;
}

export interface LookupResult {
  artist: string | null;
  year: number | null;
  /** Catalog songs that may be the song that was looked up, likeliest first. */
  matches: SongSummary[];
}

/** "accepted" lists the accepted suggestions whose songs are still to be added. */
export const REVIEW_FILTERS = ['all', 'contribution', 'suggestion', 'setlist', 'accepted'] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

export interface ReviewQuery {
  filter?: ReviewFilter;
  page?: number;
}

export type ReviewItem = Submission | (ReportedSetlist & { kind: 'setlist' });

export interface ReviewDetail {
  submission: Submission;
  /** The current version of the song that a correction changes. */
  targetSong: Song | null;
  duplicates: SongSummary[];
}

export interface Approval {
  /** The editor's own version, published in place of the submitted one. */
  songDraft?: SongDraftInput;
  /** The `updatedAt` of the target song that the editor reviewed a correction against. */
  targetUpdatedAt?: string;
  /** The catalog song that a suggestion asks for. */
  songId?: string;
}
