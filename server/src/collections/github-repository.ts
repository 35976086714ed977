import { decodeText } from '@stuti/formats/encoding';
import ky, { HTTPError } from 'ky';
import pMap from 'p-map';
import { OperatorError } from '../operations/operator-error';
import type { Collection, Repository } from './collection';

export interface DownloadSettings {
  apiUrl: string;
  filesUrl: string;
  /** Raises the API's hourly limit. Sent to `apiUrl` only. */
  token?: string;
  /** For one attempt at one file, its body included. */
  timeoutMs: number;
}

export interface DownloadOptions {
  settings?: DownloadSettings;
  signal?: AbortSignal;
  onDownload?(fileCount: number, totalFileCount: number): void;
}

interface GitTree {
  tree: { path: string; type: string; sha: string }[];
  truncated: boolean;
}

const CONCURRENT_REQUEST_COUNT = 8;
const RETRY_OPTIONS = { limit: 3, retryOnTimeout: true, maxRetryAfter: 60_000 };

function readDownloadSettings(environment: NodeJS.ProcessEnv): DownloadSettings {
  return {
    apiUrl: environment.COLLECTIONS_API_URL || 'https://api.github.com',
    filesUrl: environment.COLLECTIONS_FILES_URL || 'https://raw.githubusercontent.com',
    token: environment.COLLECTIONS_API_TOKEN,
    timeoutMs: 60_000,
  };
}

/**
 * GitHub allows 60 API calls an hour without a token. Listing takes one call per level of the
 * directory's path, and the files come from the raw host, which is outside that limit.
 */
export function createGitHubRepository(
  { repository, commit }: Pick<Collection, 'repository' | 'commit'>,
  { settings = readDownloadSettings(process.env), signal, onDownload }: DownloadOptions,
): Repository {
  async function downloadText(baseUrl: string, path: string, token?: string): Promise<string> {
    const url = `${baseUrl.replace(/\/$/, '')}/${path}`;
    try {
      const response = await ky(url, {
        headers: token ? { authorization: `Bearer ${token}` } : {},
        fetch: fetchWholeBody,
        retry: RETRY_OPTIONS,
        timeout: settings.timeoutMs,
        signal,
      });
      return decodeText(new Uint8Array(await response.arrayBuffer()));
    } catch (error) {
      throw new OperatorError(`Cannot download ${url}: ${describeFailure(error as Error)}`);
    }
  }

  async function fetchTree(sha: string, query = ''): Promise<GitTree['tree']> {
    const path = `repos/${repository}/git/trees/${sha}${query}`;
    const { tree, truncated }: GitTree = JSON.parse(
      await downloadText(settings.apiUrl, path, settings.token),
    );
    if (truncated) throw new OperatorError(`The file list of ${repository} is truncated.`);
    return tree;
  }

  return {
    async listFiles(directory) {
      let sha = commit;
      for (const name of directory.split('/').filter(Boolean)) {
        const entry = (await fetchTree(sha)).find(({ path }) => path === name);
        if (!entry) throw new OperatorError(`${repository} has no directory ${directory}.`);
        sha = entry.sha;
      }
      const files = (await fetchTree(sha, '?recursive=1')).filter(({ type }) => type === 'blob');
      return files.map(({ path }) => (directory ? `${directory}/${path}` : path));
    },

    readFiles(paths) {
      let fileCount = 0;
      return pMap(
        paths,
        async (path) => {
          const encodedPath = path.split('/').map(encodeURIComponent).join('/');
          const text = await downloadText(
            settings.filesUrl,
            `${repository}/${commit}/${encodedPath}`,
          );
          fileCount += 1;
          onDownload?.(fileCount, paths.length);
          return { path, text };
        },
        { concurrency: CONCURRENT_REQUEST_COUNT },
      );
    },
  };
}

/** Reads the body inside the attempt, so that a stalled or cut-off body is retried too. */
async function fetchWholeBody(...parameters: Parameters<typeof fetch>): Promise<Response> {
  const response = await fetch(...parameters);
  return new Response(await response.arrayBuffer(), response);
}

function describeFailure(error: Error): string {
  if (!(error instanceof HTTPError))
    return (error.cause as Error | undefined)?.message || error.message;
  const { status } = error.response;
  if (status !== 403 && status !== 429) return `HTTP ${status}`;
  return `HTTP ${status}. GitHub limits requests by the hour: try later, or set COLLECTIONS_API_TOKEN.`;
}
