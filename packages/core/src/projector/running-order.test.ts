import { describe, expect, it } from 'vitest';
import { createSlideSong } from '../../../../test/support/slide-songs';
import { addUnplannedSong, applyPlan, createSetlistPlan, startPresentation } from './presentation';
import { createSlideState } from './projector-state';
import {
  getNextPosition,
  getPreviousPosition,
  getSectionPosition,
  resolveCue,
} from './running-order';

const LONG_VERSE = Array.from(
  { length: 8 },
  (_, index) => `Line ${index} of a verse about the hills`,
);
const SONGS = new Map([
  ['hymn', createSlideSong('{intro}\n[G]\n{verse 1}\nOne\n{chorus}\nRefrain\n{verse 2}\nTwo')],
  ['kriti', createSlideSong('{chorus}\nPallavi\n{verse 1}\nCharanam')],
  ['amen', createSlideSong('Amen')],
  ['long', createSlideSong(LONG_VERSE.join('\n'))],
  ['hidden', null],
]);

function createPlan(...items) {
  const defaults = { keyOverride: null, order: [], note: '' };
  return createSetlistPlan(
    {
      id: 'setlist',
      items: items.map((item) => ({
        ...defaults,
        ...(typeof item === 'string' ? { id: item, songId: item } : item),
      })),
    },
    { setlist: 'setlist' },
  );
}

const startSetlist = (...items) =>
  startPresentation(createPlan(...items), { fontScale: 1, script: 'native' });
const getCue = (presentation) => resolveCue(presentation, SONGS, presentation.position);
const moveNext = (presentation) => ({
  ...presentation,
  position: getNextPosition(presentation, SONGS),
});
const selectSection = (presentation, index) => ({
  ...presentation,
  position: getSectionPosition(getCue(presentation), index),
});

/** The first line of the current slide and of each one that `getPosition` leads to. */
function listFirstLines(presentation, getPosition = getNextPosition) {
  const position = getPosition(presentation, SONGS);
  const laterLines = position ? listFirstLines({ ...presentation, position }, getPosition) : [];
  return [getCue(presentation)?.slide.lines[0], ...laterLines];
}

describe('Next and Previous', () => {
  it('walk the whole setlist, with the chorus between verses and no intro', () => {
    expect(listFirstLines(startSetlist('hymn', 'kriti')).join(' ')).toBe(
      'One Refrain Two Refrain Pallavi Charanam Pallavi',
    );
  });

  it("follow a setlist item's own order", () => {
    const item = { id: 'item', songId: 'hymn', order: ['chorus', 'verse 2'] };
    expect(listFirstLines(startSetlist(item))).toEqual(['Refrain', 'Two']);
  });

  it('show a song twice when the setlist holds it twice', () => {
    expect(listFirstLines(startSetlist('amen', { id: 'again', songId: 'amen' }))).toEqual([
      'Amen',
      'Amen',
    ]);
  });

  it('skip a hidden song', () => {
    expect(listFirstLines(startSetlist('amen', 'hidden', 'kriti'))[1]).toBe('Pallavi');
  });

  it('retrace the same slides backwards', () => {
    const first = startSetlist('long', 'hymn', 'amen');
    let last = first;
    while (getNextPosition(last, SONGS)) last = moveNext(last);
    expect(listFirstLines(last, getPreviousPosition)).toEqual(listFirstLines(first).reverse());
  });
});

describe('section buttons', () => {
  it('continue from the upcoming occurrence of the chorus', () => {
    expect(listFirstLines(selectSection(startSetlist('hymn'), 2))).toEqual([
      'Refrain',
      'Two',
      'Refrain',
    ]);
  });

  it('resume the order after a verse that it leaves out', () => {
    const presentation = startSetlist({ id: 'item', songId: 'hymn', order: ['verse 1', 'chorus'] });
    expect(listFirstLines(selectSection(presentation, 3))).toEqual(['Two', 'Refrain']);
  });
});

describe('changes during a presentation', () => {
  it('keep the current line projected when the text size changes', () => {
    const enlarged = { ...moveNext(startSetlist('long')), fontScale: 1.6 };
    expect(getCue(enlarged).slide.lines).toContain(LONG_VERSE[4]);
  });

  it('"show now" shows a song at once, and the plan continues after it', () => {
    const presentation = addUnplannedSong(startSetlist('hymn', 'kriti'), 'amen', 'now');
    expect(listFirstLines(presentation).slice(0, 2)).toEqual(['Amen', 'Pallavi']);
  });

  it('"play next" lets the current song finish first', () => {
    const presentation = addUnplannedSong(startSetlist('kriti', 'hymn'), 'amen', 'next');
    expect(listFirstLines(presentation).slice(0, 5).join(' ')).toBe(
      'Pallavi Charanam Pallavi Amen One',
    );
  });

  it('a setlist edit removes neither the current song nor an unplanned one', () => {
    const presentation = addUnplannedSong(startSetlist('hymn', 'long'), 'amen', 'next');
    const { entries } = applyPlan(presentation, createPlan('kriti'));
    expect(entries.map(({ songId }) => songId)).toEqual(['hymn', 'amen', 'kriti']);
  });
});

describe('createSlideState', () => {
  it("tells the band the set's keys and what comes next", () => {
    const presentation = startSetlist(
      { id: 'first', songId: 'hymn', keyOverride: 'Bb' },
      { id: 'second', songId: 'kriti', keyOverride: 'D', order: ['verse 1'] },
    );
    expect(createSlideState(presentation, SONGS)).toMatchObject({
      itemId: 'first',
      key: 'Bb',
      sectionIndex: 1,
      nextSectionIndex: 2,
      nextSongId: 'kriti',
      nextSongKey: 'D',
      nextSongSectionIndex: 1,
    });
  });

  it("leaves out an item's note", () => {
    const presentation = startSetlist({ id: 'item', songId: 'hymn', note: 'Private' });
    expect(JSON.stringify(createSlideState(presentation, SONGS))).not.toContain('Private');
  });

  it('publishes nothing for a song that has not loaded', () => {
    expect(createSlideState(startSetlist('unloaded'), SONGS)).toBeNull();
  });
});
