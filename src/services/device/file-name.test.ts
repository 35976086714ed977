import { expect, test } from 'vitest';
import { sanitizeFileName } from './file-name';

test('an ordinary name is unchanged', () => {
  expect(sanitizeFileName('ஞாயிறு 10.1.pdf')).toBe('ஞாயிறு 10.1.pdf');
});

test('path separators and brackets are replaced', () => {
  expect(sanitizeFileName('Easter [youth] 4/5.pdf')).toBe('Easter -youth- 4-5.pdf');
});

test('a long Indic name fits in 255 bytes and keeps its extension', () => {
  const fileName = sanitizeFileName(`${'स्तुति '.repeat(30)}.cho`);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/^स्तुति .*\.cho$/);
});
