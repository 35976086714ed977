import type { Setlist } from '@stuti/types';

/** The most frequent language of the songs. The earlier song breaks a tie. */
export function getSetlistLanguage(
  { items }: Setlist,
  languagesBySongId: Map<string, string>,
): string | null {
  const counts = new Map<string, number>();
  for (const { songId } of items) {
    const language = languagesBySongId.get(songId);
    if (language) counts.set(language, (counts.get(language) ?? 0) + 1);
  }
  const highestCount = Math.max(...counts.values());
  return [...counts.keys()].find((language) => counts.get(language) === highestCount) ?? null;
}
