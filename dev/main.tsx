import { createRoot } from 'react-dom/client';

import { App } from '../src/app/App';
import { createApp } from '../src/app/createApp';
import { OverlayRoot } from '../src/app/OverlayRoot';
import { createFakeDevice } from './fakes';
import { ControlPanel } from './panel/ControlPanel';
import { CanvasVisualizer } from './preview/CanvasVisualizer';
import { getDisplay } from './preview/getDisplay';
import { PhoneFrame } from './preview/PhoneFrame';
import { createPreviewDevice } from './preview/previewDevice';
import { getScenario, replayScript } from './scenarios/scenarios';

const query = new URLSearchParams(window.location.search);
const scenario = getScenario(query.get('scenario'));
const device = createFakeDevice({
  ...scenario.deviceOptions,
  deviceState: { display: getDisplay(query) },
  language: query.get('language') ?? undefined,
  OverlayVisualizer: CanvasVisualizer,
});
const app = createApp(device.dependencies);

window.lozengeApp = app;
window.fakeDevice = createPreviewDevice(device, app);
window.fakeDevice.ready.then(() => replayScript(scenario.script, device));

createRoot(document.getElementById('root')!).render(
  <>
    <PhoneFrame
      device={device}
      activity={<App app={app} />}
      overlay={<OverlayRoot app={app} />}
    />
    <ControlPanel device={device} store={app.store} />
  </>,
);
