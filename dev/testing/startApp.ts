import type { UnknownAction } from '@reduxjs/toolkit';
import { act } from '@testing-library/react-native';

import { type AppInstance, createApp } from '../../src/app/createApp';
import type { AppThunk } from '../../src/features/redux/store';
import { buildStorageEntries } from '../builders';
import {
  createFakeDevice,
  createFakeStorage,
  type DeviceEvent,
  type FakeDevice,
  type FakeDeviceOptions,
  NO_PERMISSIONS,
} from '../fakes';
import { flushEvents, setActiveDevice } from './clock';

export type StartOptions = FakeDeviceOptions & {
  /** An existing device, for example after restartProcess. The other options are then ignored. */
  device?: FakeDevice;
  /** Empty storage and no permissions. */
  isFreshInstall?: boolean;
  /** `['com.chat']` by default. */
  allowedPackages?: string[];
  /** Values by storage key, stored as JSON. Pass `storage` for raw strings or failures. */
  storedValues?: Record<string, unknown>;
};

export type StartedApp = {
  device: FakeDevice;
  app: AppInstance;
  store: AppInstance['store'];
  /** Resolves once the event, and those that it causes, have been delivered. */
  emitEvent(event: DeviceEvent): Promise<void>;
  /** Dispatches as a screen would, and resolves like emitEvent. */
  dispatch(action: UnknownAction | AppThunk<unknown>): Promise<void>;
};

const createDevice = ({
  isFreshInstall,
  allowedPackages,
  storedValues,
  ...options
}: StartOptions): FakeDevice =>
  createFakeDevice(
    isFreshInstall
      ? { ...options, status: { ...NO_PERMISSIONS, ...options.status } }
      : {
          storage: createFakeStorage(
            buildStorageEntries(allowedPackages, storedValues),
          ),
          ...options,
        },
  );

/** Starts the app without a React root, and delivers the device's initial events. */
export const startApp = async (
  options: StartOptions = {},
): Promise<StartedApp> => {
  const device = options.device ?? createDevice(options);
  setActiveDevice(device);
  const app = createApp(device.dependencies);
  await flushEvents();
  await app.ready;
  await flushEvents();

  return {
    device,
    app,
    store: app.store,
    emitEvent: async event => {
      device.emitEvent(event);
      await flushEvents();
    },
    dispatch: async action => {
      await act(async () => app.store.dispatch(action));
      await flushEvents();
    },
  };
};
