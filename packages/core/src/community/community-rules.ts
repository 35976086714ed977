import type { Setlist } from '@stuti/types';

/** A public setlist with this many reports is hidden until an editor reviews it. */
export const HIDING_REPORT_COUNT = 5;

export function isHiddenByReports({ reportCount }: Pick<Setlist, 'reportCount'>): boolean {
  return reportCount >= HIDING_REPORT_COUNT;
}

/** The number of song titles on a community card. */
export const PREVIEW_SONG_COUNT = 3;
