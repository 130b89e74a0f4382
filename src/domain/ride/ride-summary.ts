import { z } from 'zod';

import type { Recording } from './recording';
import { createTrackSignature } from './track-signature';

/** What a list needs to know about a ride without reading its recording. */
export const rideSummarySchema = z.object({
  startedAt: z.number(),
  distanceM: z.number(),
  elapsedTimeS: z.number(),
  movingTimeS: z.number(),
  signature: z.string(),
});

export type RideSummary = z.infer<typeof rideSummarySchema>;

export function summarizeRecording(recording: Recording): RideSummary {
  const { startedAt, distanceM, elapsedTimeS, movingTimeS, samples } = recording;
  return {
    startedAt,
    distanceM,
    elapsedTimeS,
    movingTimeS,
    signature: createTrackSignature(samples),
  };
}
