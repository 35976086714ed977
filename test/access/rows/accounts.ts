import { createTestEmail } from '../../support/sign-in';
import { allowEveryone, allowMembers, type AccessContext, type AccessRow } from '../access-row';

async function prepareRefreshToken({ createMember }: AccessContext) {
  const { refreshToken } = await createMember();
  return { body: { refreshToken } };
}

export const rows: AccessRow[] = [
  {
    route: 'POST /auth/code',
    statuses: allowEveryone(204),
    prepare: () => ({ body: { email: createTestEmail() } }),
  },
  {
    route: 'POST /auth/session',
    description: 'with the emailed code',
    statuses: allowEveryone(200),
    async prepare({ server, owner }) {
      const email = createTestEmail();
      await owner.api.account.requestCode({ email });
      return { body: { email, code: server.mailbox.getLatestCode(email) } };
    },
  },
  {
    route: 'POST /auth/session',
    description: 'with a code that was never sent',
    statuses: allowEveryone(401),
    prepare: ({ owner }) => ({ body: { email: owner.user.email, code: '123456' } }),
  },
  { route: 'POST /auth/refresh', statuses: allowEveryone(200), prepare: prepareRefreshToken },
  { route: 'POST /auth/revoke', statuses: allowEveryone(204), prepare: prepareRefreshToken },
  { route: 'GET /me', statuses: allowMembers(200) },
  {
    route: 'PATCH /me',
    statuses: allowMembers(200),
    prepare: () => ({ body: { displayName: 'Asha' } }),
  },
  { route: 'GET /me/export', statuses: allowMembers(200) },
  { route: 'DELETE /me', statuses: allowMembers(204) },
];
