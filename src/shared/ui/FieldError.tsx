import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

type FieldErrorProps = { message: string | null; isCentered?: boolean };

/** Keeps its line while message is null, so that an error does not move the form. */
export const FieldError = ({
  message,
  isCentered,
}: FieldErrorProps): ReactElement => (
  <View
    aria-live="polite"
    // A flattened view has no live region.
    collapsable={false}
    style={styles.line}
  >
    {message !== null && (
      <AppText
        role="alert"
        variant="caption"
        color="error"
        isCentered={isCentered}
      >
        {message}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  line: { minHeight: 20, paddingTop: 4, paddingHorizontal: 4 },
});
