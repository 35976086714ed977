// Every value is in density-independent pixels.

export const SPACING_UNIT = 4;

export const RADII = { field: 8, chip: 8, card: 16, sheet: 28 } as const;

export const LAYOUT = {
  gutter: 16,
  touchTarget: 48,
  contentMaxWidth: 680,
  /** Two columns of content, on a desktop. */
  columnsMaxWidth: 1080,
  fullMaxWidth: 1440,
  formMaxWidth: 540,
  sheetMaxWidth: 520,
  wideSheetMaxWidth: 880,
  dialogMaxWidth: 400,
  /** A window whose shortest side is at least this long is a tablet. */
  tabletMinSide: 600,
  /** A window at least this wide shows a navigation rail in place of the tab bar. */
  wideMinWidth: 840,
  /** A window at least this wide is a desktop: a laptop, or a large tablet in landscape. */
  desktopMinWidth: 1024,
} as const;

export const SHADOWS = {
  card: '0px 1px 3px rgba(0, 0, 0, 0.08)',
  floating: '0px 3px 8px rgba(0, 0, 0, 0.2)',
} as const;

/** The Android elevation of each shadow. */
export const ELEVATIONS = { card: 1, floating: 6 } as const;
