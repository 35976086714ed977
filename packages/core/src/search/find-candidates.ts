import { extractTerms, MAX_TERMS_PER_SOUND, type TermOptions } from './extract-terms';
import { SEGMENT_SIZE, type IndexSegment } from './index-segment';
import { MAX_PATTERN_LENGTH, type SearchQuery } from './search-query';

/** Terms vote from the rarest on, until this many postings per text have been read. */
const POSTINGS_PER_TEXT = 1;
/** A text with less than this share of the best score is not a candidate. */
const MIN_SCORE_SHARE = 0.3;

export interface CandidateOptions {
  limit: number;
  allowedSlots: { has(slot: number): boolean };
}

// Both buffers are reused, because allocating them takes a large share of a query's time.
const termBuffer = new Int32Array(MAX_TERMS_PER_SOUND * MAX_PATTERN_LENGTH);
let scoreBuffer = new Uint16Array(0);

function listQueryTerms(query: SearchQuery, options: TermOptions): number[] {
  const terms = new Set<number>();
  for (const sounds of query.lookupTexts) {
    const termCount = extractTerms(sounds, options, termBuffer);
    for (let index = 0; index < termCount; index++) terms.add(termBuffer[index]);
  }
  return [...terms];
}

function countPostings(segments: IndexSegment[], term: number): number {
  return segments.reduce(
    (sum, { termOffsets }) => sum + termOffsets[term + 1] - termOffsets[term],
    0,
  );
}

function addVotes(
  segments: IndexSegment[],
  term: number,
  weight: number,
  scores: Uint16Array,
): void {
  segments.forEach(({ termOffsets, postings }, segmentIndex) => {
    const firstSlot = segmentIndex * SEGMENT_SIZE;
    for (let index = termOffsets[term], end = termOffsets[term + 1]; index < end; index++) {
      scores[firstSlot + postings[index]] += weight;
    }
  });
}

/** Adds each term's inverse document frequency to the score of every text that has the term. */
function scoreTexts(segments: IndexSegment[], terms: number[], scores: Uint16Array): void {
  const termCounts = terms
    .map((term) => ({ term, count: countPostings(segments, term) }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => left.count - right.count);
  let postingCount = 0;
  for (const { term, count } of termCounts) {
    if (postingCount > POSTINGS_PER_TEXT * scores.length) break;
    postingCount += count;
    addVotes(segments, term, 1 + Math.round(Math.log2(scores.length / count)), scores);
  }
}

/** Selects the highest scores by bucket sort, discarding a bucket once it cannot make the limit. */
function selectBestSlots(scores: Uint16Array, { limit, allowedSlots }: CandidateOptions): number[] {
  const slotsByScore: number[][] = [];
  let minScore = 1;
  let slotCount = 0;
  for (let slot = 0; slot < scores.length; slot++) {
    const score = scores[slot];
    if (score < minScore || !allowedSlots.has(slot)) continue;
    (slotsByScore[score] ??= []).push(slot);
    slotCount++;
    while (slotCount >= limit || minScore < MIN_SCORE_SHARE * score) {
      slotCount -= slotsByScore[minScore++]?.length ?? 0;
    }
  }
  const bestBuckets = slotsByScore.slice(minScore - 1);
  return bestBuckets.reduceRight((slots, bucket) => slots.concat(bucket), []).slice(0, limit);
}

/** Lists the slots of the texts that share the most terms with the query, best first. */
export function findCandidates(
  segments: IndexSegment[],
  query: SearchQuery,
  termOptions: TermOptions,
  options: CandidateOptions,
): number[] {
  const slotCount = segments.length * SEGMENT_SIZE;
  if (scoreBuffer.length < slotCount) scoreBuffer = new Uint16Array(slotCount);
  const scores = scoreBuffer.subarray(0, slotCount).fill(0);
  scoreTexts(segments, listQueryTerms(query, termOptions), scores);
  return selectBestSlots(scores, options);
}
