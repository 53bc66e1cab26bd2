export type Colors = {
  background: string;
  surface: string;
  surfaceMuted: string;
  textPrimary: string;
  textSecondary: string;
  accent: string;
  success: string;
  error: string;
};

export const LIGHT_COLORS: Colors = {
  background: '#F6F5FB',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBF6',
  textPrimary: '#1B1944',
  textSecondary: '#66648C',
  accent: '#1668CF',
  success: '#13794A',
  error: '#C9242B',
};

export const DARK_COLORS: Colors = {
  background: '#111022',
  surface: '#1C1B33',
  surfaceMuted: '#2A2947',
  textPrimary: '#F3F2FC',
  textSecondary: '#A6A4C8',
  accent: '#6DB3FF',
  success: '#5BD79A',
  error: '#FF8A8A',
};

export const GRADIENT_COLORS = ['#6B3FD4', '#1668CF'] as const;

/** Each name is the basename of a file in android/app/src/main/assets/fonts. */
export const FONTS = { medium: 'Manrope-Medium', bold: 'Manrope-Bold' };

export const CONTROL_SIZE_DP = 48;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
