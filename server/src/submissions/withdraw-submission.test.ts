import { afterAll, beforeAll, expect, test } from 'vitest';
import { countBlockedStatements } from '../../../test/support/test-database';
import { createTestMember } from '../../../test/support/test-member';
import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { createTestDraft } from '../../../test/support/test-submission';
import { runTransaction } from '../database/pool';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Queues the requests on a new contribution's row lock in the given order, then releases it. */
async function raceRequests(requestNames: ('withdraw' | 'approve')[]) {
  const { submissions, catalog } = (await createTestMember(server)).api;
  const { review } = (await createTestMember(server, 'editor')).api;
  const { id, songDraft } = await submissions.createContribution({ songDraft: createTestDraft() });
  const senders = { withdraw: submissions.withdrawSubmission, approve: review.approveSubmission };
  const requests = [];
  await runTransaction(server.database, async (client) => {
    await client.query('SELECT FROM submissions WHERE id = $1 FOR UPDATE', [id]);
    for (const name of requestNames) {
      requests.push(senders[name](id).catch((error) => error));
      await expect.poll(() => countBlockedStatements(server.database)).toBe(requests.length);
    }
  });
  const results = await Promise.all(requests);
  const { items } = await catalog.listSongs({ q: songDraft.title });
  return { results, isPublished: items.some(({ title }) => title === songDraft.title) };
}

test('a withdrawal just before an approval publishes nothing', async () => {
  expect(await raceRequests(['withdraw', 'approve'])).toMatchObject({
    results: [{ status: 'withdrawn' }, { code: 'submission_withdrawn' }],
    isPublished: false,
  });
});

test('a withdrawal just after an approval is refused', async () => {
  expect(await raceRequests(['approve', 'withdraw'])).toMatchObject({
    results: [{ status: 'approved' }, { code: 'already_reviewed' }],
    isPublished: true,
  });
});
