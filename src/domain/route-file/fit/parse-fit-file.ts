import { attempt } from 'es-toolkit';
import FitParser, { FitEncoder, type ParsedFit } from 'fit-file-parser';

import {
  assembleFitFile,
  createTimestampMessages,
  type Definitions,
  extractMessageData,
  isFitFile,
  readMessageFrame,
} from './fit-framing';
import type { IncrementalTask } from '../../incremental-task';
import type { ParsedRouteFile } from '../parsed-route-file';
import { createTrackPoint, validateElevation } from '../track-point';

const TARGET_BATCH_SIZE_BYTES = 16 * 1024;
const MAX_BATCH_SIZE_BYTES = 24 * 1024;

/** A batch ends after a record, whose time the next batch can need, or at an invalid message. */
function findBatchEnd(data: Uint8Array, startOffset: number, definitions: Definitions): number {
  let offset = startOffset;
  while (offset - startOffset < MAX_BATCH_SIZE_BYTES) {
    const frame = readMessageFrame(data, offset, definitions);
    if (!frame) break;
    offset = frame.endOffset;
    if (frame.isRecord && offset - startOffset >= TARGET_BATCH_SIZE_BYTES) break;
  }
  return offset;
}

/** The messages that restore the decoder to its state after `previousBatch`. */
function listStateMessages(definitions: Definitions, previousBatch: ParsedFit | undefined) {
  const timestamp = previousBatch?.records?.at(-1)?.timestamp;
  const timestampMessages =
    timestamp instanceof Date ? createTimestampMessages(FitEncoder.toFitTimestamp(timestamp)) : [];
  return [...timestampMessages, ...Array.from(definitions.values(), ({ bytes }) => bytes)];
}

/** Undefined if the decoder rejects the file, by its callback or by throwing. */
function decodeFitFile(buffer: ArrayBuffer): ParsedFit | undefined {
  let result: ParsedFit | undefined;
  attempt(() =>
    new FitParser().parse(buffer, (_, parsedFit) => {
      result = parsedFit;
    }),
  );
  return result;
}

function addBatch(file: ParsedRouteFile, batch: ParsedFit) {
  if (batch.course?.name) file.name ??= batch.course.name;
  file.isCourse ||= batch.file_ids?.[0]?.type === 'course';
  for (const record of batch.records ?? []) {
    const { position_lat: lat = Number.NaN, position_long: lon = Number.NaN, timestamp } = record;
    const point = createTrackPoint(lat, lon);
    if (!point) continue;
    point.elevationM = validateElevation(record.enhanced_altitude ?? record.altitude ?? Number.NaN);
    point.time = timestamp instanceof Date ? timestamp.getTime() : null;
    file.points.push(point);
  }
}

/**
 * fit-file-parser decodes a whole file in one blocking call, and gives nothing for a damaged one.
 * So it is given the valid messages in small batches, each assembled into a FIT file of its own.
 * Returns whether all of `data` was decoded.
 */
function* addMessages(
  file: ParsedRouteFile,
  source: Uint8Array,
  data: Uint8Array,
): IncrementalTask<boolean> {
  const definitions: Definitions = new Map();
  let batch: ParsedFit | undefined;
  let offset = 0;

  while (offset < data.length) {
    const stateMessages = listStateMessages(definitions, batch);
    const endOffset = findBatchEnd(data, offset, definitions);
    const messages = [...stateMessages, data.subarray(offset, endOffset)];
    batch = decodeFitFile(assembleFitFile(source, messages));
    if (!batch || endOffset === offset) return false;

    addBatch(file, batch);
    offset = endOffset;
    yield;
  }
  return true;
}

/** The format allows a chain of several files in one. Their points are merged in order. */
export function* parseFitFile(bytes: Uint8Array): IncrementalTask<ParsedRouteFile> {
  const file: ParsedRouteFile = { name: null, points: [], isCourse: false, isIncomplete: false };
  let source = bytes;
  while (isFitFile(source)) {
    const { data, hasDeclaredSize, trailingBytes } = extractMessageData(source);
    const isDecoded = yield* addMessages(file, source, data);
    if (!isDecoded || !hasDeclaredSize) return { ...file, isIncomplete: true };
    source = trailingBytes;
  }
  return file;
}
