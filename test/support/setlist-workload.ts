import { randomUUID } from 'node:crypto';
import type { Setlist } from '@stuti/types';
import { createTestMember } from './test-member';

const ITEMS_PER_LISTED_SETLIST = 6;

interface WorkloadSize {
  setlistCount: number;
  itemCount: number;
}

/** Stores `setlistCount` setlists, and returns the calls whose SQL must not grow with the size. */
export async function prepareSetlistWorkload(
  server,
  songIds: string[],
  { setlistCount, itemCount }: WorkloadSize,
) {
  const createInput = (length: number) => ({
    id: randomUUID(),
    name: 'Sunday',
    items: Array.from({ length }, (_, index) => ({
      songId: songIds[index % songIds.length],
      keyOverride: 'A',
    })),
  });
  const { api: readerApi, user } = await createTestMember(server);
  const { api: writerApi } = await createTestMember(server);
  for (let count = 0; count < setlistCount; count += 1) {
    await readerApi.userData.createSetlist(createInput(ITEMS_PER_LISTED_SETLIST));
  }
  let setlist: Setlist = await writerApi.userData.createSetlist(createInput(itemCount));

  return {
    list: () => readerApi.userData.listSetlists(),
    download: () => readerApi.userData.sync({ userId: user.id, cursor: 0, edits: [] }),
    create: () => writerApi.userData.createSetlist(createInput(itemCount)),
    async update() {
      const items = setlist.items.map((item) => ({ ...item, note: randomUUID() })).reverse();
      setlist = await writerApi.userData.updateSetlist(setlist.id, { items });
    },
  };
}
