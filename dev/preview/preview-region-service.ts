import { METRIC_UNITS, UK_UNITS, type Units, US_UNITS } from '@/domain/units/units';
import type { RegionService } from '@/services/region/region-service';

const UNITS_BY_REGION_CODE: Record<string, Units> = { GB: UK_UNITS, US: US_UNITS };

/** A browser has no measurement system or clock setting, so both follow its language. */
export const previewRegionService: RegionService = {
  getRegion() {
    const locale = new Intl.Locale(navigator.language);
    const { timeZone, hour12 } = new Intl.DateTimeFormat(locale, {
      hour: 'numeric',
    }).resolvedOptions();
    return {
      units: UNITS_BY_REGION_CODE[locale.region ?? ''] ?? METRIC_UNITS,
      timeZone,
      uses24HourClock: !hour12,
    };
  },
};
