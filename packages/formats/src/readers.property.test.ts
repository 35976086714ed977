import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readReports, SAMPLE_FILES } from '../../../test/support/song-file-samples';
import { convertPastedText } from './convert-pasted-text';

const FRAGMENTS = [
  '\n',
  '\r',
  ' ',
  '\t',
  '[',
  ']',
  '{',
  '}',
  '(',
  '(1',
  '<',
  '"',
  '\\',
  ':',
  '-',
  '=',
  '*',
  '|',
  '1',
  '1.',
  ',',
  'G ',
  '[G',
  '[G]',
  '[^]',
  'a\n\n',
  'G\na\n',
  'Chorus\n',
  '{soc}\n',
  '{eoc}\n',
  '{chorus}\n',
  '{ns}\n',
  '{transpose 2}\n',
  '<br/>',
  '[V]\n',
  'स्',
  'constructor',
];

/** The messages with which the runtime reports a bug, as opposed to a reader refusing a file. */
const CRASH_PATTERN =
  /Cannot read prop|is not a function|is not iterable|Cannot destructure|call stack/;

const fragmentsArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary' })), { size: 'medium' })
  .map((fragments) => fragments.join(''));

function spliceBytes(bytes, offset, deleteCount, insertion) {
  const index = offset % bytes.length;
  return Buffer.concat([
    bytes.subarray(0, index),
    Buffer.from(insertion),
    bytes.subarray(index + deleteCount),
  ]);
}

async function expectOrderlyReports(content) {
  for (const { songs, ambiguousSongs, skips, errors } of await readReports('song', content)) {
    expect(songs.length + ambiguousSongs.length + skips.length + errors.length).toBeGreaterThan(0);
    expect(errors.filter(({ message }) => CRASH_PATTERN.test(message))).toEqual([]);
  }
}

describe('no input crashes or hangs a reader', () => {
  it('accounts for any bytes', () =>
    fc.assert(fc.asyncProperty(fc.uint8Array({ size: 'medium' }), expectOrderlyReports)));

  it('accounts for any mix of song syntax', () =>
    fc.assert(fc.asyncProperty(fragmentsArbitrary, expectOrderlyReports), { numRuns: 300 }));

  it('converts any pasted text', () => {
    fc.assert(
      fc.property(fragmentsArbitrary, (text) => typeof convertPastedText(text).body === 'string'),
      { numRuns: 300 },
    );
  });

  const zip = zipSync({ 'a.cho': Buffer.from(SAMPLE_FILES.chordpro) });
  it.each(Object.entries({ ...SAMPLE_FILES, zip }))('accounts for damaged %s', (_, content) =>
    fc.assert(
      fc.asyncProperty(fc.nat(), fc.nat(40), fc.constantFrom('', ...FRAGMENTS), (...damage) =>
        expectOrderlyReports(spliceBytes(Buffer.from(content), ...damage)),
      ),
    ),
  );

  // At this length, quadratic work would exceed the test's timeout.
  it.each(FRAGMENTS)('finishes on %j repeated to 200 kB', (fragment) =>
    expectOrderlyReports(`Sing\n${fragment.repeat(200_000 / fragment.length)}!`),
  );
});
