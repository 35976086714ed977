import { expect, test } from 'vitest';
import { detectScript } from './script';

test.each([
  ['Praise', 'latin'],
  ['स्तुति', 'devanagari'],
  ['துதி', 'tamil'],
  ['స్తుతి', 'telugu'],
  ['ಸ್ತುತಿ', 'kannada'],
  ['സ്തുതി', 'malayalam'],
])('%s is %s', (text, script) => {
  expect(detectScript(text)).toBe(script);
});

test('mixed text takes its Indic script', () => {
  expect(detectScript('Hymn 12: துதி')).toBe('tamil');
});

test('a danda does not make Kannada text Devanagari', () => {
  expect(detectScript('॥ ಸ್ತುತಿ ॥')).toBe('kannada');
});
