import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '../../features/services/useServices';
import { Touchable } from '../../shared/ui/Touchable';

export type SwitchAreaProps = {
  label: string;
  hint?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Makes a whole row or tile act as one switch. SwitchTrack draws the state inside it. */
export const SwitchArea = ({
  label,
  hint,
  isOn,
  isDisabled = false,
  onChange,
  ...touchableProps
}: SwitchAreaProps): ReactElement => {
  const { haptics } = useServices();

  const handlePress = (): void => {
    haptics.trigger('impactLight');
    onChange(!isOn);
  };

  return (
    <Touchable
      {...touchableProps}
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={handlePress}
    />
  );
};
