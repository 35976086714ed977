/** Bounds the work per song when thousands of songs share a line. */
export const MAX_SONGS_PER_HASH = 8;
const MAX_CANDIDATE_COUNT = 4;

/**
 * For each fingerprint, the ids of the stored or preceding songs that it is compared with.
 * `songIdsByHash` holds the stored songs, and receives the new ones.
 */
export function findCandidateIds(
  fingerprints: Map<string, number[]>,
  songIdsByHash: Map<number, string[]>,
): Map<string, string[]> {
  const candidateIds = new Map<string, string[]>();
  for (const [songId, hashes] of fingerprints) {
    const scores = new Map<string, number>();
    for (const hash of hashes) {
      const ids = songIdsByHash.get(hash) ?? [];
      // A hash that many songs share is weak evidence.
      for (const id of ids) scores.set(id, (scores.get(id) ?? 0) + 1 / ids.length);
      if (ids.length < MAX_SONGS_PER_HASH) songIdsByHash.set(hash, [...ids, songId]);
    }
    scores.delete(songId);
    const rankedIds = [...scores.keys()].sort(
      (left, right) => scores.get(right)! - scores.get(left)!,
    );
    candidateIds.set(songId, rankedIds.slice(0, MAX_CANDIDATE_COUNT));
  }
  return candidateIds;
}
