import { createSong } from '@stuti/core/catalog/create-song';

const TAMIL_PHRASE = 'காலையில் உம் கிருபையைப் பாடுவேன் கர்த்தாவே';
const TELUGU_LINE = 'క్రీస్తు స్తోత్రం శ్రేష్ఠమైన స్త్రీల స్తుతి';

export const LONG_TAMIL_LINE = Array(3).fill(TAMIL_PHRASE).join(' ');
export const TWELVE_TELUGU_LINES = Array.from(
  { length: 12 },
  (_, index) => `${index + 1} ${TELUGU_LINE}`,
);

export function createSlideSong(body: string, fields: object = {}) {
  return createSong({ title: 'Morning Light', language: 'en', body, ...fields });
}
