import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SEGMENT_SIZE } from '../search/index-segment';
import { CatalogIndex } from './catalog-index';
import { createSong } from './create-song';
import { createResultPage } from './song-results';

/** A string stands for a song with those lyrics. */
function createCatalog(...records) {
  const songs = records.map((record, index) =>
    createSong({
      id: String(index),
      title: 'Untitled',
      language: 'en',
      body: 'La',
      ...(typeof record === 'string' ? { body: record } : record),
    }),
  );
  const index = new CatalogIndex();
  for (const song of songs) index.setSong(song);
  const search = (q, query = {}) => createResultPage(index.findSongs({ q, ...query }), songs).items;
  const findIndexes = (q, query = {}) => search(q, query).map((item) => Number(item.id));
  return { index, songs, search, findIndexes };
}

function getHighlights({ text, ranges }) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

describe('Latin letters find and highlight native words', () => {
  const catalog = createCatalog(
    'सुबह [G]यीशु की स्तुति गाएँ\nउसका ज्ञान ज़िन्दगी सँवारे',
    'ఉదయమున నీ కృప చూచితిని\nహృదయం నిండా వందనం',
    'காலையில் இயேசு வந்தார்\nநன்றி சொல்லி வெற்றி வாழ்க்கை கண்டேன்',
    'ಬೆಳಗಿನ ಜಾವದಿ ಕರ್ತನ ಪ್ರೀತಿ',
    'പുലരിയിൽ എന്റെ ദൈവം',
    'पहाटे माझा मेंढपाळ येतो',
    'बिहानै स्वर्गीय पितालाई भेट्छु',
  );

  it.each([
    ['yeshu ki stuti', 'यीशु की स्तुति'],
    ['yesu kee sthuthi', 'यीशु की स्तुति'],
    ['uskagyan zindagi', 'उसका ज्ञान ज़िन्दगी'],
    ['nee krupa', 'నీ కృప'],
    ['ni kripa', 'నీ కృప'],
    ['hrudayam ninda vandhanam', 'హృదయం నిండా వందనం'],
    ['yesu vandhaar', 'இயேசு வந்தார்'],
    ['iyaesu vanthar', 'இயேசு வந்தார்'],
    ['nanri solli', 'நன்றி சொல்லி'],
    ['nandri cholli', 'நன்றி சொல்லி'],
    ['vetri vaazhkai', 'வெற்றி வாழ்க்கை'],
    ['vettri valkkai', 'வெற்றி வாழ்க்கை'],
    ['karthana preethi', 'ಕರ್ತನ ಪ್ರೀತಿ'],
    ['ente daivam', 'എന്റെ ദൈവം'],
    ['maza mendhpal', 'माझा मेंढपाळ'],
    ['sworgiye pitaa laai', 'स्वर्गीय पितालाई'],
  ])('%s', (query, expected) => {
    expect(getHighlights(catalog.search(query)[0].snippet)).toEqual([expected]);
  });
});

describe('a query as people type it', () => {
  const catalog = createCatalog(
    "{verse 1}\nMorning comes o'er the [G]quiet hills,\nCafé lanterns flicker",
    'Quiet is the river\nOver all the hills',
    'मैं ज़िन्दगी में विश्‍वास करूँ',
    'Утренний свет над рекой',
    '清晨的光照在山上',
  );

  it.each([
    ['no apostrophe, across a chord', 'oer the quiet', ["o'er the quiet"]],
    ['capitals and no accent', 'CAFE LANTERNS', ['Café lanterns']],
    ['a dropped letter', 'lantrns flicker', ['lanterns flicker']],
    ['swapped letters', 'monring comes', ['Morning comes']],
    ['an unfinished last word', 'lanterns fli', ['lanterns flicker']],
    ['words out of order', 'flicker morning', ['Morning', 'flicker']],
    ['a phrase across two lines', 'quiet hills cafe', ['quiet hills', 'Café']],
    [
      'no nukta or joiner, and anusvara for other nasals',
      'जिंदगी में विश्वास करूं',
      ['ज़िन्दगी में विश्‍वास करूँ'],
    ],
    ['an alphabet without sound rules', 'СВЕТ над', ['свет над']],
    ['a script without spaces', '光照', ['光照']],
  ])('matches with %s', (_description, query, expected) => {
    expect(getHighlights(catalog.search(query)[0].snippet)).toEqual(expected);
  });

  it.each(['verse', 'G', 'xyzzy plugh', 'qqqqqq', '%', "'", '🎸'])(
    'finds nothing for %s',
    (query) => {
      expect(catalog.search(query)).toEqual([]);
    },
  );
});

describe('ranking', () => {
  it('puts a title above lyrics', () => {
    expect(
      createCatalog('Lantern', { title: 'Under the Lanterns' }).findIndexes('lantern'),
    ).toEqual([1, 0]);
  });

  it('puts a title that starts with the query above one that contains it', () => {
    const catalog = createCatalog({ title: 'A River' }, { title: 'River of the Morning' });
    expect(catalog.findIndexes('ri')).toEqual([1, 0]);
  });

  it('treats Indic vowel signs as letters', () => {
    const catalog = createCatalog({ title: 'मेरा दाल' }, 'मेरा दिल');
    expect(catalog.findIndexes('मेरा दिल')).toEqual([1, 0]);
  });

  it.each(['yeshu', 'yeeshu', 'yishu'])('counts %s as a usual spelling of यीशु', (query) => {
    expect(createCatalog({ title: 'प्रभु येशू' }, { title: 'यीशु राजा' }).findIndexes(query)).toEqual([
      1, 0,
    ]);
  });

  it('finds an English alternative title of a Hindi song', () => {
    expect(
      createCatalog({ title: 'चरवाहा', altTitles: ['Good Shepherd'] }).findIndexes('good'),
    ).toEqual([0]);
  });

  it('prefers the script of the query', () => {
    const catalog = createCatalog({ title: 'स्तुति' }, 'స్తుతి');
    expect(catalog.findIndexes('స్తుతి')).toEqual([1, 0]);
  });

  it('puts a phrase above the same words apart', () => {
    const catalog = createCatalog('Hills far away are quiet', 'We walk the quiet hills');
    expect(catalog.findIndexes('quiet hills')).toEqual([1, 0]);
  });

  it('keeps a correctly spelled title when some lyrics share the misspelling of the query', () => {
    expect(createCatalog('My sheperd', { title: 'Shepherd' }).findIndexes('sheperd')).toContain(1);
  });
});

