import { foldDigits } from '@stuti/core/search/fold-text';
import { getFieldKind } from '../draft/draft-fields';
import type { Token } from './tokenize';

export const MAX_TITLE_LENGTH = 100;
const BYLINE_PATTERN = /^by [^,]{2,40}$/i;
const NAMES_PATTERN = /^(?:(?:[A-ZÀ-Ý][^\s,]*,?|&|and) ){0,7}[A-ZÀ-Ý][^\s,!?;]*$/;
export const NUMBERED_TITLE_PATTERN = /^([\d०-९௦-௯౦-౯೦-೯]{1,4}) ?[.)–-] +(.+)$/;
const EMPHASIS_PATTERN = /^\*+([^*]+)\*+/;
const MAIL_HEADER_PATTERN = /^(?:from|subject):/i;

/** Turns the title and byline at the top of a file into fields, unless a field names the title. */
export function readHeader(allTokens: Token[], isOnSong: boolean): Token[] {
  if (allTokens.some(isTitleField)) return allTokens;
  const titleIndex = allTokens.findIndex(isContent);
  const title = getPlainText(allTokens[titleIndex]);
  if (!title) return readNumberedTitle(allTokens, titleIndex) ?? allTokens;
  if (title.length > MAX_TITLE_LENGTH) return allTokens;

  const fieldsAbove = allTokens.slice(0, titleIndex).filter(({ type }) => type !== 'lyrics');
  const header = [...fieldsAbove, ...readTitle(title)];
  const rest = allTokens.slice(titleIndex + 1);
  if (endsTitle(rest)) return [...header, ...rest];

  const byline = getPlainText(rest[0]);
  const body = rest.slice(1);
  if (!byline || !isByline(byline, body, isOnSong)) return allTokens;
  return [
    ...header,
    createField(BYLINE_PATTERN.test(byline) ? 'author' : 'artist', byline),
    ...body,
  ];
}

/** Reads "12. Title" at the top of a hymn, which otherwise looks like the start of a verse. */
function readNumberedTitle(tokens: Token[], titleIndex: number): Token[] | null {
  const token = tokens[titleIndex];
  if (token?.type !== 'label' || tokens[titleIndex + 1]?.type !== 'blank') return null;
  const rest = tokens.slice(titleIndex + 1);
  const number = /^verse (\d+)$/.exec(token.name)?.[1];
  const hasFirstVerse = rest.some((other) => other.type === 'label' && other.name === 'verse 1');
  if (!number || !token.remainder.trim() || (number === '1' && !hasFirstVerse)) return null;
  const fields = [createField('title', token.remainder), createField('number', number)];
  return [...tokens.slice(0, titleIndex), ...fields, ...rest];
}

function readTitle(text: string): Token[] {
  const [, number, title] = NUMBERED_TITLE_PATTERN.exec(text) ?? [];
  return title
    ? [createField('title', title), createField('number', foldDigits(number))]
    : [createField('title', text.replace(EMPHASIS_PATTERN, '$1'))];
}

function isTitleField(token: Token): boolean {
  const isField = token.type === 'field' || token.type === 'directive';
  return isField && getFieldKind(token.name) === 'title';
}

function isContent(token: Token): boolean {
  if (token.type === 'lyrics') return !MAIL_HEADER_PATTERN.test(token.text);
  if (token.type === 'directive') return !getFieldKind(token.name);
  return token.type !== 'blank' && token.type !== 'field';
}

function getPlainText(token: Token | undefined): string | null {
  return token?.type === 'lyrics' && !token.text.includes('[') ? token.text.trim() : null;
}

function endsTitle(tokensBelow: Token[]): boolean {
  return tokensBelow[0]?.type !== 'lyrics' || tokensBelow.some(({ type }) => type === 'tablature');
}

/** Two lines at the top may also be a couplet, so a byline needs evidence. */
function isByline(text: string, tokensBelow: Token[], isOnSong: boolean): boolean {
  if (tokensBelow[0]?.type === 'field') return true;
  if (tokensBelow[0]?.type === 'lyrics') return false;
  const nextToken = tokensBelow.find(({ type }) => type !== 'blank');
  if (isOnSong || !nextToken) return isOnSong;
  if (BYLINE_PATTERN.test(text)) return text.startsWith('by') || NAMES_PATTERN.test(text.slice(3));
  return nextToken.type === 'label' && nextToken.remainder === '' && NAMES_PATTERN.test(text);
}

function createField(name: string, value: string): Token {
  return { type: 'field', name, value, text: value };
}
