import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DownloadApi } from '../api/download-api';
import { useServices } from '../services';
import { DownloadManager } from './download-manager';
import { getDownloadStore } from './get-download-store';

// A manager outlives its screens, so that a download continues while the user reads a song.
const managers = new WeakMap<DownloadApi, DownloadManager>();

function getDownloadManager(api: DownloadApi): DownloadManager {
  if (!managers.has(api)) {
    managers.set(
      api,
      new DownloadManager({ api, storage: AsyncStorage, getStore: getDownloadStore }),
    );
  }
  return managers.get(api)!;
}

export function useDownloadManager(): DownloadManager {
  return getDownloadManager(useServices().api.downloads);
}