describe('scopes', () => {
  const catalog = createCatalog(
    { title: 'Asha at Dawn', altTitles: ['Morning Hope'], year: 1999 },
    'Asha sings',
    { songwriters: ['Asha Thomas'], title: 'Still Water' },
    { artists: ['Asha Choir'] },
  );

  it.each([
    ['title', 0],
    ['lyrics', 1],
    ['songwriter', 2],
    ['artist', 3],
  ])('%s searches only its field', (scope, expected) => {
    expect(catalog.findIndexes('asha', { scope })).toEqual([expected]);
  });

  it.each(['all', 'year'])('%s finds a year', (scope) => {
    expect(catalog.findIndexes('1999', { scope })).toEqual([0]);
  });

  it('shows a matching alternative title as the snippet', () => {
    expect(catalog.search('morning hope')[0].snippet.text).toBe('Morning Hope');
  });

  it('finds a title together with its writer', () => {
    expect(catalog.findIndexes('still water thomas')).toEqual([2]);
  });
});

describe('hymn numbers', () => {
  const catalog = createCatalog(
    ...['211', '110', '11'].map((number) => ({ books: [{ name: 'Songs of Dawn', number }] })),
    {
      books: [
        { name: 'Songs of Dawn', number: '12' },
        { name: 'Stuti Mala', number: '340' },
      ],
    },
    { title: 'Psalm 23' },
  );

  it.each(['11', '౧౧', '११', '#11', 'No. 011'])('%s gives 11, then 110', (query) => {
    expect(catalog.findIndexes(query)).toEqual([2, 1]);
  });

  it.each([
    ['dawn 12', '12'],
    ['340 stuti mala', '340'],
    ['SM340', '340'],
    ['स्तुति माला ३४०', '340'],
  ])('%s names the book', (query, number) => {
    expect(catalog.search(query)).toMatchObject([{ id: '3', matchedBook: { number } }]);
  });

  it('ignores the number that a song has in another book', () => {
    expect(catalog.search('dawn 340')).toEqual([]);
  });

  it('still finds a title that has a number', () => {
    expect(catalog.findIndexes('psalm 23')).toEqual([4]);
  });
});

describe('changes', () => {
  it('replaces and removes songs in any segment', () => {
    const catalog = createCatalog(
      'Amber river',
      ...Array(SEGMENT_SIZE).fill('Filler'),
      'Amber meadow',
    );
    catalog.index.setSong({ ...catalog.songs.at(-1), body: 'Silver meadow' });
    catalog.index.removeSong('0');
    expect(catalog.findIndexes('amber')).toEqual([]);
    expect(catalog.findIndexes('silver')).toEqual([SEGMENT_SIZE + 1]);
  });

  it('finds a field that only a later segment has', () => {
    const catalog = createCatalog(...Array(SEGMENT_SIZE).fill('Filler'), { artists: ['Asha'] });
    expect(catalog.findIndexes('asha')).toEqual([SEGMENT_SIZE]);
  });

  it('answers the same after a snapshot is restored', () => {
    const { index } = createCatalog(
      'Amber river',
      { body: 'Amber meadow', language: 'hi' },
      'Amber sky',
    );
    index.removeSong('2');
    const query = { q: 'amber', lang: ['en'] };
    expect(new CatalogIndex(structuredClone(index.serialize())).findSongs(query)).toEqual(
      index.findSongs(query),
    );
  });
});

it('cuts a long line so that the match is near the start of the snippet', () => {
  const [{ snippet }] = createCatalog(`${'we sing and '.repeat(12)}lanterns glow`).search(
    'lanterns',
  );
  expect(snippet.ranges[0].start).toBeLessThan(40);
  expect(getHighlights(snippet)).toEqual(['lanterns']);
});

describe('properties', () => {
  const indicText = fc.string({
    unit: fc.integer({ min: 0x900, max: 0xd7f }).map((code) => String.fromCharCode(code)),
  });
  const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    fc.string(),
    indicText,
  );

  it('keeps highlights inside the snippet for any lyrics and query', () => {
    fc.assert(
      fc.property(anyText, anyText, (prefix, query) => {
        for (const { snippet } of createCatalog(`${prefix} ${query}`).search(query, {
          scope: 'lyrics',
        })) {
          for (const { start, end } of snippet?.ranges ?? []) {
            expect(start >= 0 && start < end && end <= snippet.text.length).toBe(true);
          }
        }
      }),
    );
  });

  it('finds a song by any run of its words', () => {
    const word = fc.oneof(
      fc.stringMatching(/^[a-z]{1,8}$/),
      fc.stringMatching(/^([क-ह][ािीुेो]?){1,4}$/),
    );
    fc.assert(
      fc.property(fc.array(word, { minLength: 3 }), fc.nat(2), (words, start) => {
        const query = words.slice(start, start + 3).join(' ');
        expect(createCatalog(words.join(' ')).findIndexes(query)).toEqual([0]);
      }),
    );
  });
});
