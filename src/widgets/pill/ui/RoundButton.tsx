import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  CONTROL_SIZE_DP,
  DISABLED_OPACITY,
} from '../../../shared/theme/tokens';
import { Icon, type IconSource } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';
import { usePillTheme } from '../theme/usePillTheme';

type RoundButtonProps = {
  label: string;
  icon: IconSource;
  onPress: () => void;
  iconSize?: number;
  color?: string;
  backgroundColor?: string;
  isFilled?: boolean;
  isDisabled?: boolean;
};

export const RoundButton = ({
  label,
  icon,
  onPress,
  iconSize = 20,
  color,
  backgroundColor,
  isFilled,
  isDisabled,
}: RoundButtonProps): ReactElement => {
  const { palette } = usePillTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon
        source={icon}
        size={iconSize}
        color={color ?? palette.text}
        strokeWidth={2}
        isFilled={isFilled}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: CONTROL_SIZE_DP,
    height: CONTROL_SIZE_DP,
    borderRadius: CONTROL_SIZE_DP / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
