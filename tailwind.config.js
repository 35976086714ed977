const defaultTheme = require('tailwindcss/defaultTheme');
const tokens = require('./packages/tokens/src');

const { COLOR_ROLES, LAYOUT, LINE_HEIGHT_RATIOS, SPACING_UNIT, TYPE_SCALE } = tokens;
const ROOT_FONT_SIZE = 16;
const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';

function convertToPixels(lengths) {
  return Object.fromEntries(Object.entries(lengths).map(([name, value]) => [name, `${value}px`]));
}

// Text is in rem and all else in px, so a browser's font size scales only text, as a phone's does.
function createFontSize(fontSize, lineHeight, maxScale) {
  const formatLength = (pixels) => {
    const length = `${pixels / ROOT_FONT_SIZE}rem`;
    return isWeb && maxScale ? `min(${length}, ${pixels * maxScale}px)` : length;
  };
  return [formatLength(fontSize), formatLength(lineHeight)];
}

const fontSizes = Object.fromEntries(
  Object.entries(TYPE_SCALE).flatMap(([variant, style]) => {
    const { fontSize, lineHeight, indicFontSize = fontSize, maxScale } = style;
    const indicLineHeight = Math.max(
      lineHeight,
      Math.ceil(indicFontSize * LINE_HEIGHT_RATIOS.indic),
    );
    return [
      [variant, createFontSize(fontSize, lineHeight, maxScale)],
      [`${variant}-indic`, createFontSize(indicFontSize, indicLineHeight, maxScale)],
    ];
  }),
);

const spacingSteps = Object.keys(defaultTheme.spacing).filter((step) => step !== 'px');

module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'] },
  // The Text component builds these class names from its props.
  safelist: [...Object.keys(fontSizes), ...COLOR_ROLES].map((name) => `text-${name}`),
  darkMode: 'class',
  future: { hoverOnlyWhenSupported: isWeb },
  presets: [require('nativewind/preset')],
  theme: {
    // ThemeScope sets the variables.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        COLOR_ROLES.map((role) => [role, `rgb(var(--color-${role}) / <alpha-value>)`]),
      ),
    },
    // Otherwise "shadow-card" would also tint the shadow with the "card" colour.
    boxShadowColor: {},
    extend: {
      fontSize: fontSizes,
      spacing: convertToPixels({
        ...Object.fromEntries(spacingSteps.map((step) => [step, step * SPACING_UNIT])),
        gutter: LAYOUT.gutter,
        target: LAYOUT.touchTarget,
      }),
      maxWidth: convertToPixels({
        content: LAYOUT.contentMaxWidth,
        form: LAYOUT.formMaxWidth,
        sheet: LAYOUT.sheetMaxWidth,
        dialog: LAYOUT.dialogMaxWidth,
      }),
      borderRadius: convertToPixels(tokens.RADII),
      boxShadow: tokens.SHADOWS,
      elevation: tokens.ELEVATIONS,
      backgroundImage: {
        'hover-layer': 'linear-gradient(rgb(var(--color-ink) / 0.06) 0 0)',
      },
    },
  },
};
