import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  type ColorName,
  CONTROL_RADIUS_DP,
  CONTROL_SIZE_DP,
  DISABLED_OPACITY,
} from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: null, content: 'onGradient' },
  secondary: { fill: 'surfaceMuted', content: 'textPrimary' },
  tonal: { fill: 'accentMuted', content: 'accent' },
  link: { fill: null, content: 'accent' },
  destructive: { fill: 'error', content: 'onFill' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement => {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && <BrandGradient />}
      {icon && (
        <Icon source={icon} color={colors[content]} size={20} strokeWidth={2} />
      )}
      <AppText
        variant="labelBold"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: CONTROL_SIZE_DP,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: CONTROL_RADIUS_DP,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
