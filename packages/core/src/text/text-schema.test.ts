import { expect, test } from 'vitest';
import { createTextSchema } from './text-schema';

const nameSchema = createTextSchema({ min: 1, max: 80 });

test('text of only invisible characters is empty', () => {
  expect(nameSchema.isValidSync('\u200b \u200e')).toBe(false);
});

test('a joiner at the end of a word is kept', () => {
  expect(nameSchema.validateSync('അവന്\u200d')).toBe('അവന്\u200d');
});
