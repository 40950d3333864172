export type Tone = 'neutral' | 'success' | 'info' | 'warning' | 'danger' | 'accent';

export interface ToneColors {
  background: string;
  foreground: string;
}

export interface Palette {
  background: string;
  surface: string;
  border: string;
  text: string;
  textSecondary: string;
  inputBorder: string;
  chipBorder: string;
  primary: string;
  onPrimary: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

export const lightPalette: Palette = {
  background: '#F4F6F9',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#526077',
  inputBorder: '#7C8AA0',
  chipBorder: '#D0D8E4',
  primary: '#0F7B4F',
  onPrimary: '#FFFFFF',
  scrim: '#0A162880',
  tones: {
    neutral: { background: '#EAEEF4', foreground: '#3F4C61' },
    success: { background: '#E4F3EC', foreground: '#065F3A' },
    info: { background: '#E6EEFE', foreground: '#1A4FB5' },
    warning: { background: '#FEF3DC', foreground: '#8A4B00' },
    danger: { background: '#FEE7E7', foreground: '#B01C1C' },
    accent: { background: '#EEE9FC', foreground: '#5A3FC0' },
  },
};

export const darkPalette: Palette = {
  background: '#08111F',
  surface: '#121E31',
  border: '#223149',
  text: '#EEF2F8',
  textSecondary: '#A3B0C4',
  inputBorder: '#66768F',
  chipBorder: '#3F506B',
  primary: '#43C98D',
  onPrimary: '#04261A',
  scrim: '#000000A6',
  tones: {
    neutral: { background: '#223149', foreground: '#C6D0DF' },
    success: { background: '#0F3527', foreground: '#7BE0B0' },
    info: { background: '#16294D', foreground: '#9DBDFF' },
    warning: { background: '#3A2A0B', foreground: '#F9C866' },
    danger: { background: '#40191C', foreground: '#FFA3A0' },
    accent: { background: '#2A2150', foreground: '#C3B3FF' },
  },
};

/** The colours of navy surfaces, which are the same in both colour schemes. */
export const navy = {
  gradientStart: '#0A1628',
  gradientEnd: '#0B3B2E',
  text: '#FFFFFF',
  textSecondary: '#B4C0D3',
  /** Translucent fill of round buttons and of elapsed ring segments. */
  overlay: '#FFFFFF29',
  ring: { normal: '#43C98D', soon: '#F9B73D', critical: '#FF8A85', inactive: '#B4C0D3' },
} as const;

export const badgeColors: ToneColors = { background: '#B01C1C', foreground: '#FFFFFF' };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 8, input: 12, card: 16, panel: 24, full: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;

export const PRESSED_OPACITY = 0.65;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const typography = {
  ringNumber: { fontFamily: fonts.extrabold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  screenTitle: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  display: { fontFamily: fonts.extrabold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.extrabold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  sectionTitle: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
