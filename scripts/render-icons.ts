// Renders every app icon from assets/logo-mark.svg. Run with: npx tsx scripts/render-icons.ts
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { THEMES } from '@stuti/tokens';

interface IconFile {
  outputPath: string;
  size: number;
  /** Launchers crop adaptive and maskable icons, so their mark is smaller. */
  markScale: number;
  /** In percent of the side. Null leaves the background transparent. */
  cornerRadius: number | null;
}

const ICON_FILES: IconFile[] = [
  { outputPath: 'assets/icon.png', size: 1024, markScale: 0.92, cornerRadius: 0 },
  { outputPath: 'assets/adaptive-icon.png', size: 1024, markScale: 0.64, cornerRadius: null },
  { outputPath: 'assets/splash-icon.png', size: 1024, markScale: 0.82, cornerRadius: 50 },
  { outputPath: 'assets/favicon.png', size: 48, markScale: 1.1, cornerRadius: 22 },
  { outputPath: 'assets/logo.png', size: 288, markScale: 0.92, cornerRadius: 26 },
  { outputPath: 'public/icons/icon-192.png', size: 192, markScale: 0.92, cornerRadius: 0 },
  { outputPath: 'public/icons/icon-512.png', size: 512, markScale: 0.92, cornerRadius: 22 },
  { outputPath: 'public/icons/icon-maskable-512.png', size: 512, markScale: 0.8, cornerRadius: 0 },
];

const mark = readFileSync('assets/logo-mark.svg', 'utf8');
const { primary, ink } = THEMES.parchment.colors;

function composeIcon({ markScale, cornerRadius }: IconFile): string {
  const background =
    cornerRadius === null
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)" />`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <radialGradient id="background" cy="0.35" r="0.65">
      <stop offset="0" stop-color="${primary}" /><stop offset="1" stop-color="${ink}" />
    </radialGradient>
    ${background}
    <g transform="translate(50 50) scale(${markScale}) translate(-50 -50)">${mark}</g>
  </svg>`;
}

for (const icon of ICON_FILES) {
  const image = new Resvg(composeIcon(icon), { fitTo: { mode: 'width', value: icon.size } });
  mkdirSync(path.dirname(icon.outputPath), { recursive: true });
  writeFileSync(icon.outputPath, image.render().asPng());
}
