import { randomUUID } from 'node:crypto';
import { AppProviders } from '@/features/shell/AppProviders';
import { RootNavigator } from '@/features/shell/RootNavigator';
import { SyncManager } from '@/features/sync/SyncManager';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { renderScreen } from './render-screen';

function LayoutWithSync() {
  return (
    <AppProviders>
      <SyncManager />
      <RootNavigator />
    </AppProviders>
  );
}

/** Renders `element` for a member, with sync running. `prepareAccount` gets their API and the backend. */
export async function renderWithSync(element, prepareAccount?, params?) {
  const { services } = await renderScreen(element, {
    role: 'member',
    params,
    routes: { _layout: LayoutWithSync },
    prepare: (backend) => prepareAccount?.(backend.services.api.userData, backend),
  });
  return services.api.userData;
}

/** The account holds the setlist "Sunday", whose id is the route's `id` parameter. */
export async function renderWithSetlist(element, fields = {}) {
  const id = randomUUID();
  const items = SAMPLE_SONGS.slice(0, 2).map((song) => ({ songId: song.id }));
  const input = { id, name: 'Sunday', items, ...fields };
  const api = await renderWithSync(element, ({ createSetlist }) => createSetlist(input), { id });
  return { id, api, getStoredSetlist: () => api.getSetlist(id) };
}
