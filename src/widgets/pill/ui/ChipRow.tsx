import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_SIZE_DP } from '../../../shared/theme/tokens';
import { Touchable } from '../../../shared/ui/Touchable';
import { applyOpacity } from '../theme/pillPalette';
import { usePillTheme } from '../theme/usePillTheme';
import { PillText } from './PillText';

type ChipRowProps = {
  chips: { label: string; onPress: () => void }[];
  isOutlined?: boolean;
};

export const ChipRow = ({
  chips,
  isOutlined = false,
}: ChipRowProps): ReactElement | null => {
  const { palette } = usePillTheme();
  if (chips.length === 0) {
    return null;
  }
  const chipStyle = isOutlined
    ? [styles.outlined, { borderColor: applyOpacity(palette.text, 0.3) }]
    : { backgroundColor: palette.surface };

  return (
    <View style={styles.row}>
      {chips.map(({ label, onPress }, index) => (
        <Touchable
          key={index}
          aria-label={label}
          onPress={onPress}
          style={[styles.chip, chipStyle]}
        >
          <PillText isBold={!isOutlined}>{label}</PillText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: CONTROL_SIZE_DP,
    paddingHorizontal: 16,
    borderRadius: CONTROL_SIZE_DP / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1 },
});
