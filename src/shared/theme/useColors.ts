import { useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

export const useIsDarkScheme = (): boolean => useColorScheme() === 'dark';

export const useColors = (): Colors =>
  useIsDarkScheme() ? DARK_COLORS : LIGHT_COLORS;
