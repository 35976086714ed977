import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestMember } from '../../../test/support/test-member';
import { startTestServer, type TestServer } from '../../../test/support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function runEditorCommand(...commandArguments: string[]) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  return promisify(execFile)('npm', ['run', 'editor', '--', ...commandArguments], { env });
}

test('makes a signed-in member an editor at once', async () => {
  const { api, user } = await createTestMember(server);
  await runEditorCommand(user.email.toUpperCase());
  expect((await api.account.getUser()).role).toBe('editor');
});

test('--remove makes an editor a member again', async () => {
  const { api, user } = await createTestMember(server, 'editor');
  await runEditorCommand(user.email, '--remove');
  expect((await api.account.getUser()).role).toBe('member');
});

test('fails for an email without an account, so a typo grants nothing', async () => {
  await expect(runEditorCommand('nobody@stuti.test')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the email nobody@stuti.test'),
  });
});
