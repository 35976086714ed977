import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestSongRecord } from '../support/test-song';
import { createTestDraft } from '../support/test-submission';
import { describeContract } from './backends';

const ENGLISH_SONG = createTestSongRecord({
  title: 'Lantern on the Water',
  altTitles: ['Harbour Hymn'],
  artists: ['Riverbank Band'],
  year: 2019,
});
const HINDI_SONG = createTestSongRecord({
  title: 'भोर की पहली किरण',
  language: 'hi',
  artists: ['अनिल कुमार'],
});
const TAMIL_SONG = createTestSongRecord({ title: 'விடியும் வேளையில் பாடுவேன்', language: 'ta' });
const SUBTITLED_SONG = createTestSongRecord({ title: 'The Meadow (Where Flocks Lie Down)' });

describeContract('submissions', (getBackend) => {
  const signIn = async () => (await getBackend().signIn()).api.submissions;
  const lookUpSong = (query) => getBackend().guestApi.submissions.lookUpSong(query);
  const sendSuggestions = (submissions, count) =>
    Array.from({ length: count }, (_, index) =>
      submissions.createSuggestion({ title: `Song ${index}` }),
    );

  beforeAll(() => getBackend().addSongs([ENGLISH_SONG, HINDI_SONG, TAMIL_SONG, SUBTITLED_SONG]));

  describe('lookup', () => {
    test('a known title gives its artist and year', async () => {
      expect(await lookUpSong({ title: ENGLISH_SONG.title })).toMatchObject({
        artist: 'Riverbank Band',
        year: 2019,
      });
    });

    test.each([
      ['other case and punctuation', 'LANTERN, on the water!', 'riverbank band', ENGLISH_SONG],
      ['a subtitle added', 'Lantern on the Water (My Boat Is Home)', undefined, ENGLISH_SONG],
      ['an artist after a dash', 'Lantern on the Water - Riverbank Band', undefined, ENGLISH_SONG],
      ['its title as the subtitle', 'Homeward (Lantern on the Water)', undefined, ENGLISH_SONG],
      ['more of its first line', 'Lantern on the water, shining far away', undefined, ENGLISH_SONG],
      ['an article added', 'The Lantern on the Water', undefined, ENGLISH_SONG],
      ['its article and subtitle left out', 'Meadow', undefined, SUBTITLED_SONG],
      ['a typo', 'Lantren on the Water', undefined, ENGLISH_SONG],
      ['an alternative title', 'Harbor Hymn', undefined, ENGLISH_SONG],
      ['Hindi in Latin letters', 'bhor ki pehli kiran', 'Anil Kumar', HINDI_SONG],
      ['Tamil in Latin letters', 'vidiyum velaiyil paaduven', undefined, TAMIL_SONG],
      ['the beginning of a long title', 'vidiyum velaiyil', undefined, TAMIL_SONG],
      ['any artist, when the song names none', TAMIL_SONG.title, 'Village Choir', TAMIL_SONG],
    ])('a song matches with %s', async (_name, title, artist, song) => {
      expect((await lookUpSong({ title, artist })).matches).toMatchObject([{ id: song.id }]);
    });

    test.each([
      ['another artist', ENGLISH_SONG.title, 'Hilltop Choir'],
      ['one word of its title', 'Water', undefined],
      ['a title that differs in a word', 'Lantern on the Mountain', undefined],
      ['a short subtitle that is one of its words', 'Homeward (Water)', undefined],
      ['its first and last words', 'Lantern Water', undefined],
      ['a title without letters', '?!', undefined],
    ])('a song does not match %s', async (_name, title, artist) => {
      expect(await lookUpSong({ title, artist })).toEqual({
        artist: null,
        year: null,
        matches: [],
      });
    });
  });

  describe('suggestions', () => {
    test('a title is enough for a pending suggestion', async () => {
      const suggestion = await (await signIn()).createSuggestion({ title: ' New Song ' });
      expect(suggestion).toMatchObject({ title: 'New Song', artist: null, status: 'pending' });
    });

    test.each([' ', 'अ'.repeat(121)])(
      'a title outside 1 to 120 characters is refused',
      async (title) => {
        await expect((await signIn()).createSuggestion({ title })).rejects.toMatchObject({
          status: 400,
        });
      },
    );

    test('of 25 simultaneous suggestions, ten succeed and the others reach the daily limit', async () => {
      const submissions = await signIn();
      const results = await Promise.allSettled(sendSuggestions(submissions, 25));
      const errors = results.flatMap((result) => result.reason ?? []);
      expect(errors).toMatchObject(Array(15).fill({ status: 429, code: 'daily_limit' }));
      expect((await submissions.listSuggestions()).total).toBe(10);
    });

    test('a retry of the tenth suggestion succeeds', async () => {
      const submissions = await signIn();
      const suggestions = await Promise.all(sendSuggestions(submissions, 10));
      expect(await submissions.createSuggestion(suggestions[9])).toEqual(suggestions[9]);
    });

    test("another member's id does not reveal their suggestion", async () => {
      const { id } = await (await signIn()).createSuggestion({ title: 'Mine' });
      const request = (await signIn()).createSuggestion({ id, title: 'Theirs' });
      await expect(request).rejects.toMatchObject({ status: 400 });
    });
  });

  describe('contributions', () => {
    test('a title, a language and a body are enough for a pending contribution', async () => {
      const songDraft = createTestDraft();
      const contribution = await (await signIn()).createContribution({ songDraft });
      expect(contribution).toMatchObject({ songDraft, targetSongId: null, status: 'pending' });
    });

    test('of 52 simultaneous contributions, two reach the daily limit', async () => {
      const submissions = await signIn();
      const results = await Promise.allSettled(
        Array.from({ length: 52 }, () =>
          submissions.createContribution({ songDraft: createTestDraft() }),
        ),
      );
      const errors = results.flatMap((result) => result.reason ?? []);
      expect(errors).toMatchObject(Array(2).fill({ status: 429, code: 'contribution_limit' }));
    });

    test('a member at the limit of suggestions can still contribute', async () => {
      const submissions = await signIn();
      await Promise.all(sendSuggestions(submissions, 10));
      const contribution = await submissions.createContribution({ songDraft: createTestDraft() });
      expect(contribution.status).toBe('pending');
    });

    test('a pending contribution is not in the catalog', async () => {
      const songDraft = createTestDraft();
      await (await signIn()).createContribution({ songDraft });
      expect((await getBackend().guestApi.catalog.listSongs({ q: songDraft.title })).total).toBe(0);
    });

    test('simultaneous requests with one id make one record', async () => {
      const submissions = await signIn();
      const input = { id: randomUUID(), songDraft: createTestDraft() };
      await Promise.all([1, 2, 3].map(() => submissions.createContribution(input)));
      expect((await submissions.listSubmissions()).items).toMatchObject([{ id: input.id }]);
    });

    test('the error for a mistyped bracket names its line', async () => {
      const songDraft = createTestDraft({ body: '\n{verse 1}\n[G]One\n[C Two' });
      await expect((await signIn()).createContribution({ songDraft })).rejects.toMatchObject({
        status: 400,
        message: 'songDraft.body line 4 has "[" without "]"',
      });
    });

    test.each([
      ['no lyrics', { body: '{verse 1}\n[G] [C]' }],
      ['more than 20,000 characters', { body: 'a'.repeat(20_001) }],
      ['an unreadable key', { originalKey: 'H' }],
      ['a year before 1500', { year: 1499 }],
      ['no language', { language: undefined }],
    ])('a song with %s is refused', async (_name, fields) => {
      const request = (await signIn()).createContribution({ songDraft: createTestDraft(fields) });
      await expect(request).rejects.toMatchObject({ status: 400 });
    });

    test('a correction of an unknown song is refused', async () => {
      const input = { songDraft: createTestDraft(), targetSongId: randomUUID() };
      await expect((await signIn()).createContribution(input)).rejects.toMatchObject({
        status: 404,
      });
    });
  });

  describe('withdrawal', () => {
    let submissions, review;
    beforeEach(async () => {
      submissions = await signIn();
      ({ review } = (await getBackend().signIn('editor')).api);
    });

    const sendContribution = () => submissions.createContribution({ songDraft: createTestDraft() });

    test('a withdrawn submission leaves the review queue', async () => {
      const { total } = await review.listItems();
      await submissions.withdrawSubmission((await sendContribution()).id);
      expect((await review.listItems()).total).toBe(total);
    });

    test('a withdrawn contribution keeps its text for the member', async () => {
      const contribution = await sendContribution();
      await submissions.withdrawSubmission(contribution.id);
      expect(await submissions.getContribution(contribution.id)).toEqual({
        ...contribution,
        status: 'withdrawn',
      });
    });

    test('a repeated withdrawal succeeds', async () => {
      const { id } = await submissions.createSuggestion({ title: 'Mine' });
      await submissions.withdrawSubmission(id);
      expect(await submissions.withdrawSubmission(id)).toMatchObject({ status: 'withdrawn' });
    });

    test('a withdrawn suggestion still counts towards the daily limit', async () => {
      const [{ id }] = await Promise.all(sendSuggestions(submissions, 10));
      await submissions.withdrawSubmission(id);
      await expect(submissions.createSuggestion({ title: 'Eleventh' })).rejects.toMatchObject({
        code: 'daily_limit',
      });
    });

    test("another member's submission is not found", async () => {
      const { id } = await sendContribution();
      await expect((await signIn()).withdrawSubmission(id)).rejects.toMatchObject({ status: 404 });
    });

    test('an accepted suggestion cannot be withdrawn', async () => {
      const { id } = await submissions.createSuggestion({ title: 'Mine' });
      await review.approveSubmission(id);
      await expect(submissions.withdrawSubmission(id)).rejects.toMatchObject({
        code: 'already_reviewed',
      });
    });

    test('a withdrawn contribution cannot be approved', async () => {
      const { id } = await sendContribution();
      await submissions.withdrawSubmission(id);
      await expect(review.approveSubmission(id)).rejects.toMatchObject({
        code: 'submission_withdrawn',
      });
    });
  });

  test('a member lists only their own submissions, newest first', async () => {
    const submissions = await signIn();
    const suggestion = await submissions.createSuggestion({ title: 'Mine' });
    const contribution = await submissions.createContribution({ songDraft: createTestDraft() });
    await (await signIn()).createSuggestion({ title: 'Theirs' });
    expect(await submissions.listSubmissions()).toEqual({
      items: [contribution, suggestion],
      total: 2,
      page: 1,
    });
  });

  test("the account export holds the member's submissions", async () => {
    const { api } = await getBackend().signIn();
    const suggestion = await api.submissions.createSuggestion({ title: 'Mine' });
    expect((await api.account.exportAccount()).submissions).toEqual([suggestion]);
  });
});
