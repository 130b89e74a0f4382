import type { ClothingBand } from './clothing-band';

/** Each list runs from the skin outwards. */
export const GARMENTS_BY_BODY_PART = {
  head: ['summer-cap', 'cycling-cap', 'headband', 'thermal-cap', 'balaclava', 'neck-warmer'],
  torso: [
    'base-layer',
    'thermal-base-layer',
    'summer-jersey',
    'jersey',
    'thermal-jersey',
    'arm-warmers',
    'gilet',
    'insulated-gilet',
    'winter-jacket',
    'wind-jacket',
    'waterproof',
  ],
  hands: ['mitts', 'liner-gloves', 'long-gloves', 'winter-gloves', 'overmitts'],
  legs: ['shorts', 'knee-warmers', 'leg-warmers', 'thermal-tights', 'windproof-tights'],
  feet: ['light-socks', 'wool-socks', 'toe-covers', 'overshoes', 'thermal-overshoes'],
} as const;

export type BodyPart = keyof typeof GARMENTS_BY_BODY_PART;
export type Garment = (typeof GARMENTS_BY_BODY_PART)[BodyPart][number];

export const BODY_PARTS = Object.keys(GARMENTS_BY_BODY_PART) as BodyPart[];

/** What is worn throughout a ride whose warmest part is in this band. */
export const BASE_OUTFITS: Record<ClothingBand, Garment[]> = {
  0: [
    'thermal-cap',
    'neck-warmer',
    'thermal-base-layer',
    'thermal-jersey',
    'winter-jacket',
    'liner-gloves',
    'winter-gloves',
    'windproof-tights',
    'wool-socks',
    'thermal-overshoes',
  ],
  1: [
    'thermal-cap',
    'neck-warmer',
    'thermal-base-layer',
    'winter-jacket',
    'winter-gloves',
    'thermal-tights',
    'wool-socks',
    'overshoes',
  ],
  2: [
    'headband',
    'base-layer',
    'thermal-jersey',
    'gilet',
    'long-gloves',
    'shorts',
    'leg-warmers',
    'wool-socks',
    'toe-covers',
  ],
  3: [
    'cycling-cap',
    'base-layer',
    'jersey',
    'arm-warmers',
    'gilet',
    'mitts',
    'shorts',
    'knee-warmers',
    'wool-socks',
  ],
  4: ['cycling-cap', 'base-layer', 'jersey', 'mitts', 'shorts', 'light-socks'],
  5: ['summer-cap', 'summer-jersey', 'mitts', 'shorts', 'light-socks'],
};

/**
 * What goes on top when the ride cools into this band from the next warmer one. Each fits in a
 * pocket, because nobody changes tights or a base layer at the roadside.
 */
export const POCKET_LAYERS: Record<ClothingBand, Garment[]> = {
  0: ['balaclava', 'insulated-gilet'],
  1: ['neck-warmer', 'wind-jacket', 'overmitts', 'overshoes'],
  2: ['headband', 'wind-jacket', 'long-gloves'],
  3: ['arm-warmers', 'gilet', 'knee-warmers'],
  4: ['arm-warmers'],
  5: [],
};

/** For a ride that starts under 10 °C and turns mild. */
export const COLD_START_SUBSTITUTES: Partial<Record<Garment, Garment>> = {
  'knee-warmers': 'leg-warmers',
  'light-socks': 'wool-socks',
};
