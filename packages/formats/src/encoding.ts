import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import { createUnsupportedError } from './song-file-error';

// A song is too short a sample to tell Windows-1252 from the other single-byte encodings.
// Only "UTF-16" reads a byte order mark. Without it, Indic text gets the wrong byte order.
const DETECTION_OPTIONS = {
  detectEncodings: ['ascii', 'UTF-8', 'UTF-16', 'UTF-16LE', 'UTF-16BE', 'windows-1252'],
};

function getEncoding(bytes: Uint8Array): string {
  const { encoding } = detect(bytes, DETECTION_OPTIONS);
  if (!encoding) throw createUnsupportedError();
  // Only the start of a large file is sampled, and UTF-8 is a superset of ASCII.
  return encoding === 'ascii' ? 'utf-8' : encoding;
}

export function isText(bytes: Uint8Array): boolean {
  return detect(bytes, DETECTION_OPTIONS).encoding !== null;
}

export function decodeText(bytes: Uint8Array): string {
  return iconv.decode(Buffer.from(bytes), getEncoding(bytes));
}

/** Decodes a stream in the encoding of `sample`, its first bytes. */
export async function* decodeChunks(
  chunks: AsyncIterable<Buffer>,
  sample: Uint8Array,
): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(getEncoding(sample));
  for await (const chunk of chunks) yield decoder.write(chunk);
  yield decoder.end() ?? '';
}
