import { allowEveryone, allowMembers, allowOwner, type AccessRow } from '../access-row';
import { preparePrivateSetlist, preparePublicSetlist } from '../setlist-requests';

export const rows: AccessRow[] = [
  { route: 'GET /community/setlists', statuses: allowEveryone(200), prepare: preparePublicSetlist },
  {
    route: 'GET /community/setlists/:id',
    description: 'of a public setlist',
    statuses: allowEveryone(200),
    prepare: preparePublicSetlist,
  },
  {
    route: 'GET /community/setlists/:id',
    description: 'of a private setlist',
    statuses: allowEveryone(404),
    prepare: preparePrivateSetlist,
  },
  {
    route: 'POST /setlists/:id/copy',
    description: 'of a public setlist',
    statuses: allowMembers(201),
    prepare: preparePublicSetlist,
  },
  {
    route: 'POST /setlists/:id/copy',
    description: 'of a private setlist',
    statuses: allowOwner(201),
    prepare: preparePrivateSetlist,
  },
  {
    route: 'POST /setlists/:id/report',
    description: 'of a public setlist',
    statuses: { ...allowMembers(204), owner: 400 },
    prepare: preparePublicSetlist,
  },
  {
    route: 'POST /setlists/:id/report',
    description: 'of a private setlist',
    statuses: allowOwner(400),
    prepare: preparePrivateSetlist,
  },
  { route: 'GET /setlists/:id/link', statuses: allowOwner(200), prepare: preparePublicSetlist },
  { route: 'PUT /setlists/:id/link', statuses: allowOwner(200), prepare: preparePublicSetlist },
  { route: 'DELETE /setlists/:id/link', statuses: allowOwner(204), prepare: preparePublicSetlist },
  {
    route: 'GET /shared/:token',
    statuses: allowEveryone(200),
    async prepare(context) {
      const { params } = await preparePrivateSetlist(context);
      const { token } = await context.owner.api.community.createLink(params.id);
      return { params: { token: token! } };
    },
  },
];
