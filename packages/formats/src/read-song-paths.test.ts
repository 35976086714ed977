import { mkdirSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { SAMPLE_FILES } from '../../../test/support/song-file-samples';
import { createTemporaryDirectory } from '../../../test/support/temporary-directory';
import { MAX_FILE_BYTES, MAX_TEXT_BYTES } from './limits';
import { readSongPaths } from './read-song-paths';

async function collectReports(...paths) {
  const reports = [];
  for await (const report of readSongPaths(paths)) reports.push(report);
  return {
    songs: reports.flatMap(({ songs }) => songs),
    errors: reports.flatMap(({ errors }) => errors),
  };
}

describe('reading paths', () => {
  it('reads nested directories once, even through a link to a parent', async () => {
    const directory = createTemporaryDirectory();
    mkdirSync(path.join(directory, 'hymns'));
    writeFileSync(path.join(directory, 'hymns/a.cho'), SAMPLE_FILES.chordpro);
    symlinkSync(directory, path.join(directory, 'hymns/parent'));
    expect((await collectReports(directory)).songs).toHaveLength(1);
  });

  it('reports a missing path and goes on', async () => {
    const directory = createTemporaryDirectory({ 'a.cho': SAMPLE_FILES.chordpro });
    expect(await collectReports(path.join(directory, 'missing'), directory)).toMatchObject({
      songs: [{ title: 'Morning Light' }],
      errors: [{ code: 'unreadable_file' }],
    });
  });

  it('keeps text and line numbers right across the chunks of a large JSON Lines file', async () => {
    const body = 'காலை ஒளி'.repeat(500);
    const rows = `${JSON.stringify({ title: 'Dawn', language: 'ta', body })}\r\n`.repeat(200);
    const oversizedRow = `${'a'.repeat(2 * MAX_TEXT_BYTES)}\n`;
    const { songs, errors } = await collectReports(
      createTemporaryDirectory({ 'songs.jsonl': rows + oversizedRow + rows }),
    );
    expect(songs.filter((song) => song.body === body)).toHaveLength(400);
    expect(errors).toMatchObject([{ code: 'file_too_large', line: 201 }]);
  });

  it('reads UTF-8 that follows megabytes of ASCII', async () => {
    const createRow = (title) =>
      `${JSON.stringify({ title, language: 'en', body: 'Sing '.repeat(3000) })}\n`;
    const { songs } = await collectReports(
      createTemporaryDirectory({
        'songs.jsonl': createRow('Dawn').repeat(200) + createRow('காலை'),
      }),
    );
    expect(songs.at(-1).title).toBe('காலை');
  });

  it('reads a zip that is larger than a text file may be', async () => {
    const zip = zipSync(
      { 'a.cho': Buffer.from(SAMPLE_FILES.chordpro), 'a.wav': new Uint8Array(MAX_TEXT_BYTES) },
      { level: 0 },
    );
    expect(
      (await collectReports(createTemporaryDirectory({ 'songs.zip': zip }))).songs,
    ).toHaveLength(1);
  });

  it('refuses a file over the limit', async () => {
    const directory = createTemporaryDirectory({ 'songs.zip': '' });
    truncateSync(path.join(directory, 'songs.zip'), MAX_FILE_BYTES + 1);
    expect((await collectReports(directory)).errors).toMatchObject([{ code: 'file_too_large' }]);
  });
});
