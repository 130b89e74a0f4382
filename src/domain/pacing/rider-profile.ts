export const RIDING_POSITIONS = ['upright', 'hoods', 'drops', 'aero'] as const;
export type RidingPosition = (typeof RIDING_POSITIONS)[number];

export interface RiderProfile {
  weightKg: number;
  bikeKg: number;
  flatSpeedKmh: number;
  position: RidingPosition;
  /** From −2 (gets cold easily) to +2 (runs warm). */
  coldSensitivity: number;
  carbsGPerH: number;
  /** Relative rise in power with grade. 0 holds the power constant. */
  climbingEffort: number;
  descentLimitKmh: number;
}

export const DEFAULT_RIDER_PROFILE: RiderProfile = {
  weightKg: 75,
  bikeKg: 9,
  flatSpeedKmh: 27,
  position: 'hoods',
  coldSensitivity: 0,
  carbsGPerH: 60,
  climbingEffort: 0,
  descentLimitKmh: 70,
};
