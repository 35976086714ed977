import { getLyricLines } from '@stuti/core/chart/lyrics';
import { describe, expect, it } from 'vitest';
import { hasSharedData, readSharedSongs } from '../../../../test/support/shared-data';
import { readReports } from '../../../../test/support/song-file-samples';
import { detectLanguage } from './detect-language';

const SHARED_WORDS = 'स्तुति आराधना महिमा';

async function readReport(lyrics, language?) {
  const [report] = await readReports('song.cho', `{title: Song}\n${lyrics}`, language);
  return report;
}

describe('the language of a song', () => {
  it.each([
    ['en', 'Come sing'],
    ['en', 'A lamp, a light, a hallelujah\n'.repeat(4)],
    ['ta', 'காலை ஒளியில் பாடுவோம்\nKaalai oliyil paaduvom'],
    ['te', 'ఉదయ కాంతిలో పాడెదము'],
    ['hi', 'मैं तेरे लिए गाता हूँ और तू मेरा है'],
    ['mr', 'मी तुला गातो आणि तू माझा आहेस'],
    ['ne', 'म तपाईंको लागि गाउँछु र तपाईं मेरो हुनुहुन्छ'],
    ['hi', 'राजाओं का राजा आएगा, हम गाएँगे'],
    ['mr', 'कृपेची वाट दावितो, प्रेमाने तारितो'],
    ['ne', 'प्रभुको घरमा गाउँदै जाऔं'],
    ['es', 'Yo canto con el sol y la luz del Señor'],
  ])('is read as %s from the words', async (language, lyrics) => {
    expect((await readReport(lyrics)).songs).toMatchObject([{ language }]);
  });

  it.each(['mr', 'MR-in', 'mar', 'Marathi'])(
    'is taken from a file that states %s',
    async (name) => {
      expect((await readReport(`{meta: language ${name}}\n${SHARED_WORDS}`)).songs).toMatchObject([
        { language: 'mr' },
      ]);
    },
  );

  it('is left open when the words fit Hindi, Marathi and Nepali', async () => {
    expect(await readReport(SHARED_WORDS)).toMatchObject({
      songs: [],
      ambiguousSongs: [{ song: { title: 'Song' }, candidates: ['hi', 'mr', 'ne'] }],
    });
  });

  it('is left open for a song with its translation in another script', async () => {
    const { ambiguousSongs } = await readReport('ఉదయ కాంతిలో పాడెదము\nகாலை ஒளியில் பாடுவோம்');
    expect(ambiguousSongs).toMatchObject([{ candidates: ['ta', 'te'] }]);
  });

  it('is left open for an Indian language in Latin letters', async () => {
    expect((await readReport('Subah tera naam gaata hoon')).ambiguousSongs).toHaveLength(1);
  });

  it('is taken from the option when it is open', async () => {
    expect((await readReport(SHARED_WORDS, 'ne')).songs).toMatchObject([{ language: 'ne' }]);
  });

  it('is not changed by the option when the words settle it', async () => {
    expect((await readReport('We sing to the Lord of the dawn', 'hi')).songs).toMatchObject([
      { language: 'en' },
    ]);
  });
});

describe.skipIf(!hasSharedData)('the language of real songs', () => {
  const detectSongLanguage = ({ body }) => detectLanguage(getLyricLines(body).join('\n'));

  it('is never wrong when it is settled', () => {
    const misreadSongs = readSharedSongs().filter((song) => {
      const { certainty, candidates } = detectSongLanguage(song);
      return certainty !== 'ambiguous' && candidates[0] !== song.language;
    });
    expect(misreadSongs).toEqual([]);
  });

  it('is settled for every English song', () => {
    const songs = readSharedSongs().filter(({ language }) => language === 'en');
    expect(songs.filter((song) => detectSongLanguage(song).certainty === 'ambiguous')).toEqual([]);
  });
});
