import type { Song } from '@stuti/types';
import { createStore } from 'zustand/vanilla';
import type { DownloadApi } from '../api/download-api';
import type { KeyValueStorage } from '../storage/key-value-storage';
import type { StoredLanguage } from './download-database';
import type { DownloadStore } from './download-store';

// A copy of the store's language list, so that a device without downloads never loads SQLite.
const LANGUAGES_KEY = 'stuti:device:downloads:v1';

interface DownloadDependencies {
  api: DownloadApi;
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
  getStore(): Promise<DownloadStore>;
}

export interface DownloadActivity {
  status: 'running' | 'failed';
  error?: unknown;
}

export interface DownloadState {
  /** Null until it is read from storage. */
  languages: StoredLanguage[] | null;
  activities: Record<string, DownloadActivity | undefined>;
}

/** Downloads, updates and removes whole languages. */
export class DownloadManager {
  readonly state = createStore<DownloadState>(() => ({ languages: null, activities: {} }));
  private readonly transfers = new Map<
    string,
    { controller: AbortController; completion: Promise<void> }
  >();

  constructor(private readonly dependencies: DownloadDependencies) {}

  getStore(): Promise<DownloadStore> {
    return this.dependencies.getStore();
  }

  /** Reads storage on every call, because another browser tab can change the list. */
  async listLanguages(): Promise<StoredLanguage[]> {
    const json = await this.dependencies.storage.getItem(LANGUAGES_KEY);
    const languages: StoredLanguage[] = JSON.parse(json ?? '[]');
    this.state.setState({ languages });
    return languages;
  }

  async findSong(id: string): Promise<Song | null> {
    const languages = await this.listLanguages();
    return languages.length > 0 ? (await this.getStore()).findSong(id) : null;
  }

  /** Starts, resumes or updates a language. A failure is reported in `state`, and never thrown. */
  downloadLanguage(language: string): Promise<void> {
    const runningTransfer = this.transfers.get(language);
    if (runningTransfer) return runningTransfer.completion;
    const controller = new AbortController();
    this.setActivity(language, { status: 'running' });
    const completion = this.runTransfer(language, controller.signal);
    this.transfers.set(language, { controller, completion });
    return completion;
  }

  async pauseDownload(language: string): Promise<void> {
    const transfer = this.transfers.get(language);
    transfer?.controller.abort();
    await transfer?.completion;
  }

  /** Fetches the changes of complete languages, and resumes downloads that a failure stopped. */
  async updateLanguages(): Promise<void> {
    const languages = await this.listLanguages();
    const failedEntries = Object.entries(this.state.getState().activities).filter(
      ([, activity]) => activity?.status === 'failed',
    );
    for (const [language] of failedEntries) await this.downloadLanguage(language);
    if (languages.length === 0) return;
    for (const { language, latestCursor } of await this.listLatestCursors(languages)) {
      // The user can remove a language while an earlier one is updating.
      const stored = this.state.getState().languages?.find((entry) => entry.language === language);
      if (stored?.isComplete && stored.cursor < latestCursor) await this.downloadLanguage(language);
    }
  }

  async removeLanguage(language: string): Promise<void> {
    await this.pauseDownload(language);
    const store = await this.getStore();
    await store.removeLanguage(language);
    this.setActivity(language, undefined);
    await this.copyLanguageList(store);
    await this.saveIndexWhenIdle();
  }

  async removeAllLanguages(): Promise<void> {
    const storedLanguages = (await this.listLanguages()).map((entry) => entry.language);
    for (const language of new Set([...this.transfers.keys(), ...storedLanguages])) {
      await this.removeLanguage(language);
    }
  }

  /** The server does not list a language whose songs are all hidden, yet it has removals to fetch. */
  private async listLatestCursors(
    languages: StoredLanguage[],
  ): Promise<{ language: string; latestCursor: number }[]> {
    const { items } = await this.dependencies.api.listLanguages();
    return languages.map(
      ({ language, songCount }) =>
        items.find((item) => item.language === language) ?? {
          language,
          latestCursor: songCount > 0 ? Infinity : 0,
        },
    );
  }

  private async runTransfer(language: string, signal: AbortSignal): Promise<void> {
    let activity: DownloadActivity | undefined;
    try {
      await this.transferChanges(language, signal);
    } catch (error) {
      if (!signal.aborted) activity = { status: 'failed', error };
    }
    this.transfers.delete(language);
    await this.saveIndexWhenIdle();
    if (!this.transfers.has(language)) this.setActivity(language, activity);
  }

  /** A failure loses nothing, because the store can build its index again. */
  private async saveIndexWhenIdle(): Promise<void> {
    if (this.transfers.size > 0) return;
    await this.getStore()
      .then((store) => store.saveIndex())
      .catch(console.warn);
  }

  private async transferChanges(language: string, signal: AbortSignal): Promise<void> {
    const store = await this.getStore();
    let cursor =
      (await store.listLanguages()).find((entry) => entry.language === language)?.cursor ?? 0;
    for (let hasMore = true; hasMore;) {
      if (signal.aborted) return;
      const changes = await this.dependencies.api.getChanges(language, cursor, signal);
      await store.applyChanges(language, changes);
      await this.copyLanguageList(store);
      ({ cursor, hasMore } = changes);
    }
  }

  private async copyLanguageList(store: DownloadStore): Promise<void> {
    const languages = await store.listLanguages();
    await this.dependencies.storage.setItem(LANGUAGES_KEY, JSON.stringify(languages));
    this.state.setState({ languages });
  }

  private setActivity(language: string, activity: DownloadActivity | undefined): void {
    this.state.setState(({ activities }) => ({
      activities: { ...activities, [language]: activity },
    }));
  }
}
