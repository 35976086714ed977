import type { Role } from '@stuti/types';
import type { TestMember } from '../support/test-member';
import type { TestServer } from '../support/test-server';

/** "member" and "editor" own none of the records that a row prepares. */
export const CALLER_NAMES = ['guest', 'owner', 'member', 'editor'] as const;
export type CallerName = (typeof CALLER_NAMES)[number];
export type Statuses = Record<CallerName, number>;

export interface AccessContext {
  server: TestServer;
  owner: TestMember;
  /** Publishes a new song and returns its id. */
  createSong(): Promise<string>;
  createMember(role?: Role): Promise<TestMember>;
}

export interface AccessRequest {
  params?: Record<string, string | number>;
  query?: Record<string, string>;
  /** Sent as JSON, unless it is a Uint8Array. */
  body?: unknown;
}

/** Who may call one route. A route can have several rows, told apart by `description`. */
export interface AccessRow {
  /** The method and the path as the router declares it, such as "PATCH /setlists/:id". */
  route: string;
  description?: string;
  statuses: Statuses;
  /** Creates the records that the request needs. Runs again for each caller. */
  prepare?(context: AccessContext): AccessRequest | Promise<AccessRequest>;
}

export function allowEveryone(status: number): Statuses {
  return { guest: status, owner: status, member: status, editor: status };
}

export function allowMembers(status: number): Statuses {
  return { ...allowEveryone(status), guest: 401 };
}

export function allowOwner(status: number): Statuses {
  return { ...allowMembers(404), owner: status };
}

export function allowEditors(status: number): Statuses {
  return { ...allowMembers(404), editor: status };
}
