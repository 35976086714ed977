import { getFieldKind } from '../draft/draft-fields';
import type { Token } from './tokenize';

const MAX_TITLE_LENGTH = 100;
const BYLINE_PATTERN = /^by [^,]{2,40}$/i;
const NAMES_PATTERN = /^(?:(?:[A-ZÀ-Ý][^\s,]*,?|&|and) ){0,7}[A-ZÀ-Ý][^\s,!?;]*$/;
const MAIL_HEADER_PATTERN = /^(?:from|subject):/i;

/** Turns the title and byline at the top of a file into fields, unless a field names the title. */
export function readHeader(allTokens: Token[], isOnSong: boolean): Token[] {
  if (allTokens.some(isTitleField)) return allTokens;
  const titleIndex = allTokens.findIndex(isContent);
  const title = getPlainText(allTokens[titleIndex]);
  if (!title || title.length > MAX_TITLE_LENGTH) return allTokens;

  const fieldsAbove = allTokens.slice(0, titleIndex).filter(({ type }) => type !== 'lyrics');
  const header = [...fieldsAbove, createField('title', title)];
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

/** Tablature files open with the transcriber's prose, which must not be projected as a verse. */
export function markPreamble(tokens: Token[]): Token[] {
  if (!tokens.some(({ type }) => type === 'tablature')) return tokens;
  const musicIndex = tokens.findIndex(
    (token) =>
      ['label', 'chords', 'tablature'].includes(token.type) ||
      (token.type === 'lyrics' && !getPlainText(token)),
  );
  return tokens.map((token, index) =>
    token.type === 'lyrics' && index < musicIndex ? { type: 'remark', text: token.text } : token,
  );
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
