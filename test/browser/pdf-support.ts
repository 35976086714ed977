import { execFileSync, spawnSync } from 'node:child_process';
import type { Page } from '@playwright/test';

const RENDER_DPI = 288;
const POINTS_PER_INCH = 72;

export const hasPoppler = spawnSync('pdftoppm', ['-v']).status === 0;

/** Replaces the print dialog. Returns a function that renders the printed document as a PDF. */
export async function interceptPrinting(page: Page) {
  let reportHtml;
  const printedHtml = new Promise<string>((resolve) => (reportHtml = resolve));
  await page.exposeFunction('reportPrintedHtml', reportHtml);
  await page.addInitScript(
    'window.print = () => top.reportPrintedHtml(document.documentElement.outerHTML)',
  );

  return async function savePdf(path: string) {
    const html = await printedHtml;
    const printPage = await page.context().newPage();
    // The fonts load from the app's origin.
    await printPage.goto('/privacy');
    await printPage.setContent(`<!doctype html>${html}`);
    await printPage.evaluate('Promise.all([...document.fonts].map((font) => font.load()))');
    await printPage.pdf({ path, preferCSSPageSize: true });
    await printPage.close();
    return path;
  };
}

export function readPageTexts(pdfPath: string) {
  return execFileSync('pdftotext', ['-layout', pdfPath, '-'], { encoding: 'utf8' })
    .split('\f')
    .slice(0, -1);
}

export function listEmbeddedFamilies(pdfPath: string) {
  const table = execFileSync('pdffonts', [pdfPath], { encoding: 'utf8' });
  return [...new Set(Array.from(table.matchAll(/^[A-Z]{6}\+(\w+)/gm), (match) => match[1]))].sort();
}

/** Renders the part of the first page that lies below `word`, as a PNG. */
export function renderBelowWord(pdfPath: string, word: string) {
  const wordBoxes = execFileSync('pdftotext', ['-bbox', pdfPath, '-'], { encoding: 'utf8' });
  const bottom = Number(new RegExp(`yMax="([\\d.]+)">${word}<`).exec(wordBoxes)[1]);
  const top = Math.round((bottom * RENDER_DPI) / POINTS_PER_INCH);
  return execFileSync('pdftoppm', [
    '-png',
    '-singlefile',
    '-r',
    `${RENDER_DPI}`,
    '-y',
    `${top}`,
    pdfPath,
  ]);
}

/** Runs in the browser. Crops a PNG to its ink and samples it on a fixed grid. */
async function sampleInk(pngBase64: string) {
  const image = new Image();
  image.src = `data:image/png;base64,${pngBase64}`;
  await image.decode();
  const source = new OffscreenCanvas(image.width, image.height).getContext('2d');
  source.drawImage(image, 0, 0);
  const { data } = source.getImageData(0, 0, image.width, image.height);
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (let pixel = 0; pixel < data.length / 4; pixel += 1) {
    if (data[pixel * 4] > 128) continue;
    const [x, y] = [pixel % image.width, Math.floor(pixel / image.width)];
    [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), y];
  }
  const grid = new OffscreenCanvas(240, 60).getContext('2d');
  grid.drawImage(image, left, top, right - left + 1, bottom - top + 1, 0, 0, 240, 60);
  return Array.from(grid.getImageData(0, 0, 240, 60).data).flatMap((value, index) =>
    index % 4 === 0 ? value < 160 : [],
  );
}

/** The intersection over union of two images' ink, from 0 to 1, whatever their size and position. */
export async function measureInkOverlap(page: Page, leftPng: Buffer, rightPng: Buffer) {
  const left = await page.evaluate(sampleInk, leftPng.toString('base64'));
  const right = await page.evaluate(sampleInk, rightPng.toString('base64'));
  const sharedCount = left.filter((isInk, index) => isInk && right[index]).length;
  return sharedCount / left.filter((isInk, index) => isInk || right[index]).length;
}
