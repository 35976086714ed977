import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { canRomanize, romanizeFragments, romanizeText } from './romanize';

// prettier-ignore
const SPELLING_RULES = [
  ['hi', 'drops final and medial schwas', 'यीशु नाम सबसे', 'yeeshu naam sabse'],
  ['hi', 'keeps a schwa after a cluster', 'पवित्र सत्य ज़िंदगी', 'pavitra satya zindagi'],
  ['hi', 'keeps the only vowel of a word', 'न', 'na'],
  ['hi', 'spells nasal vowels', 'मैं हूँ में नहीं', 'main hoon mein nahin'],
  ['hi', 'matches a nasal to the next stop', 'संभव संग', 'sambhav sang'],
  ['hi', 'separates vowels with a glide', 'लिए गई', 'liye gayi'],
  ['hi', 'reads both encodings of a nukta', '\u095bरा ज\u093cरा', 'zara zara'],
  ['hi', 'reads a vowel sign typed in two parts', 'क\u093e\u0947', 'ko'],
  ['mr', 'shortens a first आ', 'आनंद आमच्या', 'anand amchya'],
  ['mr', 'has its own ऋ and ज्ञ', 'कृपा ज्ञान', 'krupa dnyaan'],
  ['mr', 'leaves a final anusvara silent', 'माझं', 'maajha'],
  ['ne', 'keeps the final schwa of verbs', 'गर्छ गरेर छैन', 'garchha garera chhaina'],
  ['ne', 'keeps a schwa inside a stem', 'प्रशंसा कसरी', 'prashansa kasari'],
  ['ne', 'drops a schwa before a suffix', 'जीवनमा ख्रीष्टको', 'jeevanma khreeshtko'],
  ['ta', 'writes a doubled த once', 'கர்த்தர்', 'karthar'],
  ['ta', 'voices a stop after a nasal', 'அன்பு எங்கள் நெஞ்சம்', 'anbu engal nenjam'],
  ['ta', 'voices a stop between vowels', 'கிருபை பாடல்', 'kirubai paadal'],
  ['ta', 'spells clusters of ற', 'நன்றி வெற்றி', 'nandri vetri'],
  ['ta', 'voices the first stop of a loan', 'தேவன் பூமி', 'devan boomi'],
  ['ta', 'drops letters that are not sung', 'இயேசுவைப் பாடி', 'yesuvai paadi'],
  ['te', 'spells an anusvara by what follows', 'వందనం సింహం', 'vandanam simham'],
  ['te', 'writes th for త', 'స్తుతి', 'sthuthi'],
  ['kn', 'keeps every vowel', 'ಸ್ವರ್ಗಲೋಕ ಸೇರುವ', 'swargaloka seruva'],
  ['ml', 'spells its clusters', 'എന്റെ ഞങ്ങൾ', 'ente njangal'],
  ['ml', 'sounds a final virama', 'കർത്താവ്', 'karthaavu'],
  ['ml', 'reads both encodings of a chillu', 'അവൻ അവന്\u200d', 'avan avan'],
  ['hi', 'converts digits and dandas', '१२ ౩ ।', '12 3 .'],
  ['hi', 'spells a word of another script by that script', 'नाम அன்பு Amen', 'naam anbu Amen'],
];

const BLOCK_STARTS = [0x900, 0xb80, 0xc00, 0xc80, 0xd00];
const languages = fc.constantFrom('hi', 'mr', 'ne', 'ta', 'te', 'kn', 'ml');
const indicTexts = fc.constantFrom(...BLOCK_STARTS).chain((start) =>
  fc.string({
    unit: fc.oneof(
      { weight: 9, arbitrary: fc.nat(0x7f).map((offset) => String.fromCharCode(start + offset)) },
      { weight: 1, arbitrary: fc.constant(' ') },
    ),
  }),
);

describe('romanizeText', () => {
  test.each(SPELLING_RULES)('%s %s', (language, _rule, text, expected) => {
    expect(romanizeText(text, language)).toBe(expected);
  });

  test('any sequence of Indic characters becomes plain ASCII', () => {
    fc.assert(
      fc.property(indicTexts, languages, (text, language) => {
        expect(romanizeText(text, language)).toMatch(/^(?!.*undefined)[a-z0-9. ]*$/);
      }),
      { numRuns: 3000 },
    );
  });

  test('text in other scripts is unchanged', () => {
    const text = 'Señor, O’er 👨\u200d👩\u200d👧 Бог';
    expect(romanizeText(text, 'hi')).toBe(text);
  });
});

describe('romanizeFragments', () => {
  test('a split at any offset leaves the spelling unchanged', () => {
    fc.assert(
      fc.property(indicTexts, languages, fc.nat(10), (text, language, offset) => {
        const fragments = [text.slice(0, offset), text.slice(offset)];
        expect(romanizeFragments(fragments, language).join('')).toBe(romanizeText(text, language));
      }),
      { numRuns: 1000 },
    );
  });

  test('a split before a vowel sign moves to the start of its syllable', () => {
    expect(romanizeFragments(['मेर', 'ा'], 'hi')).toEqual(['me', 'ra']);
  });
});

test('only languages in a supported Indic script can be romanized', () => {
  expect(['ml', 'en', 'ru', 'ne'].filter(canRomanize)).toEqual(['ml', 'ne']);
});
