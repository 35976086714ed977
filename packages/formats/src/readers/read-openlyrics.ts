import { XmlElement, XmlText, type XmlNode } from '@rgrove/parse-xml';
import { formatAnnotation } from '../draft/chord-text';
import { mergeVerseParts, type CodedVerse } from '../draft/merge-verse-parts';
import { readSectionCode } from '../draft/section-label';
import type { DraftField, DraftSection, SongDraft } from '../draft/song-draft';
import { SongFileError } from '../song-file-error';
import { getChordSymbol } from '../xml/openlyrics-chord';
import { findElements, getLocalName } from '../xml/xml-tree';

interface Verse extends CodedVerse {
  language?: string;
  isTransliteration: boolean;
}

const MAX_LANGUAGE_COUNT = 20;
const SIMPLE_PROPERTIES = ['copyright', 'released', 'key', 'tempo', 'timesignature', 'verseorder'];
/** An export keeps in comments the values that OpenLyrics has no element for. */
const EXPORT_COMMENT_PATTERN = /^(stuti_\w+): (.*)$/;

/** Returns one song, and another for each language into which its verses are translated. */
export function readOpenLyrics(song: XmlElement): SongDraft[] {
  const verses = readVerses(song);
  const books = findElements(song, 'properties', 'songbooks', 'songbook')
    .map(({ attributes }) => ({ name: attributes.name, number: attributes.entry ?? '' }))
    .filter(({ name }) => name);
  const exportedFields = readExportedFields(song);
  const sectionNames = new Map(exportedFields);

  const readSections = (language: string | undefined, isTranslation: boolean): DraftSection[] => {
    if (exportedFields.length === 0)
      return mergeVerseParts(selectVerses(verses, language, isTranslation));
    return verses.map(({ code, lines }) => ({
      name: sectionNames.get(`stuti_section_${code}`) ?? readSectionCode(code),
      lines,
    }));
  };

  return listLanguages(song, verses).map((language, index) => ({
    fields: [...readFields(song, language, index > 0), ...exportedFields],
    books,
    sections: readSections(language, index > 0),
  }));
}

function getLanguage({ attributes }: XmlElement): string | undefined {
  return (attributes.lang ?? attributes['xml:lang'])?.split('-')[0].toLowerCase();
}

function listLanguages(song: XmlElement, verses: Verse[]): (string | undefined)[] {
  const [titleLanguage] = findElements(song, 'properties', 'titles', 'title').map(getLanguage);
  const mainLanguage = verses[0]?.language ?? getLanguage(song) ?? titleLanguage;
  const isMain = ({ language = mainLanguage }: Verse): boolean => language === mainLanguage;
  const mainCodes = new Set(verses.filter(isMain).map(({ code }) => code));
  const translations = verses.filter((verse) => !isMain(verse) && mainCodes.has(verse.code));
  const languages = [mainLanguage, ...new Set(translations.map(({ language }) => language))];
  if (languages.length <= MAX_LANGUAGE_COUNT) return languages;
  throw new SongFileError('invalid_song', `A song has at most ${MAX_LANGUAGE_COUNT} languages.`);
}

/**
 * Of the verses that share a name, takes those in `language`. A verse without a language belongs
 * to every song, and the main song also takes the verses that exist only in another language.
 */
function selectVerses(
  verses: Verse[],
  language: string | undefined,
  isTranslation: boolean,
): Verse[] {
  const languagesByCode = new Map<string, string | undefined>();
  for (const verse of verses) {
    const isSubstitute = !languagesByCode.has(verse.code) && !(isTranslation && verse.language);
    if (isSubstitute || verse.language === language) {
      languagesByCode.set(verse.code, verse.language);
    }
  }
  return verses.filter((verse) => verse.language === languagesByCode.get(verse.code));
}

function readVerses(song: XmlElement): Verse[] {
  const verses = findElements(song, 'lyrics', '*').map((element) => ({
    code: element.attributes.name?.toLowerCase() ?? 'v',
    language: getLanguage(element),
    isTransliteration: 'translit' in element.attributes,
    lines: findElements(element, 'lines').flatMap(readLines),
  }));
  const originalCodes = new Set(
    verses.flatMap((verse) => (verse.isTransliteration ? [] : verse.code)),
  );
  return verses.filter(
    ({ code, isTransliteration }) => !isTransliteration || !originalCodes.has(code),
  );
}

function readLines(element: XmlElement): string[] {
  const { repeat } = element.attributes;
  const text = readInlineNode(element).trimEnd() + (repeat ? ` [x${repeat}]` : '');
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

function readInlineNode(node: XmlNode): string {
  if (node instanceof XmlText) return node.text.replace(/\n\s*/g, ' ');
  if (!(node instanceof XmlElement)) return '';
  const content = node.children.map(readInlineNode).join('');
  switch (getLocalName(node)) {
    case 'br':
    case 'line':
      return `${content}\n`;
    case 'chord':
      return formatAnnotation(getChordSymbol(node.attributes)) + content;
    case 'comment':
      return formatAnnotation(content);
    case 'tag':
      return node.attributes.name === 'br' ? '\n' : content;
    default:
      return content;
  }
}

function readFields(
  song: XmlElement,
  language: string | undefined,
  isTranslation: boolean,
): DraftField[] {
  const findProperties = (...path: string[]): XmlElement[] =>
    findElements(song, 'properties', ...path);
  const titles = findProperties('titles', 'title');
  const elements = [
    ...titles.filter((title) => isTranslation && getLanguage(title) === language),
    ...titles,
    ...findProperties('authors', 'author'),
    ...findProperties('themes', 'theme'),
    ...SIMPLE_PROPERTIES.flatMap((name) => findProperties(name)),
  ];
  return [
    ['language', language ?? ''],
    ...elements.map((element): DraftField => [getLocalName(element), element.text]),
  ];
}

function readExportedFields(song: XmlElement): DraftField[] {
  return findElements(song, 'properties', 'comments', 'comment').flatMap(
    ({ text }): DraftField[] => {
      const [, name, value] = EXPORT_COMMENT_PATTERN.exec(text.trim()) ?? [];
      return name ? [[name, value]] : [];
    },
  );
}
