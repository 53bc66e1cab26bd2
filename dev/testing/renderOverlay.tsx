import { render } from '@testing-library/react-native';

import { OverlayRoot } from '../../src/app/OverlayRoot';
import { flushEvents } from './clock';
import { startApp, type StartedApp, type StartOptions } from './startApp';

/** Renders only the service's root. Query it through `screen`. */
export const renderOverlay = async (
  options: StartOptions = {},
): Promise<StartedApp> => {
  const startedApp = await startApp(options);
  render(<OverlayRoot app={startedApp.app} />);
  await flushEvents();
  return startedApp;
};
