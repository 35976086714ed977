import { formatChordRow, mergeChordRow } from './chord-row';
import { readLyrics, type Token } from './tokenize';

/** Replaces each row of chords, and the lyrics under it, with one line in the bracket format. */
export function mergeChordRows(allTokens: Token[]): Token[] {
  const tokens = splitLabels(
    allTokens.filter(({ type }, index) => type !== 'tablature' && !isSpacer(allTokens, index)),
  );
  return tokens.flatMap((token, index): Token | Token[] => {
    const tokenAbove = tokens[index - 1];
    if (token.type === 'lyrics' && tokenAbove?.type === 'chords' && canCarryChords(token)) {
      return { type: 'lyrics', text: mergeChordRow(tokenAbove.chords, token.text) };
    }
    if (token.type !== 'chords') return token;
    if (canCarryChords(tokens[index + 1])) return [];
    return { type: 'lyrics', text: formatChordRow(token.chords) };
  });
}

/** A blank line between a row of chords and its words. The chords of an intro have no words. */
function isSpacer(tokens: Token[], index: number): boolean {
  if (tokens[index].type !== 'blank' || tokens[index - 1]?.type !== 'chords') return false;
  return canCarryChords(tokens[index + 1]) && !isInstrumentalLabel(tokens[index - 2]);
}

function isInstrumentalLabel(token: Token | undefined): boolean {
  return token?.type === 'label' && /^(?:intro|interlude|solo|turnaround)/.test(token.name);
}

function canCarryChords(token: Token | undefined): boolean {
  return token?.type === 'lyrics' && !token.text.includes('[');
}

/** Gives the text after a label, as in "1. First line", a token of its own. */
function splitLabels(tokens: Token[]): Token[] {
  const splitTokens: Token[] = [];
  for (const token of tokens) {
    if (token.type !== 'label' || token.remainder.trim() === '') {
      splitTokens.push(token);
      continue;
    }
    const content = readLyrics(token.remainder);
    const hasChordsAbove =
      canCarryChords(content) && splitTokens[splitTokens.length - 1]?.type === 'chords';
    const chordsAbove = hasChordsAbove ? splitTokens.splice(-1) : [];
    splitTokens.push({ ...token, remainder: '' }, ...chordsAbove, content);
    // "Intro: G C D" is a whole section.
    if (content.type === 'chords' && isInstrumentalLabel(token)) {
      splitTokens.push({ type: 'blank' });
    }
  }
  return splitTokens;
}
