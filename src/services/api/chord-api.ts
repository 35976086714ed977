import type { ChordShape, Page } from '@stuti/types';

export interface ChordApi {
  /** Rejects with 404 when neither instrument has a shape for `symbol`. */
  listShapes(symbol: string): Promise<Page<ChordShape>>;
}
