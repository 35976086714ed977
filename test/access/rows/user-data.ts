import { createTestSong } from '../../support/test-song';
import {
  allowEveryone,
  allowMembers,
  allowOwner,
  type AccessContext,
  type AccessRow,
} from '../access-row';
import { preparePrivateSetlist, preparePublicSetlist } from '../setlist-requests';

async function prepareSong({ createSong }: AccessContext) {
  return { params: { songId: await createSong() } };
}

export const rows: AccessRow[] = [
  { route: 'GET /setlists', statuses: allowMembers(200) },
  {
    route: 'POST /setlists',
    statuses: allowMembers(201),
    prepare: () => ({ body: { name: 'Sunday' } }),
  },
  {
    route: 'GET /setlists/:id',
    description: '(public)',
    statuses: allowEveryone(200),
    prepare: preparePublicSetlist,
  },
  {
    route: 'GET /setlists/:id',
    description: '(private)',
    statuses: { ...allowEveryone(404), owner: 200 },
    prepare: preparePrivateSetlist,
  },
  {
    route: 'PATCH /setlists/:id',
    statuses: allowOwner(200),
    prepare: async (context) => ({
      ...(await preparePublicSetlist(context)),
      body: { name: 'Easter' },
    }),
  },
  { route: 'DELETE /setlists/:id', statuses: allowOwner(204), prepare: preparePublicSetlist },
  { route: 'GET /favorites', statuses: allowMembers(200) },
  { route: 'PUT /favorites/:songId', statuses: allowMembers(204), prepare: prepareSong },
  { route: 'DELETE /favorites/:songId', statuses: allowMembers(204), prepare: prepareSong },
  { route: 'GET /history', statuses: allowMembers(200) },
  {
    route: 'PUT /history',
    statuses: allowMembers(200),
    prepare: () => ({ body: { entries: [] } }),
  },
  {
    route: 'GET /songs/:id/aliases',
    statuses: allowEveryone(200),
    prepare: async ({ createSong }) => ({ params: { id: await createSong() } }),
  },
  {
    route: 'GET /songs/:id/aliases',
    description: 'a hidden song',
    statuses: allowEveryone(404),
    prepare: async ({ server }) => ({
      params: { id: await createTestSong(server.database, { rights: 'unknown' }) },
    }),
  },
  {
    route: 'POST /sync',
    statuses: { ...allowMembers(409), owner: 200 },
    prepare: ({ owner }) => ({ body: { userId: owner.user.id, cursor: 0, edits: [] } }),
  },
];
