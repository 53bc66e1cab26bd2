import isEqual from 'fast-deep-equal';

import type { DeviceState, Spec } from '../../src/shared/native/NativeDevice';
import {
  buildDeviceState,
  mergeDeviceState,
} from '../builders/buildDeviceState';
import type { DeepPartial } from '../builders/deepPartial';
import { createEventSource } from './eventSource';
import type { FakeContext } from './fakeContext';

export type DeviceStateControls = {
  getDeviceState(): DeviceState;
  setDeviceState(changes: DeepPartial<DeviceState>): void;
  /** Unlike setDeviceState, also emits onUnlock. */
  unlock(): void;
  /** Reports a change of the wall clock. The caller moves Date by the same amount. */
  changeClock(deltaMs: number): void;
  getLanguage(): string;
  setLanguage(languageCode: string): void;
};

export const createFakeDeviceState = (
  context: FakeContext,
  initialState: DeepPartial<DeviceState> = {},
  initialLanguage: string = 'en',
): { module: Spec; controls: DeviceStateControls } => {
  const events = createEventSource(context);
  const stateChanged = events.createEmitter<DeviceState>();
  const unlocked = events.createEmitter();
  const localeChanged = events.createEmitter();
  let state = buildDeviceState(initialState);
  let language = initialLanguage;

  const setDeviceState = (changes: DeepPartial<DeviceState>): void => {
    const nextState = mergeDeviceState(state, changes);
    if (isEqual(nextState, state)) {
      return;
    }
    const isNewRevision =
      nextState.isScreenOn !== state.isScreenOn ||
      nextState.isLocked !== state.isLocked;
    state = isNewRevision
      ? { ...nextState, revision: state.revision + 1 }
      : nextState;
    stateChanged.emit(state);
    context.notifyChange();
  };

  return {
    module: {
      onDeviceStateChanged: stateChanged.subscribe,
      onUnlock: unlocked.subscribe,
      onLocaleChanged: localeChanged.subscribe,
      startEvents: async () => {
        events.start();
        stateChanged.emit(state);
      },
      getSystemInfo: async () => ({
        batteryTemperatureCelsius: 31,
        freeMemoryBytes: 3_200_000_000,
        freeStorageBytes: 48_000_000_000,
      }),
    },
    controls: {
      getDeviceState: () => state,
      setDeviceState,
      unlock: () => {
        setDeviceState({ isScreenOn: true, isLocked: false });
        unlocked.emit();
      },
      changeClock: deltaMs =>
        setDeviceState({
          clock: { bootEpochMs: state.clock.bootEpochMs + deltaMs },
        }),
      getLanguage: () => language,
      setLanguage: languageCode => {
        language = languageCode;
        localeChanged.emit();
      },
    },
  };
};
