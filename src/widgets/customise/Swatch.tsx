import CheckIcon from 'lucide-static/icons/check.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_SIZE_DP, LIGHT_COLORS } from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';
import { Icon } from '../../shared/ui/Icon';

type SwatchProps = { color: string; sizeDp: number; isSelected?: boolean };

export const Swatch = ({
  color,
  sizeDp,
  isSelected = false,
}: SwatchProps): ReactElement => {
  const colors = useColors();

  return (
    <View
      style={[
        styles.swatch,
        {
          width: sizeDp,
          height: sizeDp,
          backgroundColor: color,
          borderColor: colors.track,
        },
      ]}
    >
      {/* Every selectable swatch is light, in both colour schemes. */}
      {isSelected && (
        <Icon
          source={CheckIcon}
          color={LIGHT_COLORS.textPrimary}
          size={20}
          strokeWidth={2.5}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CONTROL_SIZE_DP / 2,
  },
});
