import { extractTerms, MAX_TERMS_PER_SOUND, type TermOptions } from './extract-terms';

/** A change to one text rebuilds its segment, so this bounds the cost of an update. */
export const SEGMENT_SIZE = 2048;

/** An immutable inverted index over SEGMENT_SIZE texts. The arrays are views of `bytes`. */
export interface IndexSegment {
  bytes: Uint8Array;
  textOffsets: Uint32Array;
  /** For each term, where its postings start. */
  termOffsets: Uint32Array;
  /** Indexes of texts within the segment. */
  postings: Uint16Array;
  sounds: Uint8Array;
}

function getOffsetCount(options: TermOptions): number {
  return SEGMENT_SIZE + 1 + 2 ** options.hashBits + 1;
}

/** Reads a segment in place. `bytes` must start at offset 0 of its buffer. */
export function readSegment(bytes: Uint8Array, options: TermOptions): IndexSegment {
  const offsets = new Uint32Array(bytes.buffer, 0, getOffsetCount(options));
  const postings = new Uint16Array(bytes.buffer, offsets.byteLength, offsets[offsets.length - 1]);
  return {
    bytes,
    textOffsets: offsets.subarray(0, SEGMENT_SIZE + 1),
    termOffsets: offsets.subarray(SEGMENT_SIZE + 1),
    postings,
    sounds: bytes.subarray(offsets.byteLength + postings.byteLength),
  };
}

export function getSegmentText(segment: IndexSegment, textIndex: number): Uint8Array {
  return segment.sounds.subarray(
    segment.textOffsets[textIndex],
    segment.textOffsets[textIndex + 1],
  );
}

// Every build reuses this buffer, so the result of `listDistinctTerms` lasts until the next call.
let termBuffer = new Int32Array(0);

/** Lists the distinct terms of each text, and adds one to `textCounts` for each. */
function listDistinctTerms(
  texts: Uint8Array[],
  options: TermOptions,
  textCounts: Uint32Array,
): Int32Array[] {
  let usedCount = 0;
  const lastTextIndexes = new Int16Array(textCounts.length).fill(-1);
  return texts.map((text, textIndex) => {
    const requiredLength = usedCount + MAX_TERMS_PER_SOUND * (text.length + 1);
    if (termBuffer.length < requiredLength) termBuffer = new Int32Array(2 * requiredLength);
    const terms = termBuffer.subarray(usedCount);
    const termCount = extractTerms(text, options, terms);
    let distinctCount = 0;
    for (let index = 0; index < termCount; index++) {
      const term = terms[index];
      if (lastTextIndexes[term] === textIndex) continue;
      lastTextIndexes[term] = textIndex;
      textCounts[term]++;
      terms[distinctCount++] = term;
    }
    usedCount += distinctCount;
    return terms.subarray(0, distinctCount);
  });
}

/** Builds a segment from exactly SEGMENT_SIZE texts, by a counting sort of their terms. */
export function buildSegment(texts: Uint8Array[], options: TermOptions): IndexSegment {
  const offsets = new Uint32Array(getOffsetCount(options));
  const termEnds = offsets.subarray(SEGMENT_SIZE + 1);
  const termsByText = listDistinctTerms(texts, options, termEnds);
  for (let term = 1; term < termEnds.length; term++) termEnds[term] += termEnds[term - 1];
  texts.forEach((text, textIndex) => (offsets[textIndex + 1] = offsets[textIndex] + text.length));

  const postingByteCount = Uint16Array.BYTES_PER_ELEMENT * termEnds[termEnds.length - 1];
  const bytes = new Uint8Array(offsets.byteLength + postingByteCount + offsets[SEGMENT_SIZE]);
  bytes.set(new Uint8Array(offsets.buffer));
  const segment = readSegment(bytes, options);
  const { postings, termOffsets } = segment;
  termsByText.forEach((terms, textIndex) => {
    segment.sounds.set(texts[textIndex], offsets[textIndex]);
    // Filling each list backwards moves its offset from its end to its start.
    for (let index = 0; index < terms.length; index++)
      postings[--termOffsets[terms[index]]] = textIndex;
  });
  return segment;
}
