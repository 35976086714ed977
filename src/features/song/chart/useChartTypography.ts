import { formatChart } from '@stuti/core/chart/format-chart';
import { canRomanize } from '@stuti/core/scripts/romanize';
import { LINE_HEIGHT_RATIOS } from '@stuti/tokens';
import type { Chart, LyricScript } from '@stuti/types';
import { rem } from 'nativewind';
import { useMemo } from 'react';
import { Platform, useWindowDimensions, type TextStyle } from 'react-native';
import { useLayout } from '@/theme/useLayout';
import { useScriptFont } from '@/theme/useScriptFont';
import { useReaderSettings } from '../reader-settings-store';

const PHONE_FONT_SIZE = 18;
/** A tablet is read from a stand, at arm's length. */
const TABLET_FONT_SIZE = 22;
const DEFAULT_BROWSER_FONT_SIZE = 16;
const CHORD_LINE_HEIGHT_RATIO = 1.25;

/** Sizes as fractions of the lyric font size. */
const RATIOS = {
  chord: 0.82,
  latin: 0.86,
  chordGap: 0.2,
  wordGap: 0.26,
  lineGap: 0.3,
  sectionGap: 1.3,
};

export interface ChartTypography {
  lyric: TextStyle;
  latin: TextStyle;
  chord: TextStyle;
  annotation: TextStyle;
  wordGap: number;
  lineGap: number;
  sectionGap: number;
}

/**
 * Chart text sets `allowFontScaling={false}` and is scaled here. The system would leave the gaps
 * between words unscaled, and Android 14 enlarges line heights less than glyphs.
 */
function useSystemTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === 'web' ? rem.get() / DEFAULT_BROWSER_FONT_SIZE : fontScale;
}

function createTextStyle(
  fontFamily: string | undefined,
  fontSize: number,
  ratio: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * ratio) };
}

export function useChartTypography(
  chart: Chart,
  language: string,
  script: LyricScript,
): ChartTypography {
  const body = useMemo(() => formatChart(chart), [chart]);
  const isRomanized = script === 'latin' && canRomanize(language);
  const { fontFamily: lyricFamily, lineHeightRatio } = useScriptFont(
    isRomanized ? '' : body,
    'serif',
  );
  const latinFamily = useScriptFont('', 'serif').fontFamily;
  const chordFamily = useScriptFont('', 'sansBold').fontFamily;
  const textScale = useReaderSettings((settings) => settings.textScale);
  const spacingScale = useReaderSettings((settings) => settings.spacingScale);
  const fontSize =
    (useLayout().isTablet ? TABLET_FONT_SIZE : PHONE_FONT_SIZE) * textScale * useSystemTextScale();

  return useMemo(() => {
    const chordSize = fontSize * RATIOS.chord;
    const lineGap = fontSize * RATIOS.lineGap * spacingScale;
    const chordGap = fontSize * RATIOS.chordGap;
    // A chord sits closer to its own syllable than to the row above.
    const labelSpacing = {
      paddingTop: chordGap,
      paddingRight: chordGap,
      marginBottom: -chordGap / 2,
    };
    return {
      lyric: createTextStyle(lyricFamily, fontSize, lineHeightRatio),
      latin: {
        ...createTextStyle(latinFamily, fontSize * RATIOS.latin, LINE_HEIGHT_RATIOS.latin),
        marginTop: -lineGap,
        marginBottom: lineGap,
      },
      chord: {
        ...createTextStyle(chordFamily, chordSize, CHORD_LINE_HEIGHT_RATIO),
        ...labelSpacing,
      },
      annotation: { ...createTextStyle(lyricFamily, chordSize, lineHeightRatio), ...labelSpacing },
      wordGap: fontSize * RATIOS.wordGap,
      lineGap,
      sectionGap: fontSize * RATIOS.sectionGap + lineGap,
    };
  }, [lyricFamily, latinFamily, chordFamily, fontSize, lineHeightRatio, spacingScale]);
}
