import type { UnitPreference, Units } from './units';

/** The phone's regional settings. */
export interface Region {
  units: Units;
  /** IANA name. */
  timeZone: string;
  uses24HourClock: boolean;
}

export function resolveUnits(preference: UnitPreference, region: Region): Units {
  return preference === 'auto' ? region.units : preference;
}
