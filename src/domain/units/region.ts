import type { Units } from './units';

/** The phone's regional settings. */
export interface Region {
  units: Units;
  /** IANA name. */
  timeZone: string;
  uses24HourClock: boolean;
}
