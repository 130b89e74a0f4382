import { type PlatformRideSummary, type Ride, rideSchema } from '@/domain/library/ride';
import type { Recording } from '@/domain/ride/recording';
import { summarizeRecording } from '@/domain/ride/ride-summary';

import { encodeRecording, storedRecordingSchema } from './formats/recording-format';
import type { RecordDefinition } from './records/record-definition';
import { createImportedRecord, createRecordRepository } from './records/record-repository';
import type { RecordTable } from './records/record-table';
import type { StorageContext } from './storage-context';

export const RIDE_DEFINITION: RecordDefinition<Ride, Recording, PlatformRideSummary> = {
  keyPrefix: 'ride:',
  recordSchema: rideSchema,
  listFileIds: ({ track }) => (track ? [track.fileId] : []),
  removeTrack: (ride) => ({ ...ride, track: null }),
  encodeTrack: encodeRecording,
  trackSchema: storedRecordingSchema,
  summarizeTrack: summarizeRecording,
  createFromSummary: (summary) => ({ ...summary, routeId: null }),
  updateFromSummary: (ride, summary) => ({ ...ride, ...summary }),
};

interface ImportedRide extends Pick<Ride, 'name' | 'routeId'> {
  recording: Recording;
}

export function createRideRepository(context: StorageContext, table: RecordTable<Ride>) {
  const { repository, writeRecordWithTrack } = createRecordRepository(
    context,
    table,
    RIDE_DEFINITION,
  );
  return {
    ...repository,

    addRide: ({ name, routeId, recording }: ImportedRide) => {
      const ride: Ride = {
        ...createImportedRecord(context.generateId(), name),
        ...summarizeRecording(recording),
        routeId,
        deviceName: null,
      };
      return context.runExclusively(() => writeRecordWithTrack(ride, recording));
    },
  };
}
