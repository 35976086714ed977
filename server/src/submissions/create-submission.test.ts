import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestMember } from '../../../test/support/test-member';
import { startTestServer, type TestServer } from '../../../test/support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Sends an eleventh suggestion, when the ten before it have the given age. */
async function sendEleventhSuggestion(age: string) {
  const { api, user } = await createTestMember(server);
  for (let count = 0; count < 10; count++)
    await api.submissions.createSuggestion({ title: 'Song' });
  await server.database.query(
    'UPDATE submissions SET created_at = now() - $2::interval WHERE user_id = $1',
    [user.id, age],
  );
  return api.submissions.createSuggestion({ title: 'Eleventh' });
}

test('suggestions count towards the limit for 24 hours', async () => {
  await expect(sendEleventhSuggestion('23 hours')).rejects.toMatchObject({ status: 429 });
});

test('older suggestions do not count', async () => {
  expect(await sendEleventhSuggestion('25 hours')).toMatchObject({ status: 'pending' });
});
