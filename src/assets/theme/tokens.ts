export type ColorScheme = 'dark' | 'light';

/** The meaning of a status colour. Each tone is also a key of the palette. */
export const TONES = ['accent', 'danger', 'secondary', 'success', 'warning'] as const;
export type Tone = (typeof TONES)[number];

const sharedColors = {
  brand: '#4C6DE8',
  dangerFill: '#C62828',
  /** Behind the camera preview and full-screen photos. */
  mediaBackground: '#0B0B16',
  /** Text on `successFill` and `warningFill`. */
  onBrightFill: '#141938',
  /** Text on `accentFill`, `brand`, `dangerFill`, `mediaBackground` and `panic`. */
  onFill: '#FFFFFF',
  panic: '#ED0D00',
  /** The progress fill of the panic control during its hold. */
  panicHold: '#8F0800',
  scrim: '#05050FB3',
  shadow: '#00000059',
  successFill: '#4CAF50',
  warningFill: '#FFC107',
};

const darkColors = {
  ...sharedColors,
  accent: '#7A93EE',
  accentFill: '#4C6DE8',
  background: '#1A1A2E',
  card: '#16213E',
  danger: '#ED6B80',
  divider: '#2C3E50',
  fieldBorder: '#4F6F8F',
  secondary: '#B0BEC5',
  success: '#4CAF50',
  text: '#FFFFFF',
  warning: '#FFC107',
};

export type Palette = typeof darkColors;
export type ColorName = keyof Palette;

const lightColors: Palette = {
  ...sharedColors,
  accent: '#0F3460',
  accentFill: '#0F3460',
  background: '#F9F7FF',
  card: '#FFFFFF',
  danger: '#C61734',
  divider: '#E0E0E0',
  fieldBorder: '#909090',
  secondary: '#5C687B',
  success: '#337435',
  text: '#141938',
  warning: '#826200',
};

export interface Theme {
  colors: Palette;
  scheme: ColorScheme;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: { colors: darkColors, scheme: 'dark' },
  light: { colors: lightColors, scheme: 'light' },
};

/** `color` (#RRGGBB) at 12% opacity: the background of pills, icon discs and notices. */
export function getTint(color: string): string {
  return `${color}1F`;
}

/** Each weight is its own family, so no style sets `fontWeight`. */
export const fonts = {
  bold: 'Montserrat-Bold',
  medium: 'Montserrat-Medium',
  regular: 'Montserrat-Regular',
  semibold: 'Montserrat-SemiBold',
} as const;
export type FontWeight = keyof typeof fonts;

export const typography = {
  banner: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  counter: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  display: { fontFamily: fonts.bold, fontSize: 72, lineHeight: 88 },
  header: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 23 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  subtitle: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
} as const;
export type TextVariant = keyof typeof typography;

/** The limits of text scaling where larger text would take the space of the content. */
export const maxFontScales = {
  /** A label that shares one row with others, such as a tile's. */
  compact: 1.3,
  /** Two lines of a header's title then fit `sizes.header`. */
  header: 1.2,
  /** Text over other content: banners, floating messages and the camera's caption. */
  overlay: 1.2,
} as const;

export const spacing = { lg: 16, md: 12, sm: 8, xl: 20, xs: 4, xxl: 24 } as const;

export const radii = { card: 16, field: 8, full: 999, photo: 12, tag: 4 } as const;

export const sizes = {
  button: 56,
  chip: 36,
  floatingButton: 64,
  header: 56,
  headerIcon: 24,
  rowIcon: 20,
  touchTarget: 48,
} as const;

export const durationsMs = { fadeIn: 300, indicator: 250, panicHold: 1000, pulse: 850 } as const;
