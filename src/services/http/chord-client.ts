import type { ChordApi } from '../api/chord-api';
import type { HttpClient } from './http-client';

export function createChordClient(_http: HttpClient): ChordApi {
  return {};
}
