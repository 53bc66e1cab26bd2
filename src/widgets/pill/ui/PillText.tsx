import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONTS } from '../../../shared/theme/tokens';
import { usePillTheme } from '../theme/usePillTheme';

type PillTextProps = TextProps & {
  fontSize?: number;
  /** The palette's text colour by default. */
  color?: string;
  isBold?: boolean;
  isSecondary?: boolean;
  /** Gives every digit the same width, so that a changing number does not move. */
  isNumeric?: boolean;
};

/** One line unless numberOfLines says otherwise. The platform truncates between characters. */
export const PillText = ({
  fontSize = 14,
  color,
  isBold = false,
  isSecondary = false,
  isNumeric = false,
  style,
  ...textProps
}: PillTextProps): ReactElement => {
  const { palette } = usePillTheme();
  return (
    <Text
      numberOfLines={1}
      {...textProps}
      style={[
        styles.text,
        {
          fontSize,
          fontFamily: isBold ? FONTS.bold : FONTS.medium,
          color: color ?? (isSecondary ? palette.secondaryText : palette.text),
        },
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  // Android pads Manrope almost only at the top, which moves a badge's digits off centre.
  text: { includeFontPadding: false },
  numeric: { fontVariant: ['tabular-nums'] },
});
