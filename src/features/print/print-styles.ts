import { LINE_HEIGHT_RATIOS, type FontFace } from '@stuti/tokens';
import { getFont } from '@/theme/fonts';
import { detectScript, type Script } from '@/theme/script';
import { printer } from './printer';

const FACES: FontFace[] = ['serif', 'sans', 'sansBold'];

// Chords use inline blocks, because WebKit does not paginate flex containers reliably.
const LAYOUT_CSS = `
@page { size: A4; margin: 42pt; }
* { margin: 0; }
body { color: black; font-family: var(--serif); font-size: 12pt; overflow-wrap: anywhere; }
h1, h2, h3, b { font-weight: normal; }
h1 { font-size: 22pt; }
h2 { font-size: 17pt; }
h3 { color: dimgray; font-family: var(--sansBold); font-size: 8.5pt; }
body > header { border-bottom: 0.5pt solid; margin-bottom: 16pt; padding-bottom: 8pt; }
article { font-family: var(--serif); }
article + article { margin-top: 26pt; }
.chord-sheet article + article { break-before: page; margin-top: 0; }
section, .unbroken { break-inside: avoid; }
section { margin-top: 11pt; }
section.chorus { border-left: 1.5pt solid darkgray; padding-left: 9pt; }
.details { color: dimgray; font-family: var(--sans); font-size: 9.5pt; white-space: pre-line; }
.credit { color: dimgray; font-family: var(--sans); font-size: 7.5pt; }
.latin { color: dimgray; font-family: "${getFont('latin', 'serif').family}"; font-size: 10.5pt; line-height: 1.2; margin-bottom: 3pt; }
.word, .segment { display: inline-block; vertical-align: bottom; }
.segment > b, .segment > small { display: block; font-size: 10pt; line-height: 1.2; padding: 2pt 3pt 0 0; }
.segment > b { font-family: "${getFont('latin', 'sansBold').family}"; }
`;

/** Puts the fonts of `script` first, as on screen, and the document's other fonts after them. */
function createScriptRule(script: Script, documentScripts: Script[]): string {
  const fontStacks = FACES.map((face) => {
    const families = [script, ...documentScripts].map((name) => `"${getFont(name, face).family}"`);
    return `--${face}: ${families.join()};`;
  });
  const lineHeight = LINE_HEIGHT_RATIOS[script === 'latin' ? 'latin' : 'indic'];
  return `.script-${script} { ${fontStacks.join(' ')} line-height: ${lineHeight}; }`;
}

/** The style sheet of a document, with the bundled fonts of just the scripts in `markup`. */
export async function createPrintCss(markup: string): Promise<string> {
  const scripts = [...new Set<Script>(['latin', ...markup.split(/[\s<]/).map(detectScript)])];
  const fonts = new Set(scripts.flatMap((script) => FACES.map((face) => getFont(script, face))));
  const fontRules = await Promise.all(
    Array.from(fonts, async ({ family, asset }) => {
      return `@font-face { font-family: "${family}"; src: url("${await printer.getFontUrl(asset)}"); }`;
    }),
  );
  const scriptRules = scripts.map((script) => createScriptRule(script, scripts));
  return [...fontRules, ...scriptRules, LAYOUT_CSS].join('\n');
}
