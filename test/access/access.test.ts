import { randomUUID } from 'node:crypto';
import { createApiRouter } from '@stuti/server/api-router';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTestMember } from '../support/test-member';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestSong } from '../support/test-song';
import { CALLER_NAMES, type AccessRequest, type AccessRow, type CallerName } from './access-row';

const rowModules = import.meta.glob<{ rows: AccessRow[] }>('./rows/*.ts', { eager: true });
const rows = Object.values(rowModules).flatMap((rowModule) => rowModule.rows);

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

function sendRequest(route: string, request: AccessRequest, accessToken?: string) {
  const [method, pathPattern] = route.split(' ');
  const { params = {}, query, body } = request;
  const path = pathPattern.replace(/[:*](\w+)/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  const isBinary = body instanceof Uint8Array;
  return fetch(`${server.url}/api${path}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: isBinary ? body : JSON.stringify(body),
  });
}

async function prepareRequest(row: AccessRow) {
  const owner = await createTestMember(server);
  const request = await row.prepare?.({
    server,
    owner,
    createSong: () => createTestSong(server.database),
    createMember: (role) => createTestMember(server, role),
  });
  return { owner, request: request ?? {} };
}

async function getAccessToken(callerName: CallerName, owner: { accessToken: string }) {
  if (callerName === 'guest') return undefined;
  if (callerName === 'owner') return owner.accessToken;
  return (await createTestMember(server, callerName)).accessToken;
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
        const { owner, request } = await prepareRequest(row);
        const response = await sendRequest(
          row.route,
          request,
          await getAccessToken(callerName, owner),
        );
        const responseText = await response.text();
        expect(response.status, responseText.slice(0, 300)).toBe(expectedStatus);
        if (callerName !== 'owner')
          expect(responseText).not.toContain(owner.user.email.split('@')[0]);
      },
    );

    test('treats an invalid token like a guest', async () => {
      const { request } = await prepareRequest(row);
      const response = await sendRequest(row.route, request, randomUUID());
      expect(response.status).toBe(row.statuses.guest);
    });
  },
);
