import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP_DP } from '../../shared/theme/tokens';

/** Side padding that also clears the cutout and the navigation bar in landscape. */
export const useGutterStyle = (gutterDp: number = GAP_DP): ViewStyle => {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left + gutterDp, paddingRight: right + gutterDp };
};
