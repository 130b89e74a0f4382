import { getCalendars, getLocales } from 'expo-localization';

import { METRIC_UNITS, UK_UNITS, US_UNITS } from '@/domain/units/units';

import type { RegionService } from './region-service';

const UNITS_BY_MEASUREMENT_SYSTEM = { metric: METRIC_UNITS, uk: UK_UNITS, us: US_UNITS };
const TEMPERATURE_UNITS = { celsius: 'C', fahrenheit: 'F' } as const;

export const deviceRegionService: RegionService = {
  getRegion() {
    const [{ measurementSystem, temperatureUnit }] = getLocales();
    const [{ timeZone, uses24hourClock }] = getCalendars();
    const units = UNITS_BY_MEASUREMENT_SYSTEM[measurementSystem ?? 'metric'];
    return {
      // iOS lets the user set the temperature unit independently of the measurement system.
      units: temperatureUnit
        ? { ...units, temperature: TEMPERATURE_UNITS[temperatureUnit] }
        : units,
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
