import type { ChordApi } from '../api/chord-api';
import type { HttpClient } from './http-client';

export function createChordClient(http: HttpClient): ChordApi {
  return {
    listShapes: (symbol) => http.request('GET', `/chords/${encodeURIComponent(symbol)}`),
  };
}
