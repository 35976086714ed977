import { UI_LANGUAGES } from '@stuti/types';
import { afterEach, expect, test, vi } from 'vitest';
import { detectScript } from '@/theme/script';
import { createDateFormat } from './date-format';
import { UI_LANGUAGE_NAMES } from './languages';

const DAY_NAMES = { today: 'Today', yesterday: 'Yesterday' };
const englishFormat = createDateFormat('en-GB', DAY_NAMES);

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

test.each(['Pacific/Honolulu', 'Asia/Kolkata', 'Pacific/Kiritimati'])(
  'a plain date is the same day in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(englishFormat.formatDate('2027-01-10')).toBe('10 Jan 2027');
  },
);

test.each(UI_LANGUAGES)('a date in %s is written in its script', (language) => {
  const text = createDateFormat(language, DAY_NAMES).formatServiceDate('2027-01-10');
  expect(detectScript(text)).toBe(detectScript(UI_LANGUAGE_NAMES[language]));
});

test.each([
  ['2027-01-10T00:01', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-08T23:59', '8 Jan 2027'],
])('just after midnight on 10 January, %s is "%s"', (timestamp, expected) => {
  vi.useFakeTimers({ now: new Date(2027, 0, 10, 0, 5) });
  expect(englishFormat.formatRelativeDate(timestamp)).toBe(expected);
});
