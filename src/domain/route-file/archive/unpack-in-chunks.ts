import type { IncrementalTask } from '../../incremental-task';
import { assertFileSizeWithinLimit, MAX_FILE_SIZE_BYTES } from '../file-size-limit';

/** Small, because a chunk can unpack to a thousand times its size. */
const CHUNK_SIZE_BYTES = 1024;
/** fflate rereads an unfinished header at every chunk, so an endless one takes quadratic time. */
const MAX_CHUNKS_WITHOUT_OUTPUT = 128;
/** After this much output, the rest of a route file compresses at least half as well. */
const RATIO_SAMPLE_SIZE_BYTES = MAX_FILE_SIZE_BYTES / 5;

export type OutputHandler = (chunk: Uint8Array) => void;

/** A lower bound of the unpacked size, from the compression ratio of the first `readFraction`. */
function estimateMinSizeBytes(sizeBytes: number, readFraction: number, declaredSizeBytes: number) {
  const projectedSizeBytes = sizeBytes / readFraction;
  return Math.max(
    // The declared size is arbitrary in a truncated archive, so the projection has to confirm it.
    Math.min(declaredSizeBytes, projectedSizeBytes),
    sizeBytes >= RATIO_SAMPLE_SIZE_BYTES ? projectedSizeBytes / 2 : 0,
  );
}

/** Throws once the output is projected past the size limit. A truncated archive gives its start. */
export function* unpackInChunks(
  bytes: Uint8Array,
  createStream: (onOutput: OutputHandler) => { push: (chunk: Uint8Array) => void },
  declaredSizeBytes = 0,
): IncrementalTask<Uint8Array> {
  const output = new Uint8Array(MAX_FILE_SIZE_BYTES);
  let sizeBytes = 0;
  let chunksWithoutOutput = 0;
  const stream = createStream((chunk) => {
    assertFileSizeWithinLimit(sizeBytes + chunk.length);
    output.set(chunk, sizeBytes);
    sizeBytes += chunk.length;
    if (chunk.length > 0) chunksWithoutOutput = 0;
  });

  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    if (++chunksWithoutOutput > MAX_CHUNKS_WITHOUT_OUTPUT) {
      throw new Error(`The archive stops producing output before offset ${offset}.`);
    }
    stream.push(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES));
    const readFraction = (offset + CHUNK_SIZE_BYTES) / bytes.length;
    assertFileSizeWithinLimit(estimateMinSizeBytes(sizeBytes, readFraction, declaredSizeBytes));
    yield;
  }
  return output.subarray(0, sizeBytes);
}
