import { LINE_HEIGHT_RATIOS, type FontFace } from '@stuti/tokens';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { loadFont, useLoadedFonts } from './font-loader';
import { getFont, type Font } from './fonts';
import { listIndicScripts, type Script } from './script';

export interface ScriptFont {
  script: Script;
  /** Undefined selects the system font, until the bundled one has loaded. */
  fontFamily: string | undefined;
  lineHeightRatio: number;
  isLoaded: boolean;
}

function selectFonts(text: string, face: FontFace): { script: Script; fonts: Font[] } {
  const [script = 'latin', ...otherScripts] = listIndicScripts(text);
  // A Tamil message may quote Hindi and Telugu titles. Phones fall back to system fonts for those.
  const scripts = Platform.OS === 'web' ? [script, ...otherScripts] : [script];
  return { script, fonts: scripts.map((name) => getFont(name, face)) };
}

/** Chooses the font for the script of `text`, and loads it on first use. */
export function useScriptFont(text: string, face: FontFace): ScriptFont {
  const { script, fonts } = useMemo(() => selectFonts(text, face), [text, face]);
  const [font] = fonts;
  const isLoaded = useLoadedFonts((loadedFonts) => loadedFonts[font.family] ?? false);

  useEffect(() => {
    fonts.forEach(loadFont);
  }, [fonts]);

  return {
    script,
    // A browser swaps the font in by itself, even when it arrives after the loader's timeout.
    fontFamily: Platform.select({
      web: [...fonts.map(({ family }) => family), 'system-ui', 'sans-serif'].join(', '),
      default: isLoaded ? font.family : undefined,
    }),
    lineHeightRatio: LINE_HEIGHT_RATIOS[script === 'latin' ? 'latin' : 'indic'],
    isLoaded,
  };
}
