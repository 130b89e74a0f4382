import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PlatformSource } from '@/domain/library/library-record';

import { useServices } from '../use-services';

/** The stored connection, which follows every change while the hook is mounted. */
export function useConnection(source: PlatformSource) {
  const { readConnection, subscribe } = useServices().connections[source];
  const query = useQuery({ queryKey: ['connection', source], queryFn: readConnection, gcTime: 0 });
  const { refetch } = query;
  useEffect(() => subscribe(() => void refetch()), [subscribe, refetch]);
  return query;
}
