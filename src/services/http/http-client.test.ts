import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../test/support/test-server';
import { createHttpClient } from './http-client';

test('a request that is aborted before it is sent rejects', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const controller = new AbortController();

  const response = createHttpClient(server.url).request('GET', '/songs', {
    signal: controller.signal,
  });
  controller.abort();

  await expect(response).rejects.toMatchObject({ code: 'network' });
});
