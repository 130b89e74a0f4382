import { useQuery } from '@tanstack/react-query';

import type { Region } from '@/domain/units/region';
import { useServices } from '@/hooks/use-services';

/** Read again on return to the foreground, since the rider may have changed a setting or travelled. */
export function useRegion(): Region {
  const { regionService } = useServices();
  return useQuery({
    queryKey: ['region'],
    queryFn: regionService.getRegion,
    initialData: regionService.getRegion,
    refetchOnWindowFocus: 'always',
  }).data;
}
