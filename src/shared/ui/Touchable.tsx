import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY } from '../theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** A Pressable with the app's pressed state. Its role is `button` unless one is given. */
export const Touchable = ({
  style,
  ...pressableProps
}: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
