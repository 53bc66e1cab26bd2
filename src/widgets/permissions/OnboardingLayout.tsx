import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CARD_PADDING_DP,
  CARD_RADIUS_DP,
  GAP_DP,
} from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';
import { BrandGradient } from '../../shared/ui/BrandGradient';
import { StorageNotice } from '../layout/StorageNotice';
import { useGutterStyle } from '../layout/useGutterStyle';
import { OnboardingHero } from './OnboardingHero';

type OnboardingLayoutProps = { children: ReactNode };

export const OnboardingLayout = ({
  children,
}: OnboardingLayoutProps): ReactElement => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const gutterStyle = useGutterStyle(CARD_PADDING_DP);

  return (
    <View
      testID="onboarding-screen"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <BrandGradient isDiagonal />
      <OnboardingHero />
      <ScrollView
        style={[styles.panel, { backgroundColor: colors.surface }]}
        contentContainerStyle={[
          styles.content,
          gutterStyle,
          { paddingBottom: insets.bottom + CARD_PADDING_DP },
        ]}
      >
        <StorageNotice />
        {children}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: CARD_RADIUS_DP,
    borderTopRightRadius: CARD_RADIUS_DP,
  },
  content: { gap: GAP_DP, paddingTop: CARD_PADDING_DP },
});
