import { allowEveryone, type AccessRow } from '../access-row';

export const rows: AccessRow[] = [
  { route: 'GET /health', statuses: allowEveryone(200) },
  { route: 'GET /ready', statuses: allowEveryone(200) },
];
