import type { LanguageDownload } from '@stuti/types';
import type { StoredLanguage } from '@/services/downloads/download-database';
import type { DownloadActivity, DownloadState } from '@/services/downloads/download-manager';

type DownloadStatus = 'available' | 'downloading' | 'paused' | 'ready' | 'outdated' | 'updating';

/** One row of the Downloads screen. */
export interface DownloadItem {
  language: string;
  status: DownloadStatus;
  storedCount: number;
  /** The server's counts, absent while it is unreachable. */
  offer?: LanguageDownload;
  error?: unknown;
}

function getStatus(
  stored?: StoredLanguage,
  offer?: LanguageDownload,
  activity?: DownloadActivity,
): DownloadStatus {
  if (activity?.status === 'running') return stored?.isComplete ? 'updating' : 'downloading';
  if (!stored) return 'available';
  if (!stored.isComplete) return 'paused';
  return offer && offer.latestCursor > stored.cursor ? 'outdated' : 'ready';
}

/** Joins the server's languages with the device's, and puts the user's own languages first. */
export function listDownloadItems(
  offers: LanguageDownload[],
  state: DownloadState,
  preferredLanguages: string[],
): DownloadItem[] {
  const storedLanguages = state.languages ?? [];
  const languages = new Set([...offers, ...storedLanguages].map((entry) => entry.language));
  const getPriority = (language: string): number => Number(preferredLanguages.includes(language));
  return [...languages]
    .sort((left, right) => getPriority(right) - getPriority(left))
    .map((language) => {
      const offer = offers.find((entry) => entry.language === language);
      const stored = storedLanguages.find((entry) => entry.language === language);
      const activity = state.activities[language];
      const status = getStatus(stored, offer, activity);
      return {
        language,
        status,
        storedCount: stored?.songCount ?? 0,
        offer,
        error: activity?.error,
      };
    });
}
