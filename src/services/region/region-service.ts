import type { Region } from '@/domain/units/region';

export interface RegionService {
  getRegion: () => Region;
}
