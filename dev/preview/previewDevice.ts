import type { AppInstance } from '../../src/app/createApp';
import type { DeviceEvent, FakeDevice } from '../fakes';

export type PreviewDevice = FakeDevice & {
  /** Resolves once the app has started and received the device's initial events. */
  ready: Promise<void>;
  waitForDelivery(): Promise<void>;
};

declare global {
  interface Window {
    fakeDevice: PreviewDevice;
    lozengeApp: AppInstance;
  }
}

/** Queues early events. In the first snapshot, a notification would raise no alert. */
export const createPreviewDevice = (
  device: FakeDevice,
  app: AppInstance,
): PreviewDevice => {
  const queuedEvents: DeviceEvent[] = [];
  let isReady = false;

  const waitForDelivery = async (): Promise<void> => {
    while (device.hasPendingEvents()) {
      await new Promise(resolve => window.setTimeout(resolve));
    }
  };

  return {
    ...device,
    waitForDelivery,
    ready: app.ready.then(waitForDelivery).then(() => {
      isReady = true;
      queuedEvents.forEach(device.emitEvent);
    }),
    emitEvent: event => {
      if (isReady) {
        device.emitEvent(event);
      } else {
        queuedEvents.push(event);
      }
    },
  };
};
