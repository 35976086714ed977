import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readReports, SAMPLE_FILES } from '../../../../test/support/song-file-samples';
import { MAX_UNPACKED_BYTES } from '../limits';

const SONG_BYTES = Buffer.from(SAMPLE_FILES.chordpro);
const FLAGS_OFFSET = 8;
const ENCRYPTED_FLAG = 1;
const UNPACKED_SIZE_OFFSET = 24;

/** A zip of two songs whose index states `byteCount` as the size of the first. */
function createZipStating(byteCount) {
  const zip = Buffer.from(zipSync({ 'a.cho': SONG_BYTES, 'b.cho': SONG_BYTES }));
  zip.writeUInt32LE(byteCount, zip.indexOf('PK\x01\x02') + UNPACKED_SIZE_OFFSET);
  return zip;
}

function createZipWithFlags(name, flags) {
  const zip = Buffer.from(zipSync({ [name]: SONG_BYTES }));
  zip.writeUInt16LE(flags, zip.indexOf('PK\x01\x02') + FLAGS_OFFSET);
  return zip;
}

describe('zips', () => {
  it('reports each file under its path in the zip', async () => {
    const zip = zipSync({ 'பாடல்/a.cho': SONG_BYTES, 'b.txt': Buffer.from('Title only') });
    expect(await readReports('songs.zip', zip)).toMatchObject([
      { path: 'songs.zip/பாடல்/a.cho', songs: [{ title: 'Morning Light' }] },
      { path: 'songs.zip/b.txt', skips: [{ code: 'no_lyrics' }] },
    ]);
  });

  it('reads UTF-8 names that macOS leaves unflagged', async () => {
    expect(await readReports('songs.zip', createZipWithFlags('పాట.cho', 0))).toMatchObject([
      { path: 'songs.zip/పాట.cho' },
    ]);
  });

  it('names the password as the reason that a file is unreadable', async () => {
    const [report] = await readReports('songs.zip', createZipWithFlags('a.cho', ENCRYPTED_FLAG));
    expect(report.errors[0].message).toContain('password');
  });

  it('passes over the files that macOS adds', async () => {
    const zip = zipSync({
      'a.cho': SONG_BYTES,
      '__MACOSX/._a.cho': SONG_BYTES,
      '.DS_Store': SONG_BYTES,
    });
    expect(await readReports('songs.zip', zip)).toMatchObject([{ path: 'songs.zip/a.cho' }]);
  });

  it('refuses a zip that would unpack past the limit', async () => {
    expect(await readReports('songs.zip', createZipStating(MAX_UNPACKED_BYTES))).toMatchObject([
      { path: 'songs.zip', errors: [{ code: 'archive_too_large' }] },
    ]);
  });

  it('refuses an entry that is larger than stated, and reads the next', async () => {
    expect(await readReports('songs.zip', createZipStating(10))).toMatchObject([
      { errors: [{ code: 'malformed_file' }] },
      { songs: [{ title: 'Morning Light' }] },
    ]);
  });

  it('does not unpack a zip inside a zip', async () => {
    const zip = zipSync({ 'inner.zip': zipSync({ 'a.cho': SONG_BYTES }) });
    expect(await readReports('songs.zip', zip)).toMatchObject([
      { errors: [{ code: 'nested_archive' }] },
    ]);
  });

  it('skips a Word document as one file', async () => {
    const document = zipSync({
      '[Content_Types].xml': SONG_BYTES,
      'word/document.xml': SONG_BYTES,
    });
    expect(await readReports('song.docx', document)).toMatchObject([
      { skips: [{ code: 'unsupported_format' }] },
    ]);
  });
});
