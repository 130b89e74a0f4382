import { attempt } from 'es-toolkit';
import FitParser, { type ParsedFit } from 'fit-file-parser';

import {
  assembleFitFile,
  type Definitions,
  extractMessageData,
  readMessageFrame,
} from './fit-framing';
import type { IncrementalTask } from '../../incremental-task';
import type { ParsedRouteFile } from '../parsed-route-file';
import { createTrackPoint, validateElevation } from '../track-point';

const TARGET_BATCH_SIZE_BYTES = 4 * 1024;
const MAX_BATCH_SIZE_BYTES = 256 * 1024;

/** A batch ends where the next one needs no earlier time, or else at an invalid message. */
function findBatchEnd(data: Uint8Array, startOffset: number, definitions: Definitions): number {
  let offset = startOffset;
  while (offset - startOffset < MAX_BATCH_SIZE_BYTES) {
    const frame = readMessageFrame(data, offset, definitions);
    const isFull = offset - startOffset >= TARGET_BATCH_SIZE_BYTES;
    if (!frame || (isFull && frame.isSelfContainedRecord)) break;
    offset = frame.endOffset;
  }
  return offset;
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
 */
export function* parseFitFile(bytes: Uint8Array): IncrementalTask<ParsedRouteFile> {
  const { data, hasDeclaredSize } = extractMessageData(bytes);
  const file = { name: null, points: [], isCourse: false, isIncomplete: !hasDeclaredSize };
  const definitions: Definitions = new Map();
  let offset = 0;

  while (offset < data.length) {
    const earlierDefinitions = [...definitions.values()].map((definition) => definition.bytes);
    const endOffset = findBatchEnd(data, offset, definitions);
    const messages = [...earlierDefinitions, data.subarray(offset, endOffset)];
    const batch = decodeFitFile(assembleFitFile(bytes, messages));
    if (!batch || endOffset === offset) return { ...file, isIncomplete: true };

    addBatch(file, batch);
    offset = endOffset;
    yield;
  }
  return file;
}
