export type FontFace = 'sans' | 'sansBold' | 'serif' | 'serifBold' | 'serifItalic';

interface TypeStyle {
  face: FontFace;
  fontSize: number;
  lineHeight: number;
  /** Indic words are long and set wide, so headings use a smaller size to stay on one line. */
  indicFontSize?: number;
  /** Limits the system's text scaling for styles that are already large. */
  maxScale?: number;
}

export type TextVariant =
  | 'hero'
  | 'headline'
  | 'title'
  | 'subtitle'
  | 'reading'
  | 'tagline'
  | 'body'
  | 'small'
  | 'label'
  | 'caption'
  | 'eyebrow'
  | 'navigation';

export const TYPE_SCALE: Record<TextVariant, TypeStyle> = {
  hero: { face: 'serif', fontSize: 36, lineHeight: 44, indicFontSize: 28, maxScale: 1.2 },
  headline: { face: 'serif', fontSize: 32, lineHeight: 40, indicFontSize: 26, maxScale: 1.25 },
  title: { face: 'serif', fontSize: 24, lineHeight: 30, indicFontSize: 21, maxScale: 1.4 },
  subtitle: { face: 'serifBold', fontSize: 18, lineHeight: 24, indicFontSize: 17, maxScale: 1.7 },
  reading: { face: 'serif', fontSize: 16, lineHeight: 28 },
  tagline: { face: 'serifItalic', fontSize: 16, lineHeight: 24 },
  body: { face: 'sans', fontSize: 16, lineHeight: 24 },
  small: { face: 'sans', fontSize: 14, lineHeight: 20 },
  label: { face: 'sansBold', fontSize: 14, lineHeight: 20 },
  caption: { face: 'sans', fontSize: 12, lineHeight: 16 },
  eyebrow: { face: 'sansBold', fontSize: 11, lineHeight: 16, indicFontSize: 13 },
  navigation: { face: 'sansBold', fontSize: 12, lineHeight: 16, indicFontSize: 11, maxScale: 1.2 },
};

/** Line height over font size. Indic scripts stack marks above and below their letters. */
export const LINE_HEIGHT_RATIOS = { latin: 1.45, indic: 1.65 } as const;
