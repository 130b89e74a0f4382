import { useRecordList } from '../query/use-record-list';
import { useServices } from '../use-services';

export const RIDES_QUERY_KEY = ['rides'];

/** The recorded rides, newest first. */
export function useRides() {
  const { storage } = useServices();
  return useRecordList(RIDES_QUERY_KEY, async () => {
    const rides = await storage.rides.listRecords();
    return rides.sort((first, second) => second.startedAt - first.startedAt);
  });
}
