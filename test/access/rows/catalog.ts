import { createTestSong } from '../../support/test-song';
import { allowEveryone, type AccessRow } from '../access-row';

export const rows: AccessRow[] = [
  { route: 'GET /songs', statuses: allowEveryone(200) },
  {
    route: 'GET /songs/:id',
    statuses: allowEveryone(200),
    prepare: async ({ createSong }) => ({ params: { id: await createSong() } }),
  },
  {
    route: 'GET /songs/:id',
    description: 'a hidden song',
    statuses: allowEveryone(404),
    prepare: async ({ server }) => ({
      params: { id: await createTestSong(server.database, { rights: 'unknown' }) },
    }),
  },
  { route: 'GET /facets', statuses: allowEveryone(200) },
  { route: 'GET /downloads', statuses: allowEveryone(200) },
  {
    route: 'GET /downloads/:language',
    statuses: allowEveryone(200),
    prepare: () => ({ params: { language: 'te' } }),
  },
];
