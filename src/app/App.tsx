import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './AppProviders';
import type { AppInstance } from './createApp';

type AppProps = { app: AppInstance };

export const App = ({ app }: AppProps): ReactElement => (
  <AppProviders app={app}>
    <GestureHandlerRootView>
      <SafeAreaProvider />
    </GestureHandlerRootView>
  </AppProviders>
);
