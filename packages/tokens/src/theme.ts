export const THEME_NAMES = ['parchment', 'paper', 'olive', 'sky', 'dusk', 'midnight'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const COLOR_ROLES = [
  'page',
  'card',
  'ink',
  'muted',
  'primary',
  'on-primary',
  'tonal',
  'on-tonal',
  // Decoration only: "accent" and "border" have no minimum contrast.
  'accent',
  'border',
  // The edge of a control.
  'outline',
  'chord',
  // The background of a search match.
  'highlight',
  'success',
  'error',
  'on-error',
  'error-container',
  'on-error-container',
  'inverse',
  'on-inverse',
  'inverse-primary',
  'scrim',
] as const;
export type ColorRole = (typeof COLOR_ROLES)[number];

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  /** Six-digit hex values. */
  colors: Record<ColorRole, string>;
}

/** Returns the red, green and blue channels of "#rrggbb", each from 0 to 255. */
export function getRgbChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}
