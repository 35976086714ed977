import { once } from 'node:events';
import { request } from 'node:http';
import { zipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createTestHymn,
  createTextFile,
  importRecords,
  previewFiles,
  previewRecords,
} from '../../../../test/support/test-hymn';
import { createTestMember } from '../../../../test/support/test-member';
import { startTestServer } from '../../../../test/support/test-server';
import { createTestSongRecord } from '../../../../test/support/test-song';

let server, editor, curation;
beforeAll(async () => {
  server = await startTestServer();
  editor = await createTestMember(server, 'editor');
  ({ curation } = editor.api);
});
afterAll(() => server.close());

/** Announces `byteCount` bytes, sends only `body`, and returns the status of the answer. */
async function getUploadStatus(accessToken, byteCount, body = '') {
  const { id } = await curation.createBatch('Upload');
  const upload = request(`${server.url}/api/editor/imports/${id}/files`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/zip',
      'Content-Length': byteCount,
    },
  });
  upload.write(body);
  const [response] = await once(upload, 'response');
  upload.destroy();
  return response.statusCode;
}

test("a member's upload is refused before its body is read", async () => {
  expect(await getUploadStatus((await createTestMember(server)).accessToken, 1000)).toBe(404);
});

test('an upload past the limit is refused before its body is read', async () => {
  expect(await getUploadStatus(editor.accessToken, 200 * 1024 * 1024)).toBe(413);
});

test('a body that is not a zip is refused', async () => {
  expect(await getUploadStatus(editor.accessToken, 4, 'text')).toBe(400);
});

test('a chosen zip is unpacked, without its system files', async () => {
  const { bytes } = createTextFile('', '{title: Lamp}\nKeep the lamp of the evening burning');
  const archive = zipSync({ 'hymns/lamp.cho': bytes, '.DS_Store': bytes });
  const { id } = await previewFiles(curation, [{ path: 'गीत.zip', bytes: archive }]);
  expect((await curation.listEntries(id)).items).toMatchObject([
    { path: 'गीत.zip/hymns/lamp.cho', title: 'Lamp' },
  ]);
});

test('a row with characters that the database refuses is reported like any other', async () => {
  const records = [{ title: 'a\0b' }, { title: '\ud800', body: '' }, {}].map(createTestSongRecord);
  expect(await previewRecords(curation, records)).toMatchObject({ problemCount: 2, songCount: 1 });
});

test('a large batch is imported and undone in steps', async () => {
  const { id } = await previewRecords(
    curation,
    Array.from({ length: 250 }, () => createTestSongRecord()),
  );
  expect(await curation.runImportStep(id)).toMatchObject({
    status: 'importing',
    outcomeCounts: { added: 200 },
  });
  expect(await curation.runImportStep(id)).toMatchObject({
    status: 'imported',
    outcomeCounts: { added: 250 },
  });
  expect(await curation.runUndoStep(id)).toMatchObject({
    status: 'undoing',
    outcomeCounts: { undone: 200 },
  });
  expect(await curation.runUndoStep(id)).toMatchObject({
    status: 'undone',
    outcomeCounts: { undone: 250 },
  });
});

test('undoing a batch leaves a merged song that a member uses complete', async () => {
  const { lyricVersion, chordVersion } = createTestHymn();
  const { id } = await importRecords(curation, [lyricVersion, chordVersion]);
  await editor.api.userData.addFavorite(lyricVersion.id);
  await curation.runUndoStep(id);
  expect(await editor.api.catalog.getSong(lyricVersion.id)).toMatchObject({ hasChords: true });
});
