import { parseSectionName } from '@stuti/core/chart/section-name';
import { MAX_TITLE_LENGTH, NUMBERED_TITLE_PATTERN } from './header';
import { splitLines } from './split-lines';
import { readToken, type Token } from './tokenize';

interface Paragraph {
  lineIndex: number;
  lines: string[];
  /** A page break or a horizontal rule is above it. */
  followsSeparator: boolean;
}

interface ClassifiedParagraph extends Paragraph {
  text: string;
  isHeading: boolean;
  verseNumber: number | null;
}

/** More lines than a hymn book of the largest allowed size has. */
const MAX_LINE_COUNT = 100_000;
/** The start of a line is enough to tell a title or a label. */
const CLASSIFIED_LINE_LENGTH = 200;
const RULE_PATTERN = /^(?:[-=_*~] ?){3,}$/;
const TABLATURE_PATTERN = /\|-.{0,20}--/;

/**
 * Finds the titles of the second and later songs in plain text. A line that stands alone is one
 * when the verses start again from 1 below it, or when a separator parts it from the song above.
 */
export function findHeadingIndexes(lines: string[]): number[] {
  if (lines.length > MAX_LINE_COUNT) return [];
  // Transcribers put rules and headings between the parts of one song.
  if (lines.some((line) => TABLATURE_PATTERN.test(line))) return [];
  const paragraphs = splitParagraphs(lines).map(classifyParagraph);
  const nextVerses = listNextVerses(paragraphs);
  const indexes: number[] = [];
  let song = { texts: new Set<string>(), hasStanza: false, hasVerse: false };

  paragraphs.forEach((paragraph, index) => {
    const { text, isHeading, followsSeparator } = paragraph;
    const nextVerse = nextVerses[index];
    const restartsVerses = nextVerse?.verseNumber === 1 && !song.texts.has(nextVerse.text);
    const precedesStanza = paragraphs[index + 1]?.isHeading === false;
    const startsSong = song.hasVerse
      ? (restartsVerses && (precedesStanza || followsSeparator)) ||
        (!nextVerse && precedesStanza && followsSeparator)
      : paragraphs[0].isHeading && song.hasStanza && precedesStanza && followsSeparator;
    if (isHeading && startsSong && !song.texts.has(text)) {
      indexes.push(paragraph.lineIndex);
      song = { texts: new Set(), hasStanza: false, hasVerse: false };
    }
    song.texts.add(text);
    song.hasStanza ||= !isHeading;
    song.hasVerse ||= paragraph.verseNumber !== null;
  });
  return indexes;
}

function splitParagraphs(lines: string[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let isInParagraph = false;
  let followsSeparator = false;
  lines.forEach((line, lineIndex) => {
    const text = line.trim().slice(0, CLASSIFIED_LINE_LENGTH);
    const isRule = RULE_PATTERN.test(text);
    if (isRule || line.startsWith('\f')) followsSeparator = true;
    if (isRule || text === '') {
      isInParagraph = false;
      return;
    }
    if (!isInParagraph || followsSeparator)
      paragraphs.push({ lineIndex, lines: [], followsSeparator });
    paragraphs[paragraphs.length - 1].lines.push(text);
    isInParagraph = true;
    followsSeparator = false;
  });
  return paragraphs;
}

function classifyParagraph(paragraph: Paragraph): ClassifiedParagraph {
  const text = paragraph.lines.join('\n');
  const lines = splitLines(text);
  const tokens = lines.map(readToken);
  const titleIndex = tokens.findIndex(isContent);
  const isHeading =
    tokens.filter(isContent).length === 1 && isTitleLine(lines[titleIndex], tokens[titleIndex]);
  const verseNumbers = isHeading || lines.length === 1 ? [] : tokens.map(getVerseNumber);
  return { ...paragraph, text, isHeading, verseNumber: verseNumbers.find(Boolean) ?? null };
}

function isContent(token: Token | null): boolean {
  return token?.type !== 'field' && token?.type !== 'remark';
}

function isTitleLine(line: string, token: Token | null): boolean {
  if (line.length > MAX_TITLE_LENGTH || /^\(|\[/.test(line)) return false;
  return token?.type === 'lyrics' || NUMBERED_TITLE_PATTERN.test(line);
}

function getVerseNumber(token: Token | null): number | null {
  if (token?.type !== 'label' || token.isRepeat) return null;
  const { kind, number } = parseSectionName(token.name);
  return kind === 'verse' ? number : null;
}

/** For each paragraph, the nearest numbered verse below it. */
function listNextVerses(paragraphs: ClassifiedParagraph[]): (ClassifiedParagraph | undefined)[] {
  const nextVerses = new Array<ClassifiedParagraph | undefined>(paragraphs.length);
  for (let index = paragraphs.length - 2; index >= 0; index -= 1) {
    const paragraphBelow = paragraphs[index + 1];
    nextVerses[index] = paragraphBelow.verseNumber ? paragraphBelow : nextVerses[index + 1];
  }
  return nextVerses;
}
