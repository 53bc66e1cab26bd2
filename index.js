import { AppRegistry } from 'react-native';

import { createApp } from './src/app/createApp';
import { OverlayRoot } from './src/app/OverlayRoot';
import { phoneDependencies } from './src/app/phoneDependencies';

// At bundle scope, because the accessibility service runs without an Activity.
const app = createApp(phoneDependencies);

// In a release build the default handler ends the process, and with it both services.
const defaultErrorHandler = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => {
  app.services.logger.logError('globalHandler', error);
  if (__DEV__) {
    defaultErrorHandler(error, isFatal);
  }
});

AppRegistry.registerComponent('LozengeOverlay', () => () => (
  <OverlayRoot app={app} />
));

AppRegistry.registerComponent('Lozenge', () => {
  // Required here, so that a service-only start evaluates no screen or navigation module.
  const { App } = require('./src/app/App');
  return () => <App app={app} />;
});
