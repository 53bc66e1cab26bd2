import CircleAlertIcon from 'lucide-static/icons/circle-alert.svg';
import CircleCheckIcon from 'lucide-static/icons/circle-check.svg';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAppSelector } from '../../features/redux/hooks';
import {
  CARD_PADDING_DP,
  CONTROL_RADIUS_DP,
  CONTROL_SIZE_DP,
  GAP_DP,
} from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Icon, type IconSource } from '../../shared/ui/Icon';
import { useTransitionDurationMs } from '../controls/useTransitionDurationMs';

// Above a screen's main button. The top of the display belongs to the pill.
const BOTTOM_OFFSET_DP = CONTROL_SIZE_DP + 2 * GAP_DP;

type ToastMessageProps = {
  icon: IconSource;
  message?: string;
  isVisible: boolean;
};

const ToastMessage = ({
  icon,
  message,
  isVisible,
}: ToastMessageProps): ReactElement => {
  const colors = useColors();

  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.toast, { backgroundColor: colors.textPrimary }]}
    >
      <Icon source={icon} color={colors.background} size={20} />
      <AppText variant="label" color="background" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastMessage
      icon={CircleCheckIcon}
      message={text1}
      isVisible={isVisible}
    />
  ),
  error: ({ text1, isVisible }) => (
    <ToastMessage
      icon={CircleAlertIcon}
      message={text1}
      isVisible={isVisible}
    />
  ),
};

export const ToastHost = (): ReactElement | null => {
  const insets = useSafeAreaInsets();
  const isResumed = useAppSelector(state => state.status.isActivityResumed);
  const duration = useTransitionDurationMs();
  const animationConfig = useMemo(
    () => ({ type: 'timing' as const, duration }),
    [duration],
  );

  // Unmounting cancels the toast's timeout, which would otherwise fire in the background.
  return isResumed ? (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET_DP}
      animationConfig={animationConfig}
    />
  ) : null;
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '90%',
    paddingHorizontal: CARD_PADDING_DP,
    paddingVertical: 14,
    borderRadius: CONTROL_RADIUS_DP,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
