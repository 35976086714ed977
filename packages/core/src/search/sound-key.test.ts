import { expect, it } from 'vitest';
import { getSoundKey } from './sound-key';

it.each([
  ['यीशु', 'yesu', 'Yeshu', 'இயேசு', 'యేసు'],
  ['स्तुति', 'stuti', 'sthuthi', 'ಸ್ತುತಿ'],
  ['నీ కృప', 'nee krupa', 'nikripa'],
])('gives every spelling of %s one ASCII key', (...spellings) => {
  expect([...new Set(spellings.map(getSoundKey))]).toEqual([expect.stringMatching(/^[a-z]+$/)]);
});

it('tells words with different vowels apart', () => {
  expect(getSoundKey('दिल')).not.toBe(getSoundKey('दाल'));
});
