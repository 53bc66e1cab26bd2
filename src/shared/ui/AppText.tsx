import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/tokens';
import { type TextVariant, TYPOGRAPHY } from '../theme/typography';
import { useColors } from '../theme/useColors';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, so that a changing number stays still. */
  isTabular?: boolean;
};

export const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement => {
  const colors = useColors();

  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
