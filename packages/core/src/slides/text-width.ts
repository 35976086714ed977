import GLYPH_BLOCKS from './glyph-widths.json' with { type: 'json' };

const UNITS_PER_EM = 100;
// Other scripts use a system font. A full em is exact for CJK and generous for alphabets.
const UNKNOWN_GLYPH_WIDTH = UNITS_PER_EM;
// Offsets that all Indic Unicode blocks share.
export const FIRST_CONSONANT_OFFSET = 0x15;
export const VIRAMA_OFFSET = 0x4d;

function getGlyphWidth(text: string, index: number): number {
  for (const { start, widths, conjunctWidths, conjunctAdjustments } of GLYPH_BLOCKS) {
    const offset = text.charCodeAt(index) - start;
    if (offset < 0 || offset >= widths.length) continue;
    const conjunctWidth = conjunctWidths[offset - FIRST_CONSONANT_OFFSET];
    const followsVirama = text.charCodeAt(index - 1) === start + VIRAMA_OFFSET;
    if (!followsVirama || conjunctWidth === undefined) return widths[offset];
    // After a virama, a consonant joins or stacks under the consonant before it.
    const leadingConsonantIndex = text.charCodeAt(index - 2) - start - FIRST_CONSONANT_OFFSET;
    return conjunctWidth + (conjunctAdjustments[leadingConsonantIndex] ?? 0);
  }
  return UNKNOWN_GLYPH_WIDTH;
}

/**
 * Estimates the width of `text` in ems, from the glyph widths of the bundled lyrics fonts. Phones
 * cannot measure text before drawing it, and an estimate breaks lines alike on every device.
 */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) width += getGlyphWidth(text, index);
  return width / UNITS_PER_EM;
}
