import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenVisible } from '../../features/navigation/useIsScreenVisible';
import { useAppSelector } from '../../features/redux/hooks';
import { selectSettings } from '../../features/settings/settingsSlice';
import { GAP_DP } from '../../shared/theme/tokens';
import { BrandGradient } from '../../shared/ui/BrandGradient';
import { useGutterStyle } from '../layout/useGutterStyle';
import { PillPreview } from '../preview/PillPreview';
import { MasterCard } from './MasterCard';

export const HomeHeader = (): ReactElement => {
  const gutterStyle = useGutterStyle();
  const isVisible = useIsScreenVisible();
  const settings = useAppSelector(selectSettings);
  // The offset is a distance from the top of the display, which this preview is not at.
  const appearance = useMemo(
    () => ({ ...settings, offsetDp: GAP_DP }),
    [settings],
  );

  return (
    <View>
      <View style={[styles.body, gutterStyle]}>
        <BrandGradient />
        <PillPreview
          appearance={appearance}
          example="music"
          isPlaying={isVisible && settings.enabled}
          showsCamera={false}
        />
        <MasterCard />
      </View>
      <View style={styles.curve}>
        <BrandGradient shape="curve" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  body: { gap: GAP_DP, paddingBottom: 8 },
  // The overlap hides the seam that pixel rounding can leave.
  curve: { height: 20, marginTop: -1 },
});
