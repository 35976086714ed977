import { foldDigits } from '../search/fold-text';

const TIME_SIGNATURE_PATTERN = /^[1-9]\d?\/(1|2|4|8|16|32)$/;
const SYMBOL_SIGNATURES = new Map([
  ['C', '4/4'],
  ['C|', '2/2'],
]);

/** "३ / ४" gives "3/4", "C" gives "4/4", and text that is not a time signature gives null. */
export function normalizeTimeSignature(text: string): string | null {
  const signature = foldDigits(text).replace(/\s/g, '');
  if (TIME_SIGNATURE_PATTERN.test(signature)) return signature;
  return SYMBOL_SIGNATURES.get(signature) ?? null;
}
