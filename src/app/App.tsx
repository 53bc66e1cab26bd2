import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorScreen } from '../screens/error/ErrorScreen';
import { ToastHost } from '../widgets/layout/ToastHost';
import { AppProviders } from './AppProviders';
import type { AppInstance } from './createApp';
import { RootNavigator } from './RootNavigator';

type AppProps = { app: AppInstance };

export const App = ({ app }: AppProps): ReactElement => (
  <AppProviders app={app}>
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ErrorBoundary
          FallbackComponent={ErrorScreen}
          onError={error => app.services.logger.logError('renderApp', error)}
        >
          <RootNavigator />
          <ToastHost />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </AppProviders>
);
