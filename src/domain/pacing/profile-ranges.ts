/** The values that a rider can enter, inclusive. */
export const PROFILE_RANGES = {
  weightKg: { min: 30, max: 200 },
  bikeKg: { min: 4, max: 60 },
  flatSpeedKmh: { min: 10, max: 50 },
  carbsGPerH: { min: 0, max: 150 },
};
