import { useMutation } from '@tanstack/react-query';

import { useServices } from '../use-services';

export function useDeleteRide() {
  const { storage } = useServices();
  return useMutation({ mutationFn: (rideId: string) => storage.rides.deleteRecords([rideId]) });
}
