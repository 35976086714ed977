import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_600SemiBold } from '@expo-google-fonts/noto-sans-kannada/600SemiBold';
import { NotoSansMalayalam_400Regular } from '@expo-google-fonts/noto-sans-malayalam/400Regular';
import { NotoSansMalayalam_600SemiBold } from '@expo-google-fonts/noto-sans-malayalam/600SemiBold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_600SemiBold } from '@expo-google-fonts/noto-sans-telugu/600SemiBold';
import type { FontFace } from '@stuti/tokens';
import type { Script } from './script';

export interface Font {
  /** One family per file, because Android cannot select a weight of a font loaded at run time. */
  family: string;
  /** The bundled file, for `loadAsync` or `Asset.fromModule`. */
  asset: number;
}

const LATIN_FONTS: Record<FontFace, Font> = {
  sans: { family: 'Inter-Regular', asset: Inter_400Regular },
  sansBold: { family: 'Inter-SemiBold', asset: Inter_600SemiBold },
  serif: { family: 'Lora-Regular', asset: Lora_400Regular },
  serifBold: { family: 'Lora-SemiBold', asset: Lora_600SemiBold },
  serifItalic: { family: 'Lora-Italic', asset: Lora_400Regular_Italic },
};

const INDIC_FONTS: Record<Exclude<Script, 'latin'>, { regular: Font; bold: Font }> = {
  devanagari: {
    regular: { family: 'NotoSansDevanagari-Regular', asset: NotoSansDevanagari_400Regular },
    bold: { family: 'NotoSansDevanagari-SemiBold', asset: NotoSansDevanagari_600SemiBold },
  },
  tamil: {
    regular: { family: 'NotoSansTamil-Regular', asset: NotoSansTamil_400Regular },
    bold: { family: 'NotoSansTamil-SemiBold', asset: NotoSansTamil_600SemiBold },
  },
  telugu: {
    regular: { family: 'NotoSansTelugu-Regular', asset: NotoSansTelugu_400Regular },
    bold: { family: 'NotoSansTelugu-SemiBold', asset: NotoSansTelugu_600SemiBold },
  },
  kannada: {
    regular: { family: 'NotoSansKannada-Regular', asset: NotoSansKannada_400Regular },
    bold: { family: 'NotoSansKannada-SemiBold', asset: NotoSansKannada_600SemiBold },
  },
  malayalam: {
    regular: { family: 'NotoSansMalayalam-Regular', asset: NotoSansMalayalam_400Regular },
    bold: { family: 'NotoSansMalayalam-SemiBold', asset: NotoSansMalayalam_600SemiBold },
  },
};

/** Indic scripts have no serif or italic face here, so only the weight of `face` applies to them. */
export function getFont(script: Script, face: FontFace): Font {
  if (script === 'latin') return LATIN_FONTS[face];
  const isBold = face === 'sansBold' || face === 'serifBold';
  return INDIC_FONTS[script][isBold ? 'bold' : 'regular'];
}
