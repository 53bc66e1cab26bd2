import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  DISABLED_OPACITY,
  PRESSED_OPACITY,
} from '../../../shared/theme/tokens';

/** What TalkBack offers in place of a gesture. */
export type GestureAction = {
  name: string;
  label: string;
  onAction: () => void;
};

export type PillPressableProps = Omit<PressableProps, 'style' | 'children'> & {
  label: string;
  gestureActions?: GestureAction[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export const PillPressable = ({
  label,
  gestureActions,
  style,
  ...pressableProps
}: PillPressableProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    accessibilityActions={gestureActions?.map(action => ({
      name: action.name,
      label: action.label,
    }))}
    onAccessibilityAction={({ nativeEvent }) =>
      gestureActions
        ?.find(({ name }) => name === nativeEvent.actionName)
        ?.onAction()
    }
    {...pressableProps}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
