import { render } from '@testing-library/react-native';
import { View } from 'react-native';

import { OverlayRoot } from '../../src/app/OverlayRoot';
import { flushEvents } from './clock';
import { startApp, type StartedApp, type StartOptions } from './startApp';

/** Renders only the service's root. Query it through `screen`. */
export const renderOverlay = async (
  options: StartOptions = {},
): Promise<StartedApp> => {
  const startedApp = await startApp(options);
  render(
    <View testID="overlay-window">
      <OverlayRoot app={startedApp.app} />
    </View>,
  );
  await flushEvents();
  return startedApp;
};
