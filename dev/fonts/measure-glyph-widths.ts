// Writes the glyph widths that slide layout uses. Run it after changing a lyrics font:
//   npx tsx dev/fonts/measure-glyph-widths.ts && npm run format
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import { FIRST_CONSONANT_OFFSET, VIRAMA_OFFSET } from '@stuti/core/slides/text-width';
import { getLaunchOptions } from '../../test/support/chromium';

const OUTPUT_PATH = 'packages/core/src/slides/glyph-widths.json';
const INDIC_BLOCK_LENGTH = 0x80;
const CONSONANT_COUNT = 37;

const LATIN_BLOCKS = [
  { start: 0x20, length: 0x160 },
  { start: 0x2000, length: 0x28 },
];
const INDIC_BLOCK_STARTS = {
  Devanagari: 0x900,
  Tamil: 0xb80,
  Telugu: 0xc00,
  Kannada: 0xc80,
  Malayalam: 0xd00,
};

function listCharacters(start: number, length: number): string[] {
  return Array.from({ length }, (_, offset) => String.fromCharCode(start + offset));
}

function getMedian(values: number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)];
}

async function loadFont(page: Page, packageName: string, family: string): Promise<void> {
  const filePath = `node_modules/@expo-google-fonts/${packageName}/400Regular/${family}_400Regular.ttf`;
  await page.evaluate(
    async (base64) => {
      document.fonts.clear();
      document.fonts.add(
        await new FontFace('Lyrics', `url(data:font/ttf;base64,${base64})`).load(),
      );
    },
    readFileSync(filePath, 'base64'),
  );
}

/** Returns widths in hundredths of an em. */
function measureTexts(page: Page, texts: string[]): Promise<number[]> {
  return page.evaluate((textsToMeasure) => {
    const context = document.createElement('canvas').getContext('2d')!;
    context.font = '100px Lyrics';
    return textsToMeasure.map((text) => Math.round(context.measureText(text).width));
  }, texts);
}

/** Returns the median width that each of `characters` adds to each of `prefixes`. */
async function measureAddedWidths(
  page: Page,
  prefixes: string[],
  characters: string[],
): Promise<number[]> {
  const prefixWidths = await measureTexts(page, prefixes);
  return Promise.all(
    characters.map(async (character) => {
      const widths = await measureTexts(
        page,
        prefixes.map((prefix) => prefix + character),
      );
      return getMedian(widths.map((width, index) => width - prefixWidths[index]));
    }),
  );
}

async function measureIndicBlock(page: Page, start: number): Promise<object> {
  const consonantSlots = listCharacters(start + FIRST_CONSONANT_OFFSET, CONSONANT_COUNT);
  const consonants = consonantSlots.filter((character) => /\p{L}/u.test(character));
  const virama = String.fromCharCode(start + VIRAMA_OFFSET);
  const deadConsonants = consonants.map((consonant) => consonant + virama);
  const characters = listCharacters(start, INDIC_BLOCK_LENGTH);
  const widths = await measureAddedWidths(page, consonants, characters);
  const conjunctWidths = await measureAddedWidths(page, deadConsonants, consonantSlots);
  // How much the conjuncts that each consonant begins differ from the median, as with a reph.
  const conjunctAdjustments = await Promise.all(
    consonantSlots.map(async (consonant) => {
      const addedWidths = await measureAddedWidths(page, [consonant + virama], consonantSlots);
      return getMedian(addedWidths.map((width, index) => width - conjunctWidths[index]));
    }),
  );
  return { start, widths, conjunctWidths, conjunctAdjustments };
}

async function writeGlyphWidths(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  const blocks: object[] = [];
  await loadFont(page, 'lora', 'Lora');
  for (const { start, length } of LATIN_BLOCKS) {
    const widths = await measureTexts(page, listCharacters(start, length));
    blocks.push({ start, widths, conjunctWidths: [], conjunctAdjustments: [] });
  }
  for (const [script, start] of Object.entries(INDIC_BLOCK_STARTS)) {
    await loadFont(page, `noto-sans-${script.toLowerCase()}`, `NotoSans${script}`);
    blocks.push(await measureIndicBlock(page, start));
  }
  await browser.close();
  writeFileSync(OUTPUT_PATH, JSON.stringify(blocks));
}

void writeGlyphWidths();
