import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@stuti/core/api/paging';
import { describe, expect, test } from 'vitest';
import { createTestSongRecord } from '../support/test-song';
import { describeContract } from './backends';

const NOT_FOUND = { status: 404 };

describeContract('community', (getBackend) => {
  const getGuestCommunity = () => getBackend().guestApi.community;

  /** Tests that read the list give their setlists a language of their own, and filter by it. */
  async function publishSetlist({ language = 'en', ...fields } = {}) {
    const song = createTestSongRecord({ language });
    await getBackend().addSongs([song]);
    const owner = await getBackend().signIn();
    const items = [{ songId: song.id, keyOverride: 'A', note: 'Item note', order: ['verse 1'] }];
    const input = { name: 'Sunday', notes: 'Set note', visibility: 'public', items, ...fields };
    const { id } = await owner.api.userData.createSetlist(input);
    return { id, input, owner, song };
  }

  async function copyAsNewMember(setlistId: string) {
    const { api } = await getBackend().signIn();
    return api.community.copySetlist(setlistId);
  }

  async function reportAsNewMembers(setlistId: string, memberCount: number) {
    const members = await Promise.all(
      Array.from({ length: memberCount }, () => getBackend().signIn()),
    );
    await Promise.all(members.map(({ api }) => api.community.reportSetlist(setlistId)));
  }

  async function listIds(query: object) {
    const { items } = await getGuestCommunity().listSetlists(query);
    return items.map((setlist) => setlist.id);
  }

  async function getCopyCount(setlistId: string) {
    return (await getGuestCommunity().getSetlist(setlistId)).copyCount;
  }

  describe('list', () => {
    test('holds only public setlists in the chosen languages', async () => {
      const { id } = await publishSetlist({ language: 'ta' });
      await publishSetlist({ language: 'ta', visibility: 'private' });
      await publishSetlist({ language: 'te' });
      expect(await listIds({ lang: ['ta', 'ml'] })).toEqual([id]);
    });

    test('starts with the newest setlist', async () => {
      const older = await publishSetlist({ language: 'hi' });
      const newer = await publishSetlist({ language: 'hi' });
      expect(await listIds({ lang: ['hi'] })).toEqual([newer.id, older.id]);
    });

    test('sorts by copy count on request', async () => {
      const older = await publishSetlist({ language: 'mr' });
      const newer = await publishSetlist({ language: 'mr' });
      await copyAsNewMember(older.id);
      expect(await listIds({ lang: ['mr'], sort: 'copied' })).toEqual([older.id, newer.id]);
    });

    test('continues on the next page', async () => {
      const { id, input, owner } = await publishSetlist({ language: 'ne' });
      for (let index = 0; index < PAGE_SIZE; index++) await owner.api.userData.createSetlist(input);
      const page = await getGuestCommunity().listSetlists({ lang: ['ne'], page: 2 });
      expect(page).toMatchObject({ items: [{ id }], total: PAGE_SIZE + 1, page: 2 });
    });

    test("gives the owner's display name and the first songs", async () => {
      const { owner, song } = await publishSetlist({ language: 'kn' });
      await owner.api.account.updateProfile({ displayName: 'Asha' });
      const { items } = await getGuestCommunity().listSetlists({ lang: ['kn'] });
      expect(items).toMatchObject([
        { ownerName: 'Asha', itemCount: 1, firstSongs: [{ title: song.title }] },
      ]);
    });

    test.each([{ sort: 'name' }, { page: -1 }, { page: 1e30 }, { lang: ["'"] }])(
      'refuses the query %j',
      async (query) => {
        await expect(listIds(query)).rejects.toMatchObject({ status: 400 });
      },
    );
  });

  describe.each([
    { sharesNotes: false, expected: { notes: '', items: [{ note: '' }] } },
    { sharesNotes: true, expected: { notes: 'Set note', items: [{ note: 'Item note' }] } },
  ])('notes follow sharesNotes = $sharesNotes', ({ sharesNotes, expected }) => {
    test('in the community', async () => {
      const { id } = await publishSetlist({ sharesNotes });
      expect(await getGuestCommunity().getSetlist(id)).toMatchObject(expected);
    });

    test('in a copy', async () => {
      const { id } = await publishSetlist({ sharesNotes });
      expect(await copyAsNewMember(id)).toMatchObject(expected);
    });

    test('behind a private link', async () => {
      const { id, owner } = await publishSetlist({ sharesNotes });
      const { token } = await owner.api.community.createLink(id);
      expect(await getGuestCommunity().getLinkedSetlist(token)).toMatchObject(expected);
    });
  });

  describe('copy', () => {
    test("is the copier's private setlist, with the keys and section orders", async () => {
      const { id, song } = await publishSetlist();
      const { api, user } = await getBackend().signIn();
      const copy = await api.community.copySetlist(id);
      expect(await api.userData.getSetlist(copy.id)).toMatchObject({
        ownerId: user.id,
        visibility: 'private',
        copiedFromId: id,
        items: [{ songId: song.id, keyOverride: 'A', order: ['verse 1'] }],
      });
    });

    test('counts once when it is retried, even simultaneously', async () => {
      const { id } = await publishSetlist();
      const { api } = await getBackend().signIn();
      const copyId = randomUUID();
      await Promise.all(Array.from({ length: 5 }, () => api.community.copySetlist(id, copyId)));
      expect(await getCopyCount(id)).toBe(1);
    });

    test('by the owner does not count', async () => {
      const { id, owner } = await publishSetlist();
      await owner.api.community.copySetlist(id);
      expect(await getCopyCount(id)).toBe(0);
    });

    test("cannot take the id of another member's setlist", async () => {
      const { id } = await publishSetlist();
      const { api } = await getBackend().signIn();
      await expect(api.community.copySetlist(id, id)).rejects.toMatchObject({ status: 409 });
      expect(await getCopyCount(id)).toBe(0);
    });
  });

  describe('reports', () => {
    test('one member reporting five times hides nothing', async () => {
      const { id, owner } = await publishSetlist();
      const { api } = await getBackend().signIn();
      await Promise.all(Array.from({ length: 5 }, () => api.community.reportSetlist(id)));
      expect((await owner.api.userData.getSetlist(id)).reportCount).toBe(1);
      expect(await listIds({})).toContain(id);
    });

    test('the fifth member to report a setlist hides it', async () => {
      const { id } = await publishSetlist();
      await reportAsNewMembers(id, 4);
      expect(await listIds({})).toContain(id);
      await reportAsNewMembers(id, 1);
      expect(await listIds({})).not.toContain(id);
    });

    test('a hidden setlist cannot be copied', async () => {
      const { id } = await publishSetlist();
      await reportAsNewMembers(id, 5);
      await expect(copyAsNewMember(id)).rejects.toMatchObject(NOT_FOUND);
    });

    test('publishing again leaves a setlist hidden', async () => {
      const { id, owner } = await publishSetlist();
      await reportAsNewMembers(id, 5);
      await owner.api.userData.updateSetlist(id, { visibility: 'private' });
      await owner.api.userData.updateSetlist(id, { visibility: 'public' });
      await expect(getGuestCommunity().getSetlist(id)).rejects.toMatchObject(NOT_FOUND);
    });
  });

  describe('private link', () => {
    async function createLinkedSetlist() {
      const setlist = await publishSetlist({ visibility: 'private' });
      const { token } = await setlist.owner.api.community.createLink(setlist.id);
      return { ...setlist, token };
    }

    test('shows a guest the current songs and keys', async () => {
      const { id, owner, song, token } = await createLinkedSetlist();
      await owner.api.userData.updateSetlist(id, {
        items: [{ songId: song.id, keyOverride: 'Bb' }],
      });
      const { items } = await getGuestCommunity().getLinkedSetlist(token);
      expect(items).toMatchObject([{ keyOverride: 'Bb', song: { title: song.title } }]);
    });

    test('stays the same when it is created again', async () => {
      const { id, owner, token } = await createLinkedSetlist();
      expect(await owner.api.community.createLink(id)).toEqual({ token });
    });

    test('stays revoked after a new link is created', async () => {
      const { id, owner, token } = await createLinkedSetlist();
      await owner.api.community.revokeLink(id);
      await owner.api.community.createLink(id);
      await expect(getGuestCommunity().getLinkedSetlist(token)).rejects.toMatchObject(NOT_FOUND);
    });

    test("ends with its owner's account", async () => {
      const { owner, token } = await createLinkedSetlist();
      await owner.api.account.deleteAccount();
      await expect(getGuestCommunity().getLinkedSetlist(token)).rejects.toMatchObject(NOT_FOUND);
    });
  });
});
