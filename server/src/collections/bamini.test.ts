import { describe, expect, it } from 'vitest';
import { convertBamini } from './bamini';

describe('Bamini', () => {
  it.each([
    ['moves a leading vowel sign after its consonant', ',NaRit', 'இயேசுவை'],
    ['joins the two halves of a vowel sign', 'Nghw;Wk; nfhb', 'போற்றும் கொடி'],
    ['tells the "au" sign from the letter La', 'ngsj;j nts;sk;', 'பௌத்த வெள்ளம்'],
    ['lengthens a "u"', 'J}a G+kp', 'தூய பூமி'],
    ['reads the "aa" sign under a dot as "ra"', 'mth; ghh;', 'அவர் பார்'],
    ['keeps a semicolon after a vowel', 'tpz;Nz; th;', 'விண்ணே; வா;'],
  ])('%s', (_, bamini, tamil) => {
    expect(convertBamini(bamini)).toBe(tamil);
  });
});
