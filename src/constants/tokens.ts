export type Scheme = 'light' | 'dark';

const LIGHT = {
  page: '#F4F6F9',
  card: '#FFFFFF',
  /** Quiet buttons and the loser's score tile. */
  tile: '#E9EDF2',
  line: '#E3E8EF',
  ink: '#0B0F0C',
  /** The chosen pill and the winner's score tile. */
  slate: '#4B5059',
  /** Secondary text. */
  soft: '#585D66',
  brand: '#1D6423',
  /** The live dot, errors and anything that destroys. */
  live: '#C81E1E',
  warn: '#9A5B00',
  /** Text on ink, slate, brand, live and warn. */
  inverse: '#FFFFFF',
  /** An action on an ink ground. */
  brandOnInk: '#86E07A',
  scrim: '#0B0F0C99',
};

export type ColorName = keyof typeof LIGHT;
export type Palette = Record<ColorName, string>;

export const PALETTES: Record<Scheme, Palette> = {
  light: LIGHT,
  dark: {
    page: '#0D1117',
    card: '#171C24',
    tile: '#252C37',
    line: '#2B333F',
    ink: '#F4F6F9',
    slate: '#DDE2E9',
    soft: '#B0B4BA',
    brand: '#6CC45D',
    live: '#FF7A7A',
    warn: '#FBBF24',
    inverse: '#0B0F0C',
    brandOnInk: '#1D6423',
    scrim: '#000000B3',
  },
};

/** Colours with one meaning each, the same in both themes. */
export const SIGNALS = {
  yellow: '#FACC15',
  red: '#DC2626',
  assessment: '#7DD3FC',
  blood: '#FDA4AF',
  back: '#86E07A',
  /** Text on all of them but red. */
  ink: '#0B0F0C',
  onRed: '#FFFFFF',
  /** Rules and drain bars on a chip. */
  shade: '#0B0F0C59',
} as const;

export const MARK = { light: '#4DA344', deep: '#1D6423', glyph: '#FFFFFF' } as const;

/** The image card, which looks the same whichever theme made it. */
export const POSTER = {
  from: '#22702A',
  to: '#185A1E',
  shade: '#06230A59',
  tile: '#0E3812',
  text: '#FFFFFF',
  soft: '#CDEFC7',
  accent: '#9BE58F',
} as const;

export const KIT_IDS = [
  'green',
  'navy',
  'blue',
  'teal',
  'red',
  'maroon',
  'orange',
  'gold',
  'purple',
  'pink',
  'black',
  'white',
] as const;
export type KitId = (typeof KIT_IDS)[number];

export interface KitColors {
  /** Shirts, tiles and buttons. */
  fill: string;
  /** Text on the fill. */
  onFill: string;
  /** Text, lines and outlines on a card or the page; darker than a pale fill. */
  accent: string;
}

function kit(label: string, light: string, dark: string, paleAccent?: string): Kit {
  return {
    label,
    light: { fill: light, onFill: paleAccent ? LIGHT.ink : LIGHT.inverse, accent: paleAccent ?? light },
    dark: { fill: dark, onFill: LIGHT.ink, accent: dark },
  };
}

type Kit = { label: string } & Record<Scheme, KitColors>;

export const KITS: Record<KitId, Kit> = {
  green: kit('Green', '#1D6423', '#6CC45D'),
  navy: kit('Navy', '#1E3A8A', '#8FB0FF'),
  blue: kit('Blue', '#0369A1', '#4CC3FA'),
  teal: kit('Teal', '#0F6E67', '#4FD8C4'),
  red: kit('Red', '#C01919', '#FF7A70'),
  maroon: kit('Maroon', '#881337', '#E58AA3'),
  orange: kit('Orange', '#B93C0B', '#FDA45C'),
  gold: kit('Gold', '#F2B705', '#F2C94C', '#805B00'),
  purple: kit('Purple', '#6D28D9', '#BFA3FF'),
  pink: kit('Pink', '#BE185D', '#F9A8D4'),
  black: {
    ...kit('Black', '#14181D', '#B0B4BA'),
    dark: { fill: '#000000', onFill: '#FFFFFF', accent: '#B0B4BA' },
  },
  white: kit('White', '#FFFFFF', '#F4F6F9', '#585D66'),
};

export const FONTS = {
  display: 'BarlowCondensed_700Bold_Italic',
  regular: 'WorkSans_400Regular',
  medium: 'WorkSans_500Medium',
  semibold: 'WorkSans_600SemiBold',
} as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { tile: 12, card: 16, sheet: 22, pill: 999 } as const;

/** The smallest thing a thumb is asked to hit. */
export const TARGET = 44;
/** How far score tiles and cards lean. */
export const LEAN_DEG = -8;
/** The widest a column of content grows on a tablet. */
export const COLUMN_WIDTH = 640;
/** The largest system text size that fixed-height parts follow. */
export const MAX_FONT_SCALE = 1.3;
/** For text in a bar or on a key that cannot grow with it. */
export const SNUG_FONT_SCALE = 1.1;
