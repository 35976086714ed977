import { expect, test } from 'vitest';
import { findNextService } from './next-service';

const setlists = ['2026-03-15', null, '2026-03-01', '2026-03-08'].map((serviceDate) => ({
  serviceDate,
}));

test('a service is the next one until its day ends', () => {
  expect(findNextService(setlists, new Date(2026, 2, 8, 23, 59))).toEqual({
    serviceDate: '2026-03-08',
  });
});

test('past and undated setlists are never the next service', () => {
  expect(findNextService(setlists, new Date(2026, 2, 16))).toBeUndefined();
});
