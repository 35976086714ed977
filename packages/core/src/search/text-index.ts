import type { TextRange } from '@stuti/types';
import { MAX_TEXT_SOUND_COUNT } from './align-pattern';
import { encodeSounds } from './encode-sounds';
import type { TermOptions } from './extract-terms';
import { findCandidates, type CandidateOptions } from './find-candidates';
import {
  buildSegment,
  getSegmentText,
  readSegment,
  SEGMENT_SIZE,
  type IndexSegment,
} from './index-segment';
import type { SearchQuery } from './search-query';

const EMPTY_TEXT = new Uint8Array(0);

function areEqual(left: Uint8Array, right: Uint8Array): boolean {
  return left.length === right.length && left.every((code, index) => code === right[index]);
}

/** The sound codes and the inverted index of one field of every song, addressed by slot. */
export class TextIndex {
  private readonly segments: IndexSegment[];
  // Pending texts share one buffer, because a buffer for each fragments the process's memory.
  private pendingSounds = new Uint8Array(0);
  private pendingLength = 0;
  private readonly pendingRanges = new Map<number, TextRange>();

  /** @param segmentBytes The result of `serialize`. */
  constructor(
    private readonly options: TermOptions,
    segmentBytes: Uint8Array[] = [],
  ) {
    this.segments = segmentBytes.map((bytes) => readSegment(bytes, options));
  }

  setText(slot: number, text: string): void {
    const sounds = text ? encodeSounds(text).subarray(0, MAX_TEXT_SOUND_COUNT) : EMPTY_TEXT;
    // An edit to a song's key or topics leaves its texts, and so their segments, as they are.
    if (areEqual(sounds, this.getSounds(slot))) return;
    const range = { start: this.pendingLength, end: this.pendingLength + sounds.length };
    if (range.end > this.pendingSounds.length) {
      const largerBuffer = new Uint8Array(2 * range.end);
      largerBuffer.set(this.pendingSounds);
      this.pendingSounds = largerBuffer;
    }
    this.pendingSounds.set(sounds, range.start);
    this.pendingLength = range.end;
    this.pendingRanges.set(slot, range);
    // Flushing at the end of a segment builds each segment once during a bulk load.
    const isSegmentEnd = (slot + 1) % SEGMENT_SIZE === 0;
    if (isSegmentEnd || this.pendingRanges.size >= SEGMENT_SIZE) this.flush();
  }

  getSounds(slot: number): Uint8Array {
    const range = this.pendingRanges.get(slot);
    if (range) return this.pendingSounds.subarray(range.start, range.end);
    const segment = this.segments[Math.floor(slot / SEGMENT_SIZE)];
    return segment ? getSegmentText(segment, slot % SEGMENT_SIZE) : EMPTY_TEXT;
  }

  findCandidates(query: SearchQuery, options: CandidateOptions): number[] {
    this.flush();
    return findCandidates(this.segments, query, this.options, options);
  }

  serialize(): Uint8Array[] {
    this.flush();
    return this.segments.map((segment) => segment.bytes);
  }

  /** Builds the segments that have pending texts, and any missing ones before them. */
  private flush(): void {
    const slots = [...this.pendingRanges.keys()];
    const changedIndexes = new Set(slots.map((slot) => Math.floor(slot / SEGMENT_SIZE)));
    const lastChangedIndex = Math.max(...changedIndexes);
    for (let segmentIndex = 0; segmentIndex <= lastChangedIndex; segmentIndex++) {
      if (this.segments[segmentIndex] && !changedIndexes.has(segmentIndex)) continue;
      const texts = Array.from({ length: SEGMENT_SIZE }, (_, textIndex) =>
        this.getSounds(segmentIndex * SEGMENT_SIZE + textIndex),
      );
      this.segments[segmentIndex] = buildSegment(texts, this.options);
    }
    this.pendingRanges.clear();
    this.pendingLength = 0;
  }
}
