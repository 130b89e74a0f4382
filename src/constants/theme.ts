/** Flat inks that are the same in light and dark. Text on any of them uses `onInk`. */
const PRINT_INKS = {
  great: '#35B871',
  good: '#ABD65C',
  fair: '#FFCD42',
  poor: '#FF9448',
  bad: '#F4696E',
  /** The leader's jersey pink. It marks "best" and nothing else. */
  accent: '#FF82C6',
  onInk: '#1C1B19',
};

const LIGHT_COLORS = {
  ...PRINT_INKS,
  ground: '#F7F1E3',
  card: '#FFFCF4',
  /** A recessed area inside a card. */
  inset: '#F0E8D5',
  ink: '#1C1B19',
  muted: '#5A554B',
  outline: '#1C1B19',
  divider: '#E0D7C2',
  backdrop: '#1C1B1999',
  link: '#1B55B8',
  danger: '#B71F26',
  dangerTint: '#FDE0DC',
  warningTint: '#FFF0C2',
  tailwind: '#1A5FD0',
  headwind: '#C9242B',
  neutralWind: '#847F73',
  crosswind: '#7437C4',
  rain: '#0A7680',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...PRINT_INKS,
  ground: '#161512',
  card: '#22201B',
  inset: '#2D2A23',
  ink: '#F4EDDC',
  muted: '#B1AA98',
  outline: '#5A5548',
  divider: '#37342B',
  backdrop: '#000000B3',
  link: '#86B8FF',
  danger: '#FF8F8A',
  dangerTint: '#43211F',
  warningTint: '#3D3315',
  tailwind: '#6AA9FF',
  headwind: '#FF706B',
  neutralWind: '#9A9487',
  crosswind: '#C7A1FF',
  rain: '#5CCFD6',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_FAMILIES = { heading: 'NationalPark-Bold', display: 'NationalPark-ExtraBold' };
