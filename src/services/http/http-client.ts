import type { ErrorResponse } from '@stuti/types';
import { ApiError, hasErrorStatus } from '../api/api-error';

const DEFAULT_TIMEOUT_MS = 12_000;

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RequestOptions {
  /** Undefined values are left out, and an array repeats its parameter. */
  query?: object;
  /** Sent as JSON, unless it is a Uint8Array. */
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface HttpClient {
  request<Result>(method: HttpMethod, path: string, options?: RequestOptions): Promise<Result>;
}

/** Supplies the bearer token. Both methods return null for a guest. */
export interface AccessTokenProvider {
  getAccessToken(): Promise<string | null>;
  refreshAccessToken(): Promise<string | null>;
}

function formatQueryString(query: object = {}): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    for (const element of [value ?? []].flat()) parameters.append(name, String(element));
  }
  const queryString = parameters.toString();
  return queryString ? `?${queryString}` : '';
}

function encodeBody(body: unknown): { headers: Record<string, string>; body?: BodyInit } {
  if (body === undefined) return { headers: {} };
  if (body instanceof Uint8Array) {
    return { headers: { 'Content-Type': 'application/octet-stream' }, body: body as BodyInit };
  }
  return { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

async function readResponse<Result>(response: Response): Promise<Result> {
  if (response.status === 204) return undefined as Result;
  if (response.ok) return response.json();
  // A proxy in front of the server can respond with HTML.
  const payload: Partial<ErrorResponse> = await response.json().catch(() => ({}));
  const { code, message } = payload.error ?? { code: 'unavailable', message: response.statusText };
  throw new ApiError(response.status, code, message);
}

export function createHttpClient(serverUrl: string, tokens?: AccessTokenProvider): HttpClient {
  async function sendRequest<Result>(
    method: HttpMethod,
    path: string,
    options: RequestOptions,
    accessToken?: string | null,
  ): Promise<Result> {
    const { headers, body } = encodeBody(options.body);
    if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    // The caller can abort while the access token is being read or refreshed.
    if (options.signal?.aborted) abortRequest();
    options.signal?.addEventListener('abort', abortRequest);
    try {
      const url = `${serverUrl}/api${path}${formatQueryString(options.query)}`;
      return await readResponse(
        await fetch(url, { method, headers, body, signal: controller.signal }),
      );
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError(0, 'network', `${method} ${path} failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
      options.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async request(method, path, options = {}) {
      const accessToken = await tokens?.getAccessToken();
      try {
        return await sendRequest(method, path, options, accessToken);
      } catch (error) {
        if (!accessToken || !hasErrorStatus(error, 401)) throw error;
        const refreshedToken = await tokens?.refreshAccessToken();
        if (!refreshedToken) throw error;
        return sendRequest(method, path, options, refreshedToken);
      }
    },
  };
}
