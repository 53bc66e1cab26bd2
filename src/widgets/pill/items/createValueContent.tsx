import { StyleSheet } from 'react-native';

import type { PillTheme } from '../theme/usePillTheme';
import { PillText } from '../ui/PillText';
import type { CollapsedContent } from './itemView';

const END_PADDING_DP = 5;

// Upper bounds for Manrope Bold, in em. Estimating saves a measuring pass on every change.
const getCharacterWidthEm = (character: string): number => {
  if (/[:., ]/.test(character)) {
    return 0.34;
  }
  return /[\da-ln-vx-z-]/.test(character) ? 0.65 : 1;
};

/** Collapsed content that is one short value, such as a time or a percentage. */
export const createValueContent = (
  value: string,
  color: string,
  { metrics }: PillTheme,
): CollapsedContent => {
  const widthEm = [...value].reduce(
    (sum, character) => sum + getCharacterWidthEm(character),
    0,
  );
  return {
    accessory: (
      <PillText
        isBold
        isNumeric
        allowFontScaling={false}
        fontSize={metrics.fontSize}
        color={color}
        style={styles.value}
      >
        {value}
      </PillText>
    ),
    accessoryWidthDp: Math.ceil(widthEm * metrics.fontSize) + END_PADDING_DP,
  };
};

const styles = StyleSheet.create({
  value: { paddingRight: END_PADDING_DP },
});
