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

/** The sound codes and the inverted index of one field of every song, addressed by slot. */
export class TextIndex {
  private readonly segments: IndexSegment[];
  private readonly pendingTexts = new Map<number, Uint8Array>();

  /** @param segmentBytes The result of `serialize`. */
  constructor(
    private readonly options: TermOptions,
    segmentBytes: Uint8Array[] = [],
  ) {
    this.segments = segmentBytes.map((bytes) => readSegment(bytes, options));
  }

  /** `slot` is one that was set before, or the next after those. */
  setText(slot: number, text: string): void {
    this.pendingTexts.set(slot, text ? encodeSounds(text) : EMPTY_TEXT);
    if (this.pendingTexts.size >= SEGMENT_SIZE) this.flush();
  }

  getSounds(slot: number): Uint8Array {
    const pendingText = this.pendingTexts.get(slot);
    if (pendingText) return pendingText;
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

  /** Rebuilds the segments that have pending texts. */
  private flush(): void {
    const slots = [...this.pendingTexts.keys()];
    for (const segmentIndex of new Set(slots.map((slot) => Math.floor(slot / SEGMENT_SIZE)))) {
      const texts = Array.from({ length: SEGMENT_SIZE }, (_, textIndex) =>
        this.getSounds(segmentIndex * SEGMENT_SIZE + textIndex),
      );
      this.segments[segmentIndex] = buildSegment(texts, this.options);
    }
    this.pendingTexts.clear();
  }
}
