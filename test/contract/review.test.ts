import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestSongRecord } from '../support/test-song';
import { createReportedSetlist, createTestDraft, sendCorrection } from '../support/test-submission';
import { describeContract } from './backends';

const STALE_ERROR = { status: 409, code: 'stale_correction' };

describeContract('review', (getBackend) => {
  let catalog, review, member;
  beforeAll(async () => {
    catalog = getBackend().guestApi.catalog;
    review = (await getBackend().signIn('editor')).api.review;
  });
  beforeEach(async () => {
    member = await getBackend().signIn();
  });

  const sendSuggestion = (title = 'Missing song') =>
    member.api.submissions.createSuggestion({ title });
  const sendSong = (fields = {}) =>
    member.api.submissions.createContribution({ songDraft: createTestDraft(), ...fields });
  const listQueueIds = async (filter) =>
    (await review.listItems({ filter })).items.map(({ id }) => id);

  async function addSong(overrides = {}) {
    const record = createTestSongRecord(overrides);
    await getBackend().addSongs([{ ...record, body: `${record.body}\nMorning\nEvening` }]);
    return catalog.getSong(record.id);
  }

  describe('the queue', () => {
    test('lists pending submissions, oldest first', async () => {
      const expectedIds = [(await sendSuggestion()).id, (await sendSong()).id];
      expect((await listQueueIds()).slice(-2)).toEqual(expectedIds);
    });

    test('filters by kind', async () => {
      const { id } = await sendSuggestion();
      expect(await listQueueIds('suggestion')).toContain(id);
      expect(await listQueueIds('contribution')).not.toContain(id);
    });

    test("never shows the sender's email address", async () => {
      const { id } = await sendSong();
      const text = JSON.stringify([await review.listItems(), await review.getDetail(id)]);
      expect(text).not.toContain(member.user.email.split('@')[0]);
    });

    test('shows a song with the same words as a likely duplicate', async () => {
      const song = await addSong();
      const { id } = await sendSong({ songDraft: createTestDraft({ body: song.body }) });
      expect((await review.getDetail(id)).duplicates).toMatchObject([{ id: song.id }]);
    });

    test("shows a song with a suggestion's title as a likely duplicate", async () => {
      const song = await addSong();
      const { id } = await sendSuggestion(song.title);
      expect((await review.getDetail(id)).duplicates).toMatchObject([{ id: song.id }]);
    });
  });

  describe('a new song', () => {
    test('is searchable as soon as it is approved', async () => {
      const { id, songDraft } = await sendSong();
      const { songId } = await review.approveSubmission(id);
      expect((await catalog.listSongs({ q: songDraft.title })).items).toMatchObject([
        { id: songId },
      ]);
    });

    test('keeps its tags and its statement of rights', async () => {
      const songDraft = createTestDraft({ topics: ['easter'] });
      const { id } = await sendSong({ songDraft, rightsStatement: 'public-domain' });
      const song = await catalog.getSong((await review.approveSubmission(id)).songId);
      expect(song).toMatchObject({ rights: 'public-domain', facets: [{ slug: 'easter' }] });
    });

    test('is published as the editor edited it', async () => {
      const songDraft = createTestDraft();
      const { songId } = await review.approveSubmission((await sendSong()).id, { songDraft });
      expect(await catalog.getSong(songId)).toMatchObject(songDraft);
    });

    test('cannot replace an existing song by taking its id', async () => {
      const song = await addSong();
      await sendSong({ id: song.id, songDraft: createTestDraft({ id: song.id }) });
      await review.approveSubmission(song.id);
      expect(await catalog.getSong(song.id)).toEqual(song);
    });

    test('becomes one song when two editors approve it at once', async () => {
      const otherReview = (await getBackend().signIn('editor')).api.review;
      const { id, songDraft } = await sendSong();
      const results = await Promise.allSettled([
        review.approveSubmission(id),
        otherReview.approveSubmission(id),
      ]);
      expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['already_reviewed']);
      expect((await catalog.listSongs({ q: songDraft.title })).total).toBe(1);
    });
  });

  describe('a rejection', () => {
    test('shows its reason to the sender', async () => {
      const { id } = await sendSong();
      await review.rejectSubmission(id, 'Verse 2 is missing');
      expect(await member.api.submissions.getContribution(id)).toMatchObject({
        status: 'rejected',
        reason: 'Verse 2 is missing',
      });
    });

    test('needs a reason', async () => {
      await expect(review.rejectSubmission((await sendSong()).id, ' ')).rejects.toMatchObject({
        status: 400,
      });
    });

    test('cannot follow an approval', async () => {
      const { id } = await review.approveSubmission((await sendSong()).id);
      await expect(review.rejectSubmission(id, 'Too late')).rejects.toMatchObject({ status: 409 });
    });
  });

  describe('a suggestion', () => {
    test('moves to the songs to add when it is accepted', async () => {
      const { id } = await review.approveSubmission((await sendSuggestion()).id);
      expect(await listQueueIds()).not.toContain(id);
      expect(await listQueueIds('accepted')).toContain(id);
    });

    test('is added when an editor later writes its song', async () => {
      const { id } = await review.approveSubmission((await sendSuggestion()).id);
      const songDraft = createTestDraft();
      const { status, songId } = await review.approveSubmission(id, { songDraft });
      expect([status, await catalog.getSong(songId)]).toMatchObject(['added', songDraft]);
    });

    test('is added when an editor links it to an existing song', async () => {
      const { id: songId } = await addSong();
      const suggestion = await review.approveSubmission((await sendSuggestion()).id, { songId });
      expect(suggestion).toMatchObject({ status: 'added', songId });
    });
  });

  describe('a correction', () => {
    /** Sends a correction, and then publishes another that changes "Morning" to "Daybreak". */
    async function sendStaleCorrection(oldText, newText) {
      const song = await addSong();
      const { id } = await sendCorrection(member.api, song, oldText, newText);
      await review.approveSubmission(
        (await sendCorrection(member.api, song, 'Morning', 'Daybreak')).id,
      );
      return { id, oldSong: song, currentSong: await catalog.getSong(song.id) };
    }

    test('changes only the fields that it states', async () => {
      const song = await addSong({
        artists: ['Band'],
        year: 1900,
        books: [{ name: 'Book', number: '7' }],
      });
      const { id, songDraft } = await sendCorrection(member.api, song, 'Evening', 'Twilight');
      await review.approveSubmission(id);
      expect(await catalog.getSong(song.id)).toEqual({
        ...song,
        body: songDraft.body,
        updatedAt: expect.any(String),
      });
    });

    test('is refused after a newer edit that the editor has not seen', async () => {
      const { id, oldSong } = await sendStaleCorrection('Evening', 'Twilight');
      await expect(review.approveSubmission(id)).rejects.toMatchObject(STALE_ERROR);
      const approval = { songDraft: oldSong, targetUpdatedAt: oldSong.updatedAt };
      await expect(review.approveSubmission(id, approval)).rejects.toMatchObject(STALE_ERROR);
    });

    test('is stale when it was written on an outdated copy of the song', async () => {
      const { oldSong } = await sendStaleCorrection('Evening', 'Twilight');
      const { id } = await sendSong({
        targetSongId: oldSong.id,
        baseDraft: oldSong,
        songDraft: { ...oldSong, year: 1900 },
      });
      await expect(review.approveSubmission(id)).rejects.toMatchObject(STALE_ERROR);
    });

    test('is merged with a newer edit that the editor has seen', async () => {
      const { id, currentSong } = await sendStaleCorrection('Evening', 'Twilight');
      await review.approveSubmission(id, { targetUpdatedAt: currentSong.updatedAt });
      expect((await catalog.getSong(currentSong.id)).body).toMatch(/Daybreak\nTwilight$/);
    });

    test("needs the editor's own version when it conflicts with a newer edit", async () => {
      const { id, currentSong } = await sendStaleCorrection('Morning', 'Sunrise');
      const approval = { targetUpdatedAt: currentSong.updatedAt };
      await expect(review.approveSubmission(id, approval)).rejects.toMatchObject(STALE_ERROR);
      const songDraft = createTestDraft();
      await review.approveSubmission(id, { ...approval, songDraft });
      expect(await catalog.getSong(currentSong.id)).toMatchObject(songDraft);
    });
  });

  describe('a reported setlist', () => {
    const addReportedSetlist = async () =>
      createReportedSetlist(() => getBackend().signIn(), (await addSong()).id);

    test('joins the queue with the reasons given', async () => {
      const { id } = await addReportedSetlist();
      const item = (await review.listItems()).items.find((candidate) => candidate.id === id);
      expect(item).toMatchObject({ kind: 'setlist', reasons: Array(5).fill('Advertising') });
    });

    test('is public again once it is restored', async () => {
      const { id } = await addReportedSetlist();
      await review.restoreSetlist(id);
      expect(await member.api.community.getSetlist(id)).toMatchObject({ id });
    });

    test('leaves the queue and stays hidden once it is unpublished', async () => {
      const { id } = await addReportedSetlist();
      await review.unpublishSetlist(id);
      expect(await listQueueIds('setlist')).not.toContain(id);
      await expect(member.api.community.getSetlist(id)).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('deleting an account', () => {
    test('removes its suggestions and pending contributions', async () => {
      const ids = [(await sendSuggestion()).id, (await sendSong()).id];
      await member.api.account.deleteAccount();
      for (const id of ids)
        await expect(review.getDetail(id)).rejects.toMatchObject({ status: 404 });
    });

    test('leaves its approved songs, without attribution', async () => {
      await member.api.account.updateProfile({ displayName: 'Meera Joseph' });
      const { songId } = await review.approveSubmission((await sendSong()).id);
      await member.api.account.deleteAccount();
      expect(JSON.stringify(await catalog.getSong(songId))).not.toMatch(
        new RegExp(`Meera|${member.user.id}`),
      );
    });
  });
});
