import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenVisible } from '../../features/navigation/useIsScreenVisible';
import {
  DEFAULT_SETTINGS,
  type PillAppearance,
} from '../../features/settings/pillSettings';
import { CARD_RADIUS_DP } from '../../shared/theme/tokens';
import { BrandGradient } from '../../shared/ui/BrandGradient';
import { PillPreview } from '../preview/PillPreview';

const APPEARANCE: PillAppearance = { ...DEFAULT_SETTINGS, offsetDp: 0 };
const LARGE_APPEARANCE: PillAppearance = {
  ...APPEARANCE,
  widthDp: 260,
  heightDp: 44,
};

export const OnboardingHero = (): ReactElement => {
  const insets = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();

  return (
    <View aria-hidden style={[styles.hero, { paddingTop: insets.top }]}>
      <BrandGradient isDiagonal />
      <PillPreview
        appearance={LARGE_APPEARANCE}
        example="music"
        isPlaying={isVisible}
        showsCamera={false}
      />
      <PillPreview
        appearance={APPEARANCE}
        example="message"
        isPlaying={isVisible}
        showsCamera={false}
      />
      <PillPreview
        appearance={APPEARANCE}
        example="timer"
        isPlaying={isVisible}
        showsCamera={false}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    // The gradient continues behind the rounded corners of the panel below.
    paddingBottom: CARD_RADIUS_DP,
    marginBottom: -CARD_RADIUS_DP,
  },
});
