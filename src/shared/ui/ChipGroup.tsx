import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_RADIUS_DP, CONTROL_SIZE_DP } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CELL_PADDING_DP = 3;

type ChipGroupProps = {
  label: string;
  options: number[];
  /** A value outside options selects no chip. */
  value: number | null;
  columnCount: number;
  getOptionLabel: (option: number) => string;
  onChange: (option: number) => void;
};

export const ChipGroup = ({
  label,
  options,
  value,
  columnCount,
  getOptionLabel,
  onChange,
}: ChipGroupProps): ReactElement => {
  const colors = useColors();
  // Rounded down, because a row that exceeds 100% by a rounding error wraps early.
  const cellWidthPct = Math.floor(1000 / columnCount) / 10;

  return (
    <View style={styles.group}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => {
          const isSelected = option === value;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option)}
              style={[styles.cell, { width: `${cellWidthPct}%` }]}
            >
              <View
                style={[
                  styles.chip,
                  {
                    backgroundColor: isSelected
                      ? colors.accent
                      : colors.surfaceMuted,
                  },
                ]}
              >
                <AppText
                  variant="labelBold"
                  color={isSelected ? 'onFill' : 'textPrimary'}
                  isCentered
                >
                  {getOptionLabel(option)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING_DP },
  cell: { padding: CELL_PADDING_DP },
  chip: {
    minHeight: CONTROL_SIZE_DP - 2 * CELL_PADDING_DP,
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS_DP,
  },
});
