import type { i18n as I18n } from 'i18next';

import { observeLowBattery } from '../features/battery/observeLowBattery';
import { createI18n } from '../features/localisation/createI18n';
import { observePausedMedia } from '../features/media/observePausedMedia';
import { dispatchOverlayEvent } from '../features/overlay/dispatchOverlayEvent';
import { observeOverlay } from '../features/overlay/observeOverlay';
import { observePill } from '../features/pill/observePill';
import { type AppStore, createAppStore } from '../features/redux/store';
import { observeReplyFocus } from '../features/reply/observeReplyFocus';
import {
  createServices,
  type Services,
} from '../features/services/createServices';
import type { AppDependencies } from '../features/services/dependencies';
import { observeListener } from '../features/status/observeListener';
import { refreshStatus } from '../features/status/statusSlice';
import { observeStorage } from '../features/storage/observeStorage';
import { markStorageLoaded } from '../features/storage/storageSlice';
import { loadStoredData } from '../features/storage/storageThunks';
import { observeTimers } from '../features/timers/observeTimers';

/** Shared by both React roots. It works with neither of them mounted. */
export type AppInstance = {
  store: AppStore;
  services: Services;
  i18n: I18n;
  /** Resolves when storage has loaded and the native events have been requested. */
  ready: Promise<void>;
};

const OBSERVERS = [
  observeStorage,
  observeOverlay,
  observeListener,
  observePill,
  observeReplyFocus,
  observePausedMedia,
  observeLowBattery,
  observeTimers,
];

const startFeatures = async (
  store: AppStore,
  services: Services,
): Promise<void> => {
  const { overlay, runWithRetry } = services;
  overlay.subscribe(event => dispatchOverlayEvent(store.dispatch, event));
  runWithRetry('connect', overlay.connect);
  await Promise.all([
    store.dispatch(refreshStatus()),
    store.dispatch(loadStoredData()),
  ]);
  // Only now, so that nothing acts on a default that a stored value replaces.
  store.dispatch(markStorageLoaded());
  OBSERVERS.forEach(startObserver => startObserver(store, services));
};

export const createApp = (dependencies: AppDependencies): AppInstance => {
  const services = createServices(dependencies);
  const store = createAppStore(services);
  return {
    store,
    services,
    i18n: createI18n(services),
    ready: startFeatures(store, services),
  };
};
