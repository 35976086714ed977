import { constants } from 'node:zlib';
import compression from 'compression';
import type { RequestHandler } from 'express';

// A smaller response arrives in one round trip either way, and compressing it delays it.
const MIN_COMPRESSED_SIZE = '4kb';
// Brotli's default window of 22 bits costs megabytes for each response in progress.
const BROTLI_WINDOW_BITS = 18;

export function createResponseCompression(): RequestHandler {
  return compression({
    threshold: MIN_COMPRESSED_SIZE,
    brotli: { params: { [constants.BROTLI_PARAM_LGWIN]: BROTLI_WINDOW_BITS } },
  });
}
