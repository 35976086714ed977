import { randomUUID } from 'node:crypto';
import { createApiRouter } from '@stuti/server/api-router';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';
import { getAccessToken, loadAccessRows, prepareRequest, sendRequest } from './access-requests';
import { CALLER_NAMES } from './access-row';

const rows = await loadAccessRows();

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function listRoutes(router): string[] {
  return (router.stack ?? []).flatMap(({ route, handle }) => {
    if (!route) return listRoutes(handle);
    return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
  });
}

test('every API route has a row in test/access/rows, and every row has a route', () => {
  const declaredRoutes = new Set(listRoutes(createApiRouter(server.dependencies)));
  expect(new Set(rows.map((row) => row.route))).toEqual(declaredRoutes);
});

describe.each(rows.map((row) => [`${row.route} ${row.description ?? ''}`.trim(), row] as const))(
  '%s',
  (_title, row) => {
    test.each(CALLER_NAMES.map((name) => [name, row.statuses[name]] as const))(
      'answers the %s with %i',
      async (callerName, expectedStatus) => {
        const { owner, request } = await prepareRequest(server, row);
        const response = await sendRequest(
          server,
          row.route,
          request,
          await getAccessToken(server, callerName, owner),
        );
        const responseText = await response.text();
        expect(response.status, responseText.slice(0, 300)).toBe(expectedStatus);
        if (callerName !== 'owner')
          expect(responseText).not.toContain(owner.user.email.split('@')[0]);
      },
    );

    test('treats an invalid token like a guest', async () => {
      const { request } = await prepareRequest(server, row);
      const response = await sendRequest(server, row.route, request, randomUUID());
      expect(response.status).toBe(row.statuses.guest);
    });
  },
);
