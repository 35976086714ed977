import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DownloadApi } from '../api/download-api';
import { useServices } from '../services';
import { getOrCreate } from '../util/get-or-create';
import { DownloadManager } from './download-manager';
import { getDownloadStore } from './get-download-store';

// A manager outlives its screens, so that a download continues while the user reads a song.
const managers = new WeakMap<DownloadApi, DownloadManager>();

function getDownloadManager(api: DownloadApi): DownloadManager {
  return getOrCreate(
    managers,
    api,
    () => new DownloadManager({ api, storage: AsyncStorage, getStore: getDownloadStore }),
  );
}

export function useDownloadManager(): DownloadManager {
  return getDownloadManager(useServices().api.downloads);
}
