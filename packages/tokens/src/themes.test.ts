import { describe, expect, test } from 'vitest';
import { getRgbChannels } from './theme';
import { resolveTheme, THEMES } from './themes';

const SURFACES = ['page', 'card', 'tonal'];

/** Maps each text colour to the backgrounds that it is drawn on. */
const TEXT_BACKGROUNDS = {
  ink: [...SURFACES, 'highlight', 'error-container'],
  muted: SURFACES,
  primary: SURFACES,
  chord: SURFACES,
  success: SURFACES,
  error: [...SURFACES, 'error-container'],
  'on-tonal': SURFACES,
  'on-primary': ['primary'],
  'on-error': ['error'],
  'on-error-container': ['error-container'],
  'on-inverse': ['inverse'],
  'inverse-primary': ['inverse'],
};

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = getRgbChannels(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(colors, backgroundsByRole, minimumRatio) {
  return Object.entries(backgroundsByRole).flatMap(([role, backgrounds]) =>
    backgrounds
      .map((background) => ({
        role,
        background,
        ratio: getContrastRatio(colors[role], colors[background]),
      }))
      .filter(({ ratio }) => ratio < minimumRatio),
  );
}

test('the contrast formula gives the known ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each(Object.values(THEMES))('$name', ({ colors }) => {
  test('text has a contrast of 4.5 on every background', () => {
    expect(findLowContrastPairs(colors, TEXT_BACKGROUNDS, 4.5)).toEqual([]);
  });

  test('the edges of controls have a contrast of 3', () => {
    expect(findLowContrastPairs(colors, { outline: ['page', 'card'] }, 3)).toEqual([]);
  });
});

describe('resolveTheme', () => {
  test.each([false, true])('follows the system by default (dark: %s)', (isSystemDark) => {
    expect(resolveTheme(null, isSystemDark).isDark).toBe(isSystemDark);
  });

  test('prefers the chosen theme to the system appearance', () => {
    expect(resolveTheme('olive', true).name).toBe('olive');
  });

  test('ignores a stored name that is not a theme', () => {
    expect(resolveTheme('constructor', false).name).toBe('parchment');
  });
});
