import { clamp } from 'es-toolkit';

/** From the coldest: below 0, 0–5, 5–10, 10–15, 15–20 and above 20 °C. */
export const CLOTHING_BANDS = [0, 1, 2, 3, 4, 5] as const;
export type ClothingBand = (typeof CLOTHING_BANDS)[number];

const BAND_WIDTH_C = 5;

export function getClothingBand(feltTempC: number): ClothingBand {
  const band = Math.floor(feltTempC / BAND_WIDTH_C) + 1;
  return clamp(band, 0, CLOTHING_BANDS.length - 1) as ClothingBand;
}
