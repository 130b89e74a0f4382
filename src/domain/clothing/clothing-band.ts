import { clamp } from 'es-toolkit';

/** From the coldest: below 0, 0–5, 5–10, 10–15, 15–20 and above 20 °C. */
export const CLOTHING_BANDS = [0, 1, 2, 3, 4, 5] as const;
export type ClothingBand = (typeof CLOTHING_BANDS)[number];

const BAND_WIDTH_C = 5;
const WARMEST_BAND = 5;
const WARMEST_BAND_ABOVE_C = 20;

export function getClothingBand(feltTempC: number): ClothingBand {
  if (feltTempC > WARMEST_BAND_ABOVE_C) return WARMEST_BAND;
  return clamp(Math.floor(feltTempC / BAND_WIDTH_C) + 1, 0, WARMEST_BAND - 1) as ClothingBand;
}
