import { describe, expect, it } from 'vitest';
import { createSong, getSongId } from './create-song';
import { FACETS, mapTopicsToFacets } from './facets';
import { songRecordSchema } from './song-record-schema';

const RECORD = { title: 'Morning Light', language: 'en', body: '{verse 1}\nMorning light is here' };

function readSong(fields) {
  return createSong(
    songRecordSchema.validateSync({ ...RECORD, ...fields }, { stripUnknown: true }),
  );
}

describe('a song record', () => {
  it.each([
    [{}, { year: null, originalKey: null, timeSignature: null, hasChords: false }],
    [{ timeSignature: '३/४' }, { timeSignature: '3/4' }],
    [
      { timeSignature: 'irregular', originalKey: 'unknown' },
      { timeSignature: null, originalKey: null },
    ],
    [{ books: [{ name: 'Dawn', number: 12 }] }, { books: [{ name: 'Dawn', number: '12' }] }],
    [{ books: [{ name: 'Dawn' }] }, { books: [{ name: 'Dawn', number: '' }] }],
    [
      { year: '१९०८', tempoBpm: 72.4 },
      { year: 1908, tempoBpm: 72 },
    ],
    [
      { year: '', tempoBpm: 0, id: null, books: null, topics: null },
      { year: null, tempoBpm: null, books: [], topics: [] },
    ],
    [{ songwriters: 'Asha Thomas' }, { songwriters: ['Asha Thomas'] }],
    [{ language: 'HI-in' }, { language: 'hi' }],
    [{ rights: 'All rights reserved' }, { rights: 'unknown', status: 'hidden' }],
    [{ body: '[D]Morning [G]light [A]is [D]here' }, { originalKey: 'D', hasChords: true }],
    [{ body: '[Chorus] Morning light' }, { hasChords: false }],
  ])('reads %j as %j', (fields, expected) => {
    expect(readSong(fields)).toMatchObject(expected);
  });

  it.each([
    ['title', ' '],
    ['language', 'English'],
    ['body', '{verse 1}\n[G] [C]'],
    ['body', 'la\u0000'],
    ['body', 'a'.repeat(20_001)],
    ['year', 99],
    ['id', '12'],
  ])('names an invalid %s in its error', (field, value) => {
    expect(() => readSong({ [field]: value })).toThrow(field);
  });
});

describe('a derived id', () => {
  it('differs between songs that share only a title', () => {
    expect(getSongId({ ...RECORD, body: 'Other words' })).not.toBe(getSongId(RECORD));
  });

  it('survives a correction to a numbered hymn', () => {
    const hymn = { ...RECORD, books: [{ name: 'Dawn', number: '12' }] };
    expect(getSongId({ ...hymn, body: 'Corrected words' })).toBe(getSongId(hymn));
  });
});

describe('topics', () => {
  it.each([
    ['Christmas/Advent', ['advent', 'christmas']],
    ["Special Occasions: Lord's Supper", ['communion']],
    ['Good Friday', ['good-friday']],
    ['Compassion', ['love']],
    ['Submission', ['discipleship']],
    ['Cloud', []],
  ])('"%s" maps to %j', (topic, slugs) => {
    expect(mapTopicsToFacets([topic]).map((facet) => facet.slug)).toEqual(slugs);
  });

  it('gives exactly one facet for the slug or the name of a facet', () => {
    for (const facet of FACETS)
      expect(mapTopicsToFacets([facet.slug, facet.name])).toEqual([facet]);
  });
});
