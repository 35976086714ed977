import type { AccessTokenProvider } from '../http/http-client';
import type { Realtime } from './realtime';

export function createSocketRealtime(_serverUrl: string, _tokens: AccessTokenProvider): Realtime {
  return {};
}
