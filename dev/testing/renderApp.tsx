import { render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../src/app/App';
import { OverlayRoot } from '../../src/app/OverlayRoot';
import { flushEvents } from './clock';
import { startApp, type StartedApp, type StartOptions } from './startApp';

type Queries = ReturnType<typeof within>;

/** The live preview repeats the pill's components, so each root has its own queries. */
export type RenderedApp = StartedApp & { activity: Queries; overlay: Queries };

export const renderApp = async (
  options: StartOptions = {},
): Promise<RenderedApp> => {
  const startedApp = await startApp(options);
  render(
    <View>
      <View testID="activity">
        <App app={startedApp.app} />
      </View>
      <View testID="overlay-window">
        <OverlayRoot app={startedApp.app} />
      </View>
    </View>,
  );
  await flushEvents();

  return {
    ...startedApp,
    activity: within(screen.getByTestId('activity')),
    overlay: within(screen.getByTestId('overlay-window')),
  };
};
