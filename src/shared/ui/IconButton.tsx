import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, CONTROL_SIZE_DP } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconSource;
  label: string;
  onPress: () => void;
  color?: ColorName;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'textSecondary',
}: IconButtonProps): ReactElement => {
  const colors = useColors();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon source={icon} color={colors[color]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: CONTROL_SIZE_DP,
    height: CONTROL_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
