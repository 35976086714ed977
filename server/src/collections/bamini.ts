/** Pairs each key with the Tamil text at the same index. */
function createKeyMap(keys: string, letters: string): Record<string, string> {
  return Object.fromEntries(letters.split(' ').map((letter, index) => [keys[index], letter]));
}

const LETTERS_BY_KEY = {
  ...createKeyMap('mM,<cCvVIxX/', 'அ ஆ இ ஈ உ ஊ எ ஏ ஐ ஒ ஓ ஃ'),
  ...createKeyMap('fqrQlzjegkauytoswd', 'க ங ச ஞ ட ண த ந ப ம ய ர ல வ ழ ள ற ன'),
  ...createKeyMap('[]\\`~=', 'ஜ ஸ ஷ ஹ க்ஷ ஸ்ரீ'),
  ...createKeyMap('FRLZJEGKAUYTOSWD', 'கு சு டு ணு து நு பு மு யு ரு லு வு ழு ளு று னு'),
  ...createKeyMap('$#^%&bBH', 'கூ சூ டூ மூ ரூ டி டீ ர்'),
  ...createKeyMap(';hpP{_+}nNi', '் ா ி ீ ு ூ ூ ூ ெ ே ை'),
  ...createKeyMap('>@', ', ;'),
};

/**
 * Converts text typed for the Bamini font, which draws Tamil glyphs for ASCII keys in the order
 * in which they are seen, to Unicode, which stores them in the order in which they are spoken.
 */
export function convertBamini(text: string): string {
  // Some typists use the "aa" sign for "ra", which looks the same under a dot or an "i" sign.
  // In the text of any other, those keys end a word in "aa" with a semicolon.
  const keys = /[hpP]h;|h[pP]|h;[a-z]/.test(text) ? text.replace(/h(?=[;pP])/g, 'u') : text;
  return (
    keys
      .replace(/[!-~]/g, (key) => LETTERS_BY_KEY[key] ?? key)
      .replace(/([ெேை])(க்ஷ|[க-ஹ])/g, '$2$1')
      // The second half of the "au" sign is typed as "La", but never carries a sign itself.
      .replace(/ெள(?![ா-்])/g, 'ௌ')
      .replace(/ுூ/g, 'ூ')
      // The key for the dot is a real semicolon wherever it does not follow a consonant.
      .replace(/(?<![க-ஹ])்/g, ';')
      // Inside a word it is a typo.
      .replace(/(?<=[ா-்]);(?=[க-ஹ])/g, '')
      // A sign typed twice is drawn over itself.
      .replace(/([ா-்])\1+/g, '$1')
      .normalize('NFC')
  );
}
