import { LINE_HEIGHT_RATIOS, type FontFace } from '@stuti/tokens';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { loadFont, useLoadedFonts } from './font-loader';
import { getFont } from './fonts';
import { listIndicScripts, type Script } from './script';

export interface ScriptFont {
  script: Script;
  /** Undefined selects the system font, until the bundled one has loaded. */
  fontFamily: string | undefined;
  lineHeightRatio: number;
  isLoaded: boolean;
}

/** Chooses the font for the script of `text`, and loads it on first use. */
export function useScriptFont(text: string, face: FontFace): ScriptFont {
  const [script = 'latin', secondScript = script] = listIndicScripts(text);
  const font = getFont(script, face);
  // A Tamil message may quote a Hindi title. Phones fall back to a system font by themselves.
  const fallbackFont = Platform.OS === 'web' ? getFont(secondScript, face) : font;
  const isLoaded = useLoadedFonts((loadedFonts) => loadedFonts[font.family] ?? false);

  useEffect(() => {
    void loadFont(font);
    void loadFont(fallbackFont);
  }, [font, fallbackFont]);

  return {
    script,
    // A browser swaps the font in by itself, even when it arrives after the loader's timeout.
    fontFamily: Platform.select({
      web: `${font.family}, ${fallbackFont.family}, system-ui, sans-serif`,
      default: isLoaded ? font.family : undefined,
    }),
    lineHeightRatio: LINE_HEIGHT_RATIOS[script === 'latin' ? 'latin' : 'indic'],
    isLoaded,
  };
}
