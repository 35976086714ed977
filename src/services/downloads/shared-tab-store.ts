import { Tab } from 'tab-election';
import type { DownloadStore } from './download-store';
import { openSqliteStore } from './open-sqlite-store';

/**
 * SQLite locks its files for as long as the tab that opened them lives. So one elected tab opens
 * the store, every tab calls that one, and another takes over when it closes.
 */
export function createSharedTabStore(): DownloadStore {
  // Without this request, a browser that is short of space may delete the downloads.
  navigator.storage.persist().catch(console.warn);
  const tab = new Tab('stuti-downloads');
  // Leadership lasts as long as the tab, so this settles only when the store fails to open.
  const openFailure = new Promise<never>((_resolve, reject) => {
    tab.waitForLeadership(openSqliteStore).catch(reject);
  });

  function createRemoteMethod<Result>(
    name: keyof DownloadStore,
  ): (...values: unknown[]) => Promise<Result> {
    return (...values) => Promise.race([tab.call<Result>(name, ...values), openFailure]);
  }

  return {
    listLanguages: createRemoteMethod('listLanguages'),
    applyChanges: createRemoteMethod('applyChanges'),
    removeLanguage: createRemoteMethod('removeLanguage'),
    saveIndex: createRemoteMethod('saveIndex'),
    findSong: createRemoteMethod('findSong'),
    listSongs: createRemoteMethod('listSongs'),
    getFacets: createRemoteMethod('getFacets'),
  };
}
