import type { Region } from '@/domain/units/region';
import { METRIC_UNITS } from '@/domain/units/units';
import type { RegionService } from '@/services/region/region-service';

const DUTCH_REGION: Region = {
  units: METRIC_UNITS,
  timeZone: 'Europe/Amsterdam',
  uses24HourClock: true,
};

export function createFakeRegionService(overrides: Partial<Region> = {}): RegionService {
  return { getRegion: () => ({ ...DUTCH_REGION, ...overrides }) };
}
