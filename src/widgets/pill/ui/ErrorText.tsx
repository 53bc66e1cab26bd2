import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePillTheme } from '../theme/usePillTheme';
import { PillText } from './PillText';

type ErrorTextProps = { children: string };

export const ErrorText = ({ children }: ErrorTextProps): ReactElement => {
  const { palette } = usePillTheme();
  return (
    <PillText
      role="alert"
      accessibilityLiveRegion="polite"
      fontSize={12}
      numberOfLines={3}
      color={palette.negative}
      style={styles.text}
    >
      {children}
    </PillText>
  );
};

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
