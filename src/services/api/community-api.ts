import type {
  CommunityQuery,
  CommunitySetlist,
  Page,
  Setlist,
  SetlistLink,
  SharedSetlist,
} from '@stuti/types';

export interface CommunityApi {
  listSetlists(query?: CommunityQuery): Promise<Page<CommunitySetlist>>;
  getSetlist(setlistId: string): Promise<SharedSetlist>;
  /** A repeated call with the same `copyId` returns the same copy and counts once. */
  copySetlist(setlistId: string, copyId?: string): Promise<Setlist>;
  reportSetlist(setlistId: string, reason?: string): Promise<void>;
  getLink(setlistId: string): Promise<SetlistLink>;
  /** Returns the existing link when the setlist has one. */
  createLink(setlistId: string): Promise<SetlistLink>;
  revokeLink(setlistId: string): Promise<void>;
  getLinkedSetlist(token: string): Promise<SharedSetlist>;
}
