import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { isExpired, type LibraryRecord } from '@/domain/library/library-record';

import { useNow } from '../use-now';

const NO_IDS: string[] = [];

/** Queries stored records, without `hiddenIds` and those that have expired since they were read. */
export function useRecordList<Entry extends LibraryRecord>(
  queryKey: string[],
  listRecords: () => Promise<Entry[]>,
  hiddenIds: readonly string[] = NO_IDS,
) {
  const now = useNow();
  const select = useCallback(
    (records: Entry[]) => {
      const isVisible = (record: Entry) =>
        !isExpired(record, now) && !hiddenIds.includes(record.id);
      return records.every(isVisible) ? records : records.filter(isVisible);
    },
    [now, hiddenIds],
  );
  // Storage keeps the identity of an unchanged record, so a deep comparison would add only time.
  return useQuery({ queryKey, queryFn: listRecords, select, structuralSharing: false });
}
