import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayContent } from '../widgets/pill/OverlayContent';
import { AppProviders } from './AppProviders';
import type { AppInstance } from './createApp';

type OverlayRootProps = { app: AppInstance };

/** The React root in the accessibility service's window. It covers the whole display. */
export const OverlayRoot = ({ app }: OverlayRootProps): ReactElement => (
  <AppProviders app={app}>
    <GestureHandlerRootView testID="overlay" style={styles.root}>
      <OverlayContent />
    </GestureHandlerRootView>
  </AppProviders>
);

const styles = StyleSheet.create({
  root: { flex: 1, pointerEvents: 'box-none' },
});
