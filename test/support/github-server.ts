import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { listenOnPort } from '@stuti/server/http/listen';

interface HostedRepository {
  repository: string;
  commit: string;
  files: Record<string, string | Buffer>;
}

/** Returns true when it has taken over the request. */
type Interceptor = (request: IncomingMessage, response: ServerResponse) => boolean;

const TREE_PATTERN = /^\/api\/repos\/([^/]+\/[^/]+)\/git\/trees\/(\w+)$/;
const FILE_PATTERN = /^\/raw\/([^/]+\/[^/]+)\/(\w+)\/(.+)$/;

/** Here a tree's id is its directory in hexadecimal. */
function listTree({ commit, files }: HostedRepository, sha: string, isRecursive: boolean) {
  const prefix = sha === commit ? '' : Buffer.from(sha, 'hex').toString();
  const entries = new Map<string, object>();
  for (const filePath of Object.keys(files).filter((name) => name.startsWith(prefix))) {
    const path = filePath.slice(prefix.length);
    const [name, ...rest] = path.split('/');
    const treeSha = Buffer.from(`${prefix}${name}/`).toString('hex');
    if (rest.length > 0) entries.set(name, { path: name, type: 'tree', sha: treeSha });
    if (rest.length === 0 || isRecursive) entries.set(path, { path, type: 'blob', sha: '0' });
  }
  return entries.size > 0
    ? JSON.stringify({ tree: [...entries.values()], truncated: false })
    : undefined;
}

function findContent(repositories: HostedRepository[], url: URL) {
  const [, name, sha, path] =
    TREE_PATTERN.exec(url.pathname) ?? FILE_PATTERN.exec(url.pathname) ?? [];
  const hosted = repositories.find(({ repository }) => repository === name);
  if (!hosted) return undefined;
  if (!path) return listTree(hosted, sha, url.searchParams.has('recursive'));
  return sha === hosted.commit ? hosted.files[decodeURIComponent(path)] : undefined;
}

/** A stand-in on loopback for GitHub's Git Trees API and its raw file host. */
export async function startGitHubServer(repositories: HostedRepository[], intercept?: Interceptor) {
  const requests: { url: string; authorization?: string }[] = [];
  const server = createServer((request, response) => {
    requests.push({ url: request.url!, authorization: request.headers.authorization });
    if (intercept?.(request, response)) return;
    const content = findContent(repositories, new URL(request.url!, 'http://127.0.0.1'));
    response.writeHead(content === undefined ? 404 : 200).end(content);
  });
  const port = await listenOnPort(server, 0, '127.0.0.1');
  const url = `http://127.0.0.1:${port}`;
  return {
    requests,
    settings: { apiUrl: `${url}/api`, filesUrl: `${url}/raw`, timeoutMs: 30_000 },
    environment: { COLLECTIONS_API_URL: `${url}/api`, COLLECTIONS_FILES_URL: `${url}/raw` },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
