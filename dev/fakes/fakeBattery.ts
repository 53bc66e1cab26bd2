import type { RawBattery, Spec } from '../../src/shared/native/NativeBattery';
import { buildBattery } from '../builders/buildBattery';
import { applyOverrides } from '../builders/deepPartial';
import { createEventSource } from './eventSource';
import type { FakeContext } from './fakeContext';

export type BatteryControls = {
  getBattery(): RawBattery;
  /** As on the phone, a change of current or voltage alone emits nothing. */
  setBattery(changes: Partial<RawBattery>): void;
};

const OBSERVED_FIELDS = [
  'level',
  'status',
  'isPlugged',
  'maxChargingMicroamps',
  'maxChargingMicrovolts',
] as const;

export const createFakeBattery = (
  context: FakeContext,
  initialBattery: Partial<RawBattery> = {},
): { module: Spec; controls: BatteryControls } => {
  const events = createEventSource(context);
  const batteryChanged = events.createEmitter<RawBattery>();
  let battery = buildBattery(initialBattery);

  return {
    module: {
      onBatteryChanged: batteryChanged.subscribe,
      startEvents: async () => {
        events.start();
        batteryChanged.emit(battery);
      },
      stopEvents: async () => events.stop(),
    },
    controls: {
      getBattery: () => battery,
      setBattery: changes => {
        const previous = battery;
        battery = applyOverrides(battery, changes);
        if (OBSERVED_FIELDS.some(field => battery[field] !== previous[field])) {
          batteryChanged.emit(battery);
        }
      },
    },
  };
};
