import { z } from 'zod';

import { libraryRecordSchema, type PlatformSummary } from './library-record';
import { type RideSummary, rideSummarySchema } from '../ride/ride-summary';

/** A recorded ride as lists show it. Its samples and stops are in a file. */
export const rideSchema = libraryRecordSchema.extend({
  ...rideSummarySchema.shape,
  /** The route that the ride was imported with. The ride outlives that route. */
  routeId: z.string().nullable(),
  deviceName: z.string().nullable(),
});

export type Ride = z.infer<typeof rideSchema>;

export type PlatformRideSummary = PlatformSummary & RideSummary & Pick<Ride, 'deviceName'>;
