import { createContext } from 'react';

/** The space between the rows of a list, and between its larger cards, in pixels. */
export const ROW_GAP = 8;
export const CARD_GAP = 12;

export interface ListLayout {
  columnCount: number;
  /** The space on each side of the screen's content column, in pixels. */
  sideMargin: number;
}

export const SINGLE_COLUMN_LAYOUT: ListLayout = { columnCount: 1, sideMargin: 0 };

export const ListLayoutContext = createContext(SINGLE_COLUMN_LAYOUT);
