import type { Sky } from '@/domain/ride-scene/classify-sky';

import { THEME_COLORS } from './theme';

/** The hero is a print, so its colours are the same in light and dark. */
export const SCENE_COLORS = {
  ink: THEME_COLORS.light.ink,
  paper: '#FFF6DF',
  yellow: '#FFC629',
  orange: '#FF8A3C',
  skin: '#F2B98D',
  raindrop: '#BFE3F2',
  tailwind: '#1668EC',
  headwind: '#E5282F',
  neutral: '#9C9688',
};

export const GARMENT_COLORS = {
  yellow: SCENE_COLORS.yellow,
  orange: SCENE_COLORS.orange,
  lightBlue: SCENE_COLORS.raindrop,
  teal: '#2FA98C',
  green: '#86C556',
  slate: '#6577A5',
};

export interface SkyColors {
  /** Has a contrast of at least 4.5 with `SCENE_COLORS.paper`, the colour of text on it. */
  sky: string;
  farHill: string;
  nearHill: string;
  tree: string;
  road: string;
}

export const SKY_COLORS: Record<Sky, SkyColors> = {
  clear: {
    sky: '#007684',
    farHill: '#2FA98C',
    nearHill: '#86C556',
    tree: '#1E8050',
    road: '#F0C987',
  },
  cloud: {
    sky: '#3B708B',
    farHill: '#4C9C98',
    nearHill: '#7DB663',
    tree: '#25775A',
    road: '#DFC596',
  },
  heat: {
    sky: '#B9471C',
    farHill: '#E07B2E',
    nearHill: '#EDB547',
    tree: '#6E8636',
    road: '#F7DCA4',
  },
  frost: {
    sky: '#456C9E',
    farHill: '#A5C8E8',
    nearHill: '#EAF2F5',
    tree: '#3D8585',
    road: '#BCC3CE',
  },
  rain: {
    sky: '#44547F',
    farHill: '#438796',
    nearHill: '#2F9A7E',
    tree: '#17655C',
    road: '#A99F96',
  },
  storm: {
    sky: '#522D69',
    farHill: '#6C5596',
    nearHill: '#2F8A7E',
    tree: '#175A56',
    road: '#9D909C',
  },
  night: {
    sky: '#27265F',
    farHill: '#3C4788',
    nearHill: '#27706E',
    tree: '#174C50',
    road: '#7A6A9C',
  },
};
