import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeSongDrafts } from './merge-drafts';
import { createSongDraft } from './song-draft';

const BASE = createSongDraft({ title: 'Morning', body: 'one\ntwo\nthree' });

function mergeChanges(edited, current) {
  return mergeSongDrafts({
    base: BASE,
    edited: { ...BASE, ...edited },
    current: { ...BASE, ...current },
  });
}

test('changes to different fields both survive', () => {
  expect(mergeChanges({ year: 1900 }, { title: 'Dawn' })).toEqual({
    draft: { ...BASE, year: 1900, title: 'Dawn' },
    conflictingFields: [],
  });
});

test('the current value wins a conflict in a field', () => {
  expect(mergeChanges({ title: 'Sunrise' }, { title: 'Dawn' })).toMatchObject({
    draft: { title: 'Dawn' },
    conflictingFields: ['title'],
  });
});

test('a conflict in one line keeps the changes to other lines', () => {
  expect(mergeChanges({ body: 'ONE\ntwo\nTHREE' }, { body: '1\ntwo\nthree' })).toMatchObject({
    draft: { body: '1\ntwo\nTHREE' },
    conflictingFields: ['body'],
  });
});

test('a change that both sides made is applied once', () => {
  const changes = { title: 'Dawn', body: `${BASE.body}\nfour` };
  expect(mergeChanges(changes, changes)).toMatchObject({ draft: changes, conflictingFields: [] });
});

test('any changes on either side of an unchanged line both survive', () => {
  const createLines = (...words) => fc.array(fc.constantFrom(...words), { maxLength: 8 });
  const createDraft = (verse, chorus) =>
    createSongDraft({ body: [...verse, '{chorus}', ...chorus].join('\n') });
  const [verses, choruses] = [createLines('a', 'b', 'c'), createLines('x', 'y', 'z')];
  fc.assert(
    fc.property(verses, choruses, verses, choruses, (verse, chorus, newVerse, newChorus) => {
      const merge = mergeSongDrafts({
        base: createDraft(verse, chorus),
        edited: createDraft(newVerse, chorus),
        current: createDraft(verse, newChorus),
      });
      expect(merge).toEqual({ draft: createDraft(newVerse, newChorus), conflictingFields: [] });
    }),
  );
});
