import { describe, expect, it } from 'vitest';
import { readReports } from '../../../../test/support/song-file-samples';

const SONG = { title: 'Dawn', language: 'en', body: 'Sing now' };
const ROW = JSON.stringify(SONG);

describe('JSON Lines', () => {
  it('names each bad row by its line, and reads the rest', async () => {
    const [report] = await readReports(
      'songs.jsonl',
      [ROW, '{"title":', '', '{"title":"No body"}', '7', ROW].join('\n'),
    );
    expect(report.songs).toEqual([SONG, SONG]);
    expect(report.errors).toMatchObject([
      { line: 2, code: 'malformed_file' },
      { line: 4, code: 'invalid_song', title: 'No body' },
      { line: 5, code: 'invalid_song' },
    ]);
  });

  it('refuses a row from a later format version', async () => {
    const [report] = await readReports(
      'songs.jsonl',
      JSON.stringify({ ...SONG, formatVersion: 2 }),
    );
    expect(report.errors).toMatchObject([{ code: 'unsupported_version' }]);
  });

  it('reads songs that were reformatted as one JSON array', async () => {
    const [report] = await readReports('songs.json', JSON.stringify([SONG, SONG], null, 2));
    expect(report.songs).toEqual([SONG, SONG]);
  });

  it('ignores the banner that npm prints above a redirected export', async () => {
    const text = `\n> stuti@1.0.0 catalog\n> tsx server/src/commands/catalog.ts export\n\n${ROW}`;
    expect(await readReports('songs', text)).toMatchObject([{ songs: [SONG], errors: [] }]);
  });
});
