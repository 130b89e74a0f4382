import type { Units } from '@/domain/units/units';
import { useSettings } from '@/hooks/settings/use-settings';

import { useRegion } from './use-region';

export function useUnits(): Units {
  const { units: preference } = useSettings();
  const region = useRegion();
  return preference === 'auto' ? region.units : preference;
}
