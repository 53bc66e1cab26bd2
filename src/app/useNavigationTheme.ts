import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useColors, useIsDarkScheme } from '../shared/theme/useColors';

/** The navigator draws no header, so it uses only the background colour. */
export const useNavigationTheme = (): Theme => {
  const isDark = useIsDarkScheme();
  const { background } = useColors();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background },
    }),
    [isDark, background],
  );
};
