import { Gunzip } from 'fflate';

import { assertFileSizeWithinLimit, MAX_FILE_SIZE_BYTES } from './file-size-limit';
import type { IncrementalTask } from '../incremental-task';

/** Small, because a chunk can unpack to a thousand times its size. */
const CHUNK_SIZE_BYTES = 1024;
/** fflate rereads an unfinished header at every chunk, so an endless one takes quadratic time. */
const MAX_CHUNKS_WITHOUT_OUTPUT = 128;

export const isGzipFile = (bytes: Uint8Array) => bytes[0] === 0x1f && bytes[1] === 0x8b;

const readDeclaredSize = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset).getUint32(bytes.length - 4, true);

/** Throws as soon as the output passes the size limit. A truncated archive gives what it holds. */
export function* unpackGzip(bytes: Uint8Array): IncrementalTask<Uint8Array> {
  const output = new Uint8Array(MAX_FILE_SIZE_BYTES);
  const declaredSizeBytes = readDeclaredSize(bytes);
  let sizeBytes = 0;
  let chunksWithoutOutput = 0;
  const stream = new Gunzip((chunk) => {
    assertFileSizeWithinLimit(sizeBytes + chunk.length);
    output.set(chunk, sizeBytes);
    sizeBytes += chunk.length;
    if (chunk.length > 0) chunksWithoutOutput = 0;
  });

  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    if (++chunksWithoutOutput > MAX_CHUNKS_WITHOUT_OUTPUT) {
      throw new Error(`The gzip stream stops producing output before offset ${offset}.`);
    }
    stream.push(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
    // The declared size is arbitrary in a truncated archive, so the ratio so far has to confirm it.
    const projectedSizeBytes = (sizeBytes * bytes.length) / (offset + CHUNK_SIZE_BYTES);
    assertFileSizeWithinLimit(Math.min(declaredSizeBytes, projectedSizeBytes));
    yield;
  }
  return output.subarray(0, sizeBytes);
}
