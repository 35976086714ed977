import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { getChordSymbols, hasChord } from '@stuti/core/chart/chart-chords';
import { formatChartLine } from '@stuti/core/chart/format-chart';
import { getLineText } from '@stuti/core/chart/lyrics';
import { parseChart, parseChartLine } from '@stuti/core/chart/parse-chart';
import { describe, expect, it } from 'vitest';
import { readSharedCollection } from '../support/shared-collections';
import { hasSharedData, SHARED_DIRECTORY } from '../support/shared-data';
import { readOneSong, readReports } from '../support/song-file-samples';

const FORMATS_DIRECTORY = path.join(SHARED_DIRECTORY, 'formats');
const NOT_A_SONG_PATTERN = /LICENSE$|\.rng$|themelist|stylesheets|\/(?!videopsalm-)[^/]*\.json$/;
/** Fingering charts, tablature and chord grids. */
const WORDLESS_FILE_PATTERN = /(?:t102|t106|t115|cho028n)\.\w+$/;

const toFullPath = (filePath) => path.join(FORMATS_DIRECTORY, filePath);
const readBytes = (filePath) => readFileSync(toFullPath(filePath));
const readSong = (filePath) => readOneSong(readBytes(filePath), filePath);
const listFiles = (pattern) =>
  existsSync(FORMATS_DIRECTORY)
    ? readdirSync(FORMATS_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
        (filePath) => pattern.test(filePath) && statSync(toFullPath(filePath)).isFile(),
      )
    : [];

/** Words with their chords in place, without remarks, spacing or the style of apostrophes. */
function normalizeLine({ segments }) {
  const line = formatChartLine({ segments: segments.map(({ chord, text }) => ({ chord, text })) });
  return line.replace(/\s/g, '').replace(/’/g, "'");
}

function listSections(body) {
  return parseChart(body).sections.map(({ name, lines }) => ({
    name,
    lines: lines.map(normalizeLine).filter(Boolean),
  }));
}

