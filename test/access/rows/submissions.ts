import { createReportedSetlist, createTestDraft } from '../../support/test-submission';
import {
  allowEditors,
  allowEveryone,
  allowMembers,
  allowOwner,
  type AccessContext,
  type AccessRow,
} from '../access-row';

async function prepareContribution({ owner }: AccessContext) {
  const { id } = await owner.api.submissions.createContribution({ songDraft: createTestDraft() });
  return { params: { id } };
}

async function prepareReportedSetlist({ createMember, createSong }: AccessContext) {
  const { id } = await createReportedSetlist(createMember, await createSong());
  return { params: { id } };
}

export const rows: AccessRow[] = [
  {
    route: 'GET /lookup',
    statuses: allowEveryone(200),
    prepare: () => ({ query: { title: 'Morning' } }),
  },
  {
    route: 'POST /suggestions',
    statuses: allowMembers(201),
    prepare: () => ({ body: { title: 'Morning' } }),
  },
  {
    route: 'POST /contributions',
    statuses: allowMembers(201),
    prepare: () => ({ body: { songDraft: createTestDraft() } }),
  },
  { route: 'GET /submissions', statuses: allowMembers(200) },
  { route: 'GET /suggestions', statuses: allowMembers(200) },
  { route: 'GET /contributions', statuses: allowMembers(200) },
  { route: 'GET /contributions/:id', statuses: allowOwner(200), prepare: prepareContribution },
  {
    route: 'POST /submissions/:id/withdraw',
    statuses: allowOwner(200),
    prepare: prepareContribution,
  },
  { route: 'GET /review', statuses: allowEditors(200) },
  { route: 'GET /review/:id', statuses: allowEditors(200), prepare: prepareContribution },
  { route: 'POST /review/:id/approve', statuses: allowEditors(200), prepare: prepareContribution },
  {
    route: 'POST /review/:id/reject',
    statuses: allowEditors(200),
    prepare: async (context) => ({
      ...(await prepareContribution(context)),
      body: { reason: 'Incomplete' },
    }),
  },
  {
    route: 'POST /review/setlists/:id/restore',
    statuses: allowEditors(204),
    prepare: prepareReportedSetlist,
  },
  {
    route: 'POST /review/setlists/:id/unpublish',
    statuses: allowEditors(204),
    prepare: prepareReportedSetlist,
  },
];
