import { allowEveryone, type AccessRow } from '../access-row';

export const rows: AccessRow[] = [
  {
    route: 'GET /chords/:symbol',
    statuses: allowEveryone(200),
    prepare: async () => ({ params: { symbol: 'Am' } }),
  },
];
