import type {
  AppDependencies,
  KeyValueStorage,
} from '../../src/features/services/dependencies';
import { type CallRecorderControls, createCallRecorder } from './callRecorder';
import { applyDeviceEvent, type DeviceEvent } from './deviceEvents';
import { createEventQueue, type EventQueue } from './eventQueue';
import { createFakeLibraries, type LibraryControls } from './fakeLibraries';
import {
  createFakeModules,
  type InitialDeviceValues,
  type ModuleControls,
} from './fakeModules';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { FakeVisualizer } from './FakeVisualizer';
import { GLOBAL_TIMERS, type TimerFunctions } from './timerFunctions';

export type FakeDeviceOptions = InitialDeviceValues & {
  /** Empty by default. */
  storage?: FakeStorage;
  /** Lets the fakes run while the global JavaScript timers are stopped. */
  timers?: TimerFunctions;
  OverlayVisualizer?: AppDependencies['OverlayVisualizer'];
};

export type FakeDevice = ModuleControls &
  LibraryControls &
  CallRecorderControls &
  Pick<EventQueue, 'hasPendingEvents' | 'deliverNextEvent'> & {
    /** The argument of createApp. restartProcess replaces it. */
    dependencies: AppDependencies;
    storage: FakeStorage;
    emitEvent(event: DeviceEvent): void;
    /**
     * Disconnects the running app from events, native modules and storage. The device keeps its
     * state, notifications and alarm. A force stop also cancels the alarm, as Android does.
     */
    restartProcess(options?: { isForceStop?: boolean }): void;
    /** Observes the status, device state and window. Returns the function that unsubscribes. */
    subscribeToChanges(listener: () => void): () => void;
  };

const restrictStorage = (
  storage: KeyValueStorage,
  isProcessAlive: () => boolean,
): KeyValueStorage => ({
  getItem: key => storage.getItem(key),
  setItem: async (key, value) =>
    isProcessAlive() ? storage.setItem(key, value) : undefined,
  removeItem: async key =>
    isProcessAlive() ? storage.removeItem(key) : undefined,
});

export const createFakeDevice = ({
  storage = createFakeStorage(),
  timers = GLOBAL_TIMERS,
  OverlayVisualizer = FakeVisualizer,
  ...initialValues
}: FakeDeviceOptions = {}): FakeDevice => {
  const eventQueue = createEventQueue(timers);
  const recorder = createCallRecorder();
  const processDeathListeners = [eventQueue.clear];
  const changeListeners = new Set<() => void>();
  const { modules, controls } = createFakeModules(
    {
      timers,
      eventQueue,
      onProcessDeath: listener => processDeathListeners.push(listener),
      notifyChange: () => changeListeners.forEach(listener => listener()),
    },
    initialValues,
  );
  const libraries = createFakeLibraries(controls);
  let currentProcessId = 0;

  const createDependencies = (processId: number): AppDependencies => {
    const isProcessAlive = (): boolean => processId === currentProcessId;
    return {
      ...libraries.dependencies,
      nativeModules: recorder.wrapModules(modules, isProcessAlive),
      storage: restrictStorage(storage, isProcessAlive),
      OverlayVisualizer,
    };
  };

  const device: FakeDevice = {
    ...controls,
    ...libraries.controls,
    ...recorder.controls,
    dependencies: createDependencies(currentProcessId),
    storage,
    hasPendingEvents: eventQueue.hasPendingEvents,
    deliverNextEvent: eventQueue.deliverNextEvent,
    emitEvent: event => applyDeviceEvent(controls, event),
    restartProcess: ({ isForceStop = false } = {}) => {
      currentProcessId += 1;
      processDeathListeners.forEach(listener => listener());
      if (isForceStop) {
        modules.timerAlarm.cancelAlarm();
      }
      device.dependencies = createDependencies(currentProcessId);
    },
    subscribeToChanges: listener => {
      changeListeners.add(listener);
      return () => {
        changeListeners.delete(listener);
      };
    },
  };
  return device;
};
