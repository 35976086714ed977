import type { Token } from './tokenize';

/**
 * Guitar transcriptions mix prose into the song, which must not be projected as a verse.
 * In a file with tablature, that is the text above the music and each line that stands alone.
 * In any other chord sheet, it is a line that stands alone above the music.
 */
export function markTranscriberNotes(tokens: Token[]): Token[] {
  const hasTablature = tokens.some(({ type }) => type === 'tablature');
  if (!hasTablature && !tokens.some(({ type }) => type === 'chords')) return tokens;
  const musicIndex = tokens.findIndex(isMusic);
  let typeAbove: Token['type'] = 'blank';

  return tokens.map((token, index) => {
    const previousType = typeAbove;
    if (token.type !== 'tablature') typeAbove = token.type;
    if (token.type !== 'lyrics' || isMusic(token)) return token;
    const isSung =
      previousType === 'chords' || (previousType === 'label' && !/^ *\(/.test(token.text));
    const standsAlone =
      !isSung && previousType !== 'lyrics' && tokens[index + 1]?.type !== 'lyrics';
    const isAboveMusic = index < musicIndex;
    const isNote = hasTablature ? isAboveMusic || standsAlone : isAboveMusic && standsAlone;
    return isNote ? { type: 'remark', text: token.text } : token;
  });
}

function isMusic(token: Token): boolean {
  if (token.type === 'lyrics') return token.text.includes('[');
  if (token.type === 'directive') return /^(?:start_of_|so[vcbt]$)/.test(token.name);
  return token.type === 'label' || token.type === 'chords' || token.type === 'tablature';
}
