import type { PillAppearance } from '../../../features/settings/pillSettings';

export const LOW_BATTERY_COLOR = '#FF5A5F';
export const ANSWER_BUTTON_COLOR = '#1B8F50';
export const END_CALL_BUTTON_COLOR = '#E5383F';
/** For text and icons on a saturated fill. */
export const ON_FILL_COLOR = '#FFFFFF';
export const ART_GRADIENT_COLORS = ['#FF9566', '#C8388C', '#4B2AB0'];
// Each has a contrast of at least 4.5:1 with ON_FILL_COLOR.
export const AVATAR_COLORS = [
  '#6B3FD4',
  '#0E7C86',
  '#B4531A',
  '#B8307F',
  '#1668CF',
  '#13794A',
];

export type PillPalette = {
  background: string;
  text: string;
  secondaryText: string;
  /** Rows, fields and buttons inside a card. */
  surface: string;
  glow: string;
  /** Icons that have no status colour. */
  accent: string;
  badge: string;
  positive: string;
  timer: string;
  negative: string;
  isMonochrome: boolean;
  hasSteadyGlow: boolean;
  hasAlertGlow: boolean;
};

/** color is `#RRGGBB`; opacity is 0 to 1. */
export const applyOpacity = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const createPalette = ({
  theme,
  textColor,
  glowColor,
}: PillAppearance): PillPalette => {
  const darkPalette: PillPalette = {
    background: '#000000',
    text: textColor,
    secondaryText: applyOpacity(textColor, 0.7),
    surface: applyOpacity(ON_FILL_COLOR, 0.13),
    glow: glowColor,
    accent: glowColor,
    badge: '#1668CF',
    positive: '#3DDC84',
    timer: '#FFB13D',
    negative: LOW_BATTERY_COLOR,
    isMonochrome: false,
    hasSteadyGlow: false,
    hasAlertGlow: true,
  };
  switch (theme) {
    case 'dark':
      return darkPalette;
    case 'neon':
      return { ...darkPalette, background: '#0B0620', hasSteadyGlow: true };
    case 'minimal':
      return {
        ...darkPalette,
        background: '#202024',
        badge: applyOpacity(ON_FILL_COLOR, 0.2),
        accent: textColor,
        positive: textColor,
        timer: textColor,
        negative: textColor,
        isMonochrome: true,
        hasAlertGlow: false,
      };
  }
};
