import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createTestMember } from '../support/test-member';
import { createTestSong } from '../support/test-song';
import type { AccessRequest, AccessRow, CallerName } from './access-row';

export async function loadAccessRows(): Promise<AccessRow[]> {
  const subjects = readdirSync('test/access/rows').map((fileName) => path.parse(fileName).name);
  const rowModules = await Promise.all(subjects.map((subject) => import(`./rows/${subject}.ts`)));
  return rowModules.flatMap((rowModule) => rowModule.rows);
}

export function sendRequest(server, route: string, request: AccessRequest, accessToken?: string) {
  const [method, pathPattern] = route.split(' ');
  const { params = {}, query, body } = request;
  const pathname = pathPattern.replace(/[:*](\w+)/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  const isBinary = body instanceof Uint8Array;
  return fetch(`${server.url}/api${pathname}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: isBinary ? body : JSON.stringify(body),
  });
}

export async function prepareRequest(server, row: AccessRow) {
  const owner = await createTestMember(server);
  const request = await row.prepare?.({
    server,
    owner,
    createSong: () => createTestSong(server.database),
    createMember: (role) => createTestMember(server, role),
  });
  return { owner, request: request ?? {} };
}

export async function getAccessToken(
  server,
  callerName: CallerName,
  owner: { accessToken: string },
) {
  if (callerName === 'guest') return undefined;
  if (callerName === 'owner') return owner.accessToken;
  return (await createTestMember(server, callerName)).accessToken;
}
