/** SVG paths in a square of `GARMENT_VIEW_SIZE`, in drawing order. */
interface GarmentShape {
  /** Filled with the garment's colour. */
  body: string;
  /** Filled with the paper colour. */
  trim: string;
  /** Stroked only. */
  seams: string;
}

export const GARMENT_VIEW_SIZE = 40;

const LONG_SLEEVE_BODY = 'M15 6H25L32 9L38 31L33 32L29 18V35H11V18L7 32L2 31L8 9Z';
const CHEST_BAND = 'M11 19H29V24H11Z';
const JERSEY_SEAMS = 'M15 6L20 10L25 6M20 10V35';
const COLLAR = 'M15 3H25V8L20 10L15 8Z';
const JACKET_SEAMS = 'M20 10V35M16 24L14 29M24 24L26 29';

export const GARMENT_SHAPES = {
  cap: {
    body: 'M4 26C3 6 29 5 30 24Z',
    trim: 'M19 25L30 23L38 30C31 33 24 30 19 25Z',
    seams: 'M17 11C12 15 11 20 11 25M17 11C21 14 22 19 22 24',
  },
  headband: {
    body: 'M5 15Q20 22 35 15V25Q20 34 5 25Z',
    trim: 'M5 15Q20 6 35 15Q20 23 5 15Z',
    seams: 'M15 24Q20 25 25 24',
  },
  beanie: {
    body: 'M7 26C6 1 34 1 33 26Z',
    trim: 'M6 25H34V32H6Z',
    seams: 'M12 25V32M17.5 25V32M22.5 25V32M28 25V32',
  },
  balaclava: {
    body: 'M9 16C9-1 31-1 31 16C31 22 28 25 27 28L32 35Q20 39 8 35L13 28C12 25 9 22 9 16Z',
    trim: 'M16 13H24A3.5 3.5 0 0 1 24 20H16A3.5 3.5 0 0 1 16 13Z',
    seams: 'M13 28Q20 32 27 28',
  },
  neckTube: {
    body: 'M9 10Q20 15 31 10Q28 19 33 31Q20 38 7 31Q12 19 9 10Z',
    trim: 'M9 10Q20 2 31 10Q20 17 9 10Z',
    seams: 'M14 19Q20 22 25 20M15 26Q22 29 27 26',
  },
  undershirt: {
    body: 'M12 5H16Q20 14 24 5H28Q27 14 30 17V35H10V17Q13 14 12 5Z',
    trim: 'M10 32H30V35H10Z',
    seams: 'M16 19V21M20 19V21M24 19V21M18 25V27M22 25V27',
  },
  longUndershirt: {
    body: LONG_SLEEVE_BODY,
    trim: 'M15 6Q20 15 25 6Z',
    seams: 'M11 31H29M3 28L8 29M37 28L32 29',
  },
  jersey: {
    body: 'M15 6H25L32 9L37 19L31 21L29 17V35H11V17L9 21L3 19L8 9Z',
    trim: CHEST_BAND,
    seams: JERSEY_SEAMS,
  },
  longJersey: { body: LONG_SLEEVE_BODY, trim: CHEST_BAND, seams: JERSEY_SEAMS },
  jacket: { body: LONG_SLEEVE_BODY, trim: COLLAR, seams: JACKET_SEAMS },
  gilet: {
    body: 'M15 6H25L30 8Q27 15 31 19V35H9V19Q13 15 10 8Z',
    trim: COLLAR,
    seams: JACKET_SEAMS,
  },
  armWarmers: {
    body: 'M9 5L18 7L14 21L16 35H11L7 21ZM31 5L22 7L26 21L24 35H29L33 21Z',
    trim: 'M9 5L18 7L17 11L8.5 9ZM31 5L22 7L23 11L31.5 9Z',
    seams: 'M14 21H11M26 21H29',
  },
  mitt: {
    body: 'M14 34L12 28L5 21L9 17L13 21V9H18V7H23V8H28V11H32V25L29 34Z',
    trim: 'M13 30H30V35H13Z',
    seams: 'M18 9V16M23 8V16M28 11V17',
  },
  glove: {
    body: 'M14 34L12 28L5 20Q5 15 9 17L13 21V8Q15.5 3 18 8V5Q20.5 1 23 5V7Q25.5 3 28 7V11Q31 7 32 12V25L29 34Z',
    trim: 'M13 31H30V37H13Z',
    seams: 'M18 8V17M23 7V17M28 11V18',
  },
  mitten: {
    body: 'M14 32L6 22Q4 15 9 16L13 20V13C13 0 32 0 32 13V24L29 32Z',
    trim: 'M13 30H30L31 37H12Z',
    seams: 'M13 20L15 24',
  },
  shorts: {
    body: 'M11 16H29L33 34L23 36L20 25L17 36L7 34Z',
    trim: 'M12 16L13 4H17L16 16ZM28 16L27 4H23L24 16Z',
    seams: 'M8 30L18 32M32 30L22 32',
  },
  kneeWarmers: {
    body: 'M5 9H18L16 31H8ZM22 9H35L32 31H24Z',
    trim: 'M5 9H18L17.6 13H5.5ZM22 9H35L34.5 13H22.4Z',
    seams: 'M10 21Q12 23 14 21M26 21Q28 23 30 21',
  },
  legWarmers: {
    body: 'M6 3H18L16 37H11ZM22 3H34L29 37H24Z',
    trim: 'M6 3H18L17.8 7H6.6ZM22 3H34L33.4 7H22.2Z',
    seams: 'M11 18Q13 20 14.5 18M25.5 18Q27 20 29 18',
  },
  tights: {
    body: 'M12 11H28Q31 20 29 38H24L20 19L16 38H11Q9 20 12 11Z',
    trim: 'M13 11L14 2H17.5L17 11ZM27 11L26 2H22.5L23 11Z',
    seams: 'M11 34H16.5M29 34H23.5',
  },
  sock: {
    body: 'M10 4H23V21L33 28C37 32 33 38 28 36L12 30Q8 28 10 22Z',
    trim: 'M10 8H23V13H10Z',
    seams: 'M10 23Q16 24 15 31M30 26Q26 29 26 35',
  },
  toeCover: {
    body: 'M23 18L34 22Q39 25 37 29H21Z',
    trim: 'M3 13Q9 18 15 12L23 18L21 29H4Q2 21 3 13Z',
    seams: 'M17 14L14 19M20 17L17 22M24 29V32H31V29',
  },
  overshoe: {
    body: 'M6 6H19V16L34 24Q39 28 36 33H5Q3 25 6 18Z',
    trim: 'M6 6H19V10H6Z',
    seams: 'M10 10V24M5 29H37',
  },
} satisfies Record<string, GarmentShape>;
