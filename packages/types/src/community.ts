import type { Setlist, SetlistItem } from './setlist';
import type { SongSummary } from './song';

export const COMMUNITY_SORTS = ['newest', 'copied'] as const;
export type CommunitySort = (typeof COMMUNITY_SORTS)[number];

/** Query parameters of `GET /community/setlists`. A setlist must have any one `lang`. */
export interface CommunityQuery {
  sort?: CommunitySort;
  lang?: string[];
  page?: number;
}

/** The fields of a setlist that people other than its owner see in every view. */
export interface SetlistHeading extends Pick<
  Setlist,
  'id' | 'ownerId' | 'name' | 'serviceDate' | 'language' | 'copyCount' | 'updatedAt'
> {
  /** The owner's display name, which can be empty. */
  ownerName: string;
}

export interface CommunitySetlist extends SetlistHeading {
  itemCount: number;
  firstSongs: Pick<SongSummary, 'title' | 'language'>[];
}

export interface SharedSetlistItem extends SetlistItem {
  /** Null when the song is hidden. */
  song: SongSummary | null;
}

/** A setlist as a reader sees it. Notes are empty unless the owner shares them. */
export interface SharedSetlist extends SetlistHeading {
  notes: string;
  items: SharedSetlistItem[];
}

/** Route parameters that name a setlist. One of them is set. */
export type SetlistSource = {
  /** The id of one of the user's own setlists. */
  setlist?: string;
  /** The id of a public setlist. */
  community?: string;
  /** The token of a private link. */
  link?: string;
};

export interface SetlistLink {
  /** Null when the setlist has no private link. */
  token: string | null;
}

/** A setlist that reports have hidden, as the review queue lists it. */
export interface ReportedSetlist extends SharedSetlist {
  reportCount: number;
  /** The reasons that reporters gave, without their identities. */
  reasons: string[];
}
