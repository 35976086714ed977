import { UI_LANGUAGES } from '@stuti/types';
import { describe, expect, test } from 'vitest';
import { UI_LANGUAGE_NAMES } from '@/i18n/languages';
import { strings as englishStrings } from '@/i18n/locales/en';
import { detectScript } from '@/theme/script';

const PLACEHOLDER = /\{\{.+?\}\}/g;
/** Names of file formats and units, which are the same in every language. */
const PROPER_NAMES =
  /ChordPro|OpenLyrics|OpenSong|OpenLP|OnSong|SongSelect|VideoPsalm|JSON Lines|bpm/g;
const ENGLISH_WORD = /[A-Za-z][a-z]{2}/;
const INDIC_LETTERS = /[\u0900-\u0963\u0966-\u0d7f]/g;

function flattenStrings(bundle, prefix = '') {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER))].sort().join();
}

test('every count is formatted with digit grouping', () => {
  const entries = flattenStrings(englishStrings).filter(([, text]) => text.includes('{{count}}'));
  expect(entries).toEqual([]);
});

describe.each(UI_LANGUAGES.filter((language) => language !== 'en'))('%s', async (language) => {
  const { strings } = await import(`../../src/i18n/locales/${language}/index.ts`);
  const script = detectScript(UI_LANGUAGE_NAMES[language]);

  describe.each(Object.keys(englishStrings))('%s', (namespace) => {
    const originals = new Map(flattenStrings(englishStrings[namespace]));
    const translations = new Map(flattenStrings(strings[namespace] ?? {}));

    function findKeys(isFaulty) {
      return [...translations.keys()].filter(
        (key) => originals.has(key) && isFaulty(translations.get(key), originals.get(key)),
      );
    }

    test('has exactly the English keys', () => {
      expect([...translations.keys()].sort()).toEqual([...originals.keys()].sort());
    });

    test('keeps every placeholder', () => {
      const keys = findKeys(
        (text, original) => listPlaceholders(text) !== listPlaceholders(original),
      );
      expect(keys).toEqual([]);
    });

    test('leaves no string untranslated', () => {
      const keys = findKeys((text, original) => {
        const hasWords = ENGLISH_WORD.test(
          original.replace(PLACEHOLDER, '').replace(PROPER_NAMES, ''),
        );
        return hasWords && detectScript(text) === 'latin';
      });
      expect(keys).toEqual([]);
    });

    test('has no stray letters of another script', () => {
      const keys = findKeys((text, original) =>
        text
          .match(INDIC_LETTERS)
          ?.some((letter) => detectScript(letter) !== script && !original.includes(letter)),
      );
      expect(keys).toEqual([]);
    });
  });
});
