import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY } from '../theme/tokens';

/** What TalkBack offers in place of a gesture. */
export type GestureAction = {
  name: string;
  label: string;
  onAction: () => void;
};

type TouchableProps = Omit<PressableProps, 'style'> & {
  gestureActions?: GestureAction[];
  style?: StyleProp<ViewStyle>;
};

/** A Pressable with the app's pressed state. Its role is `button` unless one is given. */
export const Touchable = ({
  gestureActions,
  style,
  ...pressableProps
}: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    accessibilityActions={gestureActions?.map(({ name, label }) => ({
      name,
      label,
    }))}
    onAccessibilityAction={({ nativeEvent }) =>
      gestureActions
        ?.find(({ name }) => name === nativeEvent.actionName)
        ?.onAction()
    }
    {...pressableProps}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
