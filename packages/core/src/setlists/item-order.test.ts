import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignSortKeys, isSortKey } from './item-order';

test('assigned keys are valid and strictly ascending, whatever keys the items had', () => {
  const currentKey = fc.constantFrom(undefined, 'Zz', 'a0', 'a0V', 'a1', 'a2', 'b00');
  fc.assert(
    fc.property(fc.array(currentKey, { maxLength: 50 }), (currentKeys) => {
      const keys = assignSortKeys(currentKeys);
      expect([...new Set(keys)].filter(isSortKey).sort()).toEqual(keys);
    }),
  );
});

test('placing one item leaves the keys of the others unchanged', () => {
  expect(assignSortKeys(['a0', undefined, 'a1', 'a2'])).toEqual([
    'a0',
    expect.any(String),
    'a1',
    'a2',
  ]);
});
