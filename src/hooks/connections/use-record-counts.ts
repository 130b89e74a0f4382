import type { LibraryRecord, PlatformSource } from '@/domain/library/library-record';

import { useRides } from '../rides/use-rides';
import { useRoutes } from '../routes/use-routes';

export function useRecordCounts(source: PlatformSource) {
  const countRecords = (records: LibraryRecord[] = []) =>
    records.filter((record) => record.source === source).length;
  return { routeCount: countRecords(useRoutes().data), rideCount: countRecords(useRides().data) };
}
