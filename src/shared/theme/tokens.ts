export type Colors = {
  background: string;
  surface: string;
  surfaceMuted: string;
  /** The selected segment, on surfaceMuted. */
  surfaceRaised: string;
  textPrimary: string;
  textSecondary: string;
  accent: string;
  success: string;
  error: string;
  accentMuted: string;
  errorMuted: string;
  /** The track of a switch that is off, and the unfilled part of a slider. */
  track: string;
  /** Content on an accent or error fill. */
  onFill: string;
  onGradient: string;
};

export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#F6F5FB',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBF6',
  surfaceRaised: '#FFFFFF',
  textPrimary: '#1B1944',
  textSecondary: '#66648C',
  accent: '#1668CF',
  success: '#13794A',
  error: '#C9242B',
  accentMuted: '#E8F0FC',
  errorMuted: '#FDECEC',
  track: '#C3C1DB',
  onFill: '#FFFFFF',
  onGradient: '#FFFFFF',
};

export const DARK_COLORS: Colors = {
  background: '#111022',
  surface: '#1C1B33',
  surfaceMuted: '#2A2947',
  surfaceRaised: '#3C3B64',
  textPrimary: '#F3F2FC',
  textSecondary: '#A6A4C8',
  accent: '#6DB3FF',
  success: '#5BD79A',
  error: '#FF8A8A',
  accentMuted: '#232F52',
  errorMuted: '#42202F',
  track: '#5C5A85',
  onFill: '#111022',
  onGradient: '#FFFFFF',
};

export const GRADIENT_COLORS = ['#6B3FD4', '#1668CF'] as const;

/** Each name is the basename of a file in android/app/src/main/assets/fonts. */
export const FONTS = { medium: 'Manrope-Medium', bold: 'Manrope-Bold' };

export const CONTROL_SIZE_DP = 48;
export const CONTROL_RADIUS_DP = 24;
export const CARD_RADIUS_DP = 28;
export const CARD_PADDING_DP = 20;
/** The gap between cards, and the gutter beside them. */
export const GAP_DP = 12;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