/** Reads ChordPro text with the chart parser alone, so that no file reader takes part. */
function listChordedLines(text) {
  return text
    .split('\n')
    .filter((line) => !/^[#{]/.test(line))
    .map(parseChartLine)
    .filter((line) => hasChord(line) && getLineText(line))
    .map(normalizeLine);
}

describe.skipIf(!hasSharedData)('song files from other programs', () => {
  const songFiles = listFiles(/./).filter((filePath) => !NOT_A_SONG_PATTERN.test(filePath));

  it.each(songFiles.filter((filePath) => !WORDLESS_FILE_PATTERN.test(filePath)))(
    'reads %s without a problem',
    async (filePath) => {
      const [report] = await readReports(filePath, readBytes(filePath));
      expect(report).toMatchObject({ ambiguousSongs: [], skips: [], errors: [] });
      expect(report.songs).not.toEqual([]);
    },
  );

  it.each(listFiles(WORDLESS_FILE_PATTERN))('skips %s, which has no lyrics', async (filePath) => {
    expect(await readReports(filePath, readBytes(filePath))).toMatchObject([
      { songs: [], skips: [{ code: 'no_lyrics' }] },
    ]);
  });

  // t105 has a capo, which is applied here. ChordPro leaves all of t110 and t113 as tablature.
  it.each(
    listFiles(/a2crd.*\.crd$/).filter(
      (filePath) => !WORDLESS_FILE_PATTERN.test(filePath) && !/t105|t110|t113/.test(filePath),
    ),
  )('puts the chords of %s where ChordPro puts them', async (filePath) => {
    const expectedLines = listChordedLines(readBytes(filePath.replace(/crd$/, 'cho')).toString());
    const lines = listChordedLines((await readSong(filePath)).body);
    expect(expectedLines).not.toEqual([]);
    // ChordPro leaves chords above bar lines as tablature, so there may be more lines here.
    expect(lines.slice(0, expectedLines.length)).toEqual(expectedLines);
  });

  it.each(listFiles(/ultimate_guitar_chordsheet\.txt$/))(
    'reads %s like its ChordPro version',
    async (filePath) => {
      const expectedSong = await readSong(
        filePath.replace('.txt', '_expected_chordpro_format.txt'),
      );
      expect(listSections((await readSong(filePath)).body)).toEqual(
        listSections(expectedSong.body),
      );
    },
  );

  // The other references were printed with a capo, an instrument or a notation chosen.
  it.each(listFiles(/cho0(?:0[2-479]|11|2[0-4])\.cho$/))(
    'gives the words and chords that ChordPro prints for %s',
    async (filePath) => {
      const expectedText = readBytes(filePath.replace(/cho$/, 'ref')).toString();
      expect(listChordedLines((await readSong(filePath)).body)).toEqual(
        listChordedLines(expectedText),
      );
    },
  );

  it.each([
    ['020_crd_1.crd', 'basic01.cho'],
    ['020_crd_2.crd', 'basic01.cho'],
    ['021_crd_1.crd', 'basic02.cho'],
    ['030_cho_1.cho', 'basic01.cho'],
    ['031_cho_1.cho', 'basic02.cho'],
    ['060_crd_1.crd', '060_transpose.cho'],
  ])('reads the printout %s like its source %s', async (printoutName, sourceName) => {
    const printout = await readSong(`chordpro/ChordPro+chordpro/t/ref/${printoutName}`);
    const source = await readSong(`chordpro/ChordPro+chordpro/t/${sourceName}`);
    expect(listSections(printout.body)).toEqual(listSections(source.body));
  });

  it.each([
    ['swing-low.chordpro', 'swing-low.json'],
    ['TestSong.txt', 'TestSong-txt.json'],
    ['TestSong.bin', 'TestSong-bin.json'],
    ['TestSong2023.txt', 'TestSong2023-txt.json'],
    ['Amazing Grace', 'Amazing Grace.json'],
    ['Amazing Grace2', 'Amazing Grace.json'],
    ['Amazing Grace with bad CCLI', 'Amazing Grace without CCLI.json'],
    ['One, Two, Three, Four, Five', 'One, Two, Three, Four, Five.json'],
    ['videopsalm-as-safe-a-stronghold.json', 'as-safe-a-stronghold.json'],
    ['videopsalm-as-safe-a-stronghold2.json', 'as-safe-a-stronghold2.json'],
  ])('reads %s as OpenLP does', async (fileName, expectedFileName) => {
    const [filePath] = listFiles(new RegExp(`/${fileName}$`));
    const expected = JSON.parse(readBytes(filePath.replace(fileName, expectedFileName)).toString());
    const song = await readSong(filePath);
    const authors = new Set(
      expected.authors.map((author) => [author].flat()[0]).filter((name) => name !== 'Unknown'),
    );
    expect(song).toMatchObject({ title: expected.title, songwriters: [...authors] });
    expect(listSections(song.body).map(({ lines }) => lines)).toEqual(
      expected.verses.map(([text]) => listSections(text)[0].lines),
    );
  });

  // The expected files word some lines differently from their databases.
  it.each(listFiles(/\.sqlite$/))(
    'finds the song and verses that OpenLP expects in %s',
    async (filePath) => {
      const expected = JSON.parse(readBytes(filePath.replace(/sqlite$/, 'json')).toString());
      const song = await readSong(filePath);
      expect(song).toMatchObject({
        title: expected.title,
        songwriters: [expected.authors[0].display_name],
      });
      expect(listSections(song.body).map(({ name, lines }) => [lines.length, name])).toEqual(
        expected.verses.map(([text, code]) => [
          text.split('\n').length,
          code.replace('v', 'verse '),
        ]),
      );
    },
  );

  it.each(listFiles(/(?:laboratory|(?:test|version)0\.9|_chords(?:_result)?)\.xml$/))(
    'reads every chord element of %s as a chord',
    async (filePath) => {
      const elementCount = readBytes(filePath)
        .toString()
        .match(/<chord /g).length;
      expect(getChordSymbols(parseChart((await readSong(filePath)).body))).toHaveLength(
        elementCount,
      );
    },
  );

  it('reads the 1,103 songs of a church’s OpenLP database, without its colour tags', async () => {
    const database = readSharedCollection('mcruncher/worshipsongs-db-dev')['songs.sqlite'];
    const [{ songs }] = await readReports('songs.sqlite', database, 'ta');
    expect(songs).toHaveLength(1103);
    expect(songs.filter(({ body }) => /[{(]\/?y[})]/.test(body))).toEqual([]);
  });
});
