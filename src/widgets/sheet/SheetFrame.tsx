import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectIsReducedMotion } from '../../features/device/deviceSlice';
import { useCloseRoute } from '../../features/navigation/useCloseRoute';
import { useAppSelector } from '../../features/redux/hooks';
import { CARD_RADIUS_DP, GAP_DP } from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => {
  const { t } = useTranslation('common');
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('close')}
      accessibilityHint={t('closeHint')}
    />
  );
};

// The library's background and handle are TalkBack stops with untranslated labels.
const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => {
  const colors = useColors();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.surface }]}
    />
  );
};

const Handle = (): ReactElement => {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.track }]} />;
};

type SheetFrameProps = { isFullHeight?: boolean; children: ReactNode };

/**
 * The root of a sheet route. Sheets are routes, so that Back closes them first and TalkBack
 * skips the screen below.
 */
export const SheetFrame = ({
  isFullHeight = false,
  children,
}: SheetFrameProps): ReactElement => {
  const closeSheet = useCloseRoute();
  const insets = useSafeAreaInsets();
  const isReducedMotion = useAppSelector(selectIsReducedMotion);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + GAP_DP}
      overrideReduceMotion={
        isReducedMotion ? ReduceMotion.Always : ReduceMotion.Never
      }
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={closeSheet}
    >
      {children}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: CARD_RADIUS_DP,
    borderTopRightRadius: CARD_RADIUS_DP,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: GAP_DP,
    borderRadius: 2,
  },
});
