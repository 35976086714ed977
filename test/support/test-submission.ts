import { createTestSongRecord } from './test-song';

export function createTestDraft(overrides = {}) {
  const { title, language, body } = createTestSongRecord();
  return { title, language, body, ...overrides };
}

/** Sends a correction that replaces `oldText` in the body of `song`. */
export function sendCorrection(api, song, oldText: string, newText: string) {
  const { title, language } = song;
  const songDraft = { title, language, body: song.body.replace(oldText, newText) };
  return api.submissions.createContribution({ songDraft, targetSongId: song.id });
}

/** Publishes a setlist of one song, which five members then report. */
export async function createReportedSetlist(createMember, songId: string, name = 'Reported set') {
  const owner = await createMember();
  const input = { name, visibility: 'public', items: [{ songId }] };
  const setlist = await owner.api.userData.createSetlist(input);
  for (let count = 0; count < 5; count++) {
    await (await createMember()).api.community.reportSetlist(setlist.id, 'Advertising');
  }
  return setlist;
}
