import { type ComponentType, createContext, useContext } from 'react';

import type { PillAppearance } from '../../../features/settings/pillSettings';
import { clampNumber } from '../../../shared/math/clampNumber';
import type { VisualizerProps } from '../../../shared/native/VisualizerNativeComponent';
import { createPalette, type PillPalette } from './pillPalette';

const TRANSITION_DURATIONS_MS = { slow: 550, normal: 400, fast: 250 };

/** The collapsed pill's inner sizes, which scale with its height. */
export type CollapsedMetrics = {
  paddingDp: number;
  iconSizeDp: number;
  fontSize: number;
};

export type PillTheme = {
  appearance: PillAppearance;
  palette: PillPalette;
  metrics: CollapsedMetrics;
  /** How long the shape takes to settle. */
  transitionMs: number;
  /** The native view in the overlay, SVG in the app's previews. */
  Visualizer: ComponentType<VisualizerProps>;
};

export const createPillTheme = (
  appearance: PillAppearance,
  Visualizer: PillTheme['Visualizer'],
): PillTheme => {
  const { heightDp, animSpeed } = appearance;
  const paddingDp = Math.round(heightDp / 6);
  return {
    appearance,
    palette: createPalette(appearance),
    metrics: {
      paddingDp,
      iconSizeDp: heightDp - 2 * paddingDp,
      fontSize: clampNumber(Math.round(heightDp * 0.36), { min: 12, max: 16 }),
    },
    transitionMs: TRANSITION_DURATIONS_MS[animSpeed],
    Visualizer,
  };
};

export const PillThemeContext = createContext<PillTheme | null>(null);

export const usePillTheme = (): PillTheme => {
  const theme = useContext(PillThemeContext);
  if (theme === null) {
    throw new Error('usePillTheme requires a PillThemeContext provider');
  }
  return theme;
};
