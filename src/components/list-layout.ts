import { createContext } from 'react';

export interface ListLayout {
  columnCount: number;
  /** The space on each side of the screen's content column, in pixels. */
  sideMargin: number;
}

export const SINGLE_COLUMN_LAYOUT: ListLayout = { columnCount: 1, sideMargin: 0 };

export const ListLayoutContext = createContext(SINGLE_COLUMN_LAYOUT);
