import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { CONTROL_RADIUS_DP, CONTROL_SIZE_DP, FONTS } from '../theme/tokens';
import { TYPOGRAPHY } from '../theme/typography';
import { useColors } from '../theme/useColors';

type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  /** The accessible name. The parent draws the visible label. */
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export const TextField = ({
  label,
  hasError = false,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.surfaceMuted;

  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: colors.surfaceMuted,
          borderColor: hasError ? colors.error : validBorderColor,
        },
      ]}
    >
      {leading !== undefined && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        returnKeyType="done"
        cursorColor={colors.accent}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.textPrimary }, style]}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: CONTROL_RADIUS_DP,
  },
  leading: { marginLeft: 14, marginRight: -6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_SIZE_DP,
    paddingHorizontal: 16,
    paddingVertical: 0,
    fontFamily: FONTS.medium,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
