const QUALITIES_BY_SHORTHAND: Record<string, string> = {
  power: '5',
  min: 'm',
  dom7: '7',
  min7: 'm7',
  halfdim7: 'm7b5',
  minmaj7: 'mmaj7',
  augmaj7: 'maj7#5',
  aug7: '7#5',
  maj6: '6',
  maj6b: '(b6)',
  min6: 'm6',
  min6b: 'm(b6)',
  dom9: '9',
  dom9b: '7b9',
  min9: 'm9',
  minmaj9: 'mmaj9',
  aug9: '9#5',
  halfdim9: 'm9b5',
};

const ALTERATIONS_BY_INTERVAL: Record<string, string> = {
  d5: 'b5',
  a5: '#5',
  m6: 'b6',
  m9: 'b9',
  m10: '#9',
  d11: 'b11',
  a11: '#11',
};

const INTERVAL_LIST_PATTERN = /^[mda]?\d+(?:-[mda]?\d+)+$/;

/** The symbol of a `<chord>`: version 0.8 has a name; 0.9 has a root, a structure and a bass. */
export function getChordSymbol(attributes: Record<string, string>): string {
  const { name, root = '', structure = '', bass } = attributes;
  if (name) return name;
  const quality = INTERVAL_LIST_PATTERN.test(structure)
    ? getQuality(structure.split('-'))
    : (QUALITIES_BY_SHORTHAND[structure] ?? structure);
  return `${root}${quality}${bass ? `/${bass}` : ''}`;
}

/** @example getQuality(['m3', 'd5', 'm7']) // 'm7b5' */
function getQuality(intervals: string[]): string {
  const has = (interval: string): boolean => intervals.includes(interval);
  const hasSeventh = has('7') || has('m7') || has('d7');
  const isDiminished = has('d7') || (has('m3') && has('d5') && !hasSeventh);
  const triad = isDiminished ? 'dim' : has('m3') ? 'm' : '';
  const extension = hasSeventh ? getSeventhExtension(has) : getAddedTones(has);
  const suspension = ['2', '4']
    .filter(has)
    .map((interval) => `sus${interval}`)
    .join('');
  const alterations = intervals
    .filter((interval) => !(isDiminished && interval === 'd5'))
    .map((interval) => ALTERATIONS_BY_INTERVAL[interval] ?? '')
    .join('');
  if (!hasSeventh && alterations === '#5') return `aug${extension}`;
  // Without parentheses, "Cb6" would be a chord on C flat.
  const suffix = alterations && !hasSeventh ? `(${alterations})` : alterations;
  return `${triad}${extension}${suspension}${suffix}`;
}

function getSeventhExtension(has: (interval: string) => boolean): string {
  const prefix = has('7') ? 'maj' : '';
  if (has('13') && !has('9') && !has('m9')) return `${prefix}7add13`;
  return prefix + (['13', '11', '9'].find(has) ?? '7');
}

function getAddedTones(has: (interval: string) => boolean): string {
  if (has('6')) return has('9') ? '6/9' : '6';
  return has('9') ? 'add9' : '';
}
