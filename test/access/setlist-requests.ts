import type { SetlistVisibility } from '@stuti/types';
import type { AccessContext } from './access-row';

async function prepareSetlist({ owner, createSong }: AccessContext, visibility: SetlistVisibility) {
  const items = [{ songId: await createSong() }];
  const { id } = await owner.api.userData.createSetlist({ name: 'Sunday', visibility, items });
  return { params: { id } };
}

export function preparePublicSetlist(context: AccessContext) {
  return prepareSetlist(context, 'public');
}

export function preparePrivateSetlist(context: AccessContext) {
  return prepareSetlist(context, 'private');
}
