import { expect } from 'vitest';

export async function getBaseVersion(curation, { id }) {
  return { baseUpdatedAt: (await curation.getSong(id)).song.updatedAt };
}

export async function hideSong(curation, record) {
  return curation.hideSong(record.id, await getBaseVersion(curation, record));
}

export async function restoreSong(curation, record, permission?: string) {
  return curation.restoreSong(record.id, {
    ...(await getBaseVersion(curation, record)),
    permission,
  });
}

/** The published song is `record`, with nothing merged into it. */
export async function expectUnchanged(catalog, record) {
  expect(await catalog.getSong(record.id)).toMatchObject({ ...record, variantLines: [] });
}
