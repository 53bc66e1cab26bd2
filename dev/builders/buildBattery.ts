import type { RawBattery } from '../../src/shared/native/NativeBattery';
import { BatteryStatus } from './androidConstants';
import { applyOverrides } from './deepPartial';

export const buildBattery = (overrides: Partial<RawBattery> = {}): RawBattery =>
  applyOverrides<RawBattery>(
    {
      level: 80,
      scale: 100,
      status: BatteryStatus.DISCHARGING,
      isPlugged: false,
      maxChargingMicroamps: 0,
      maxChargingMicrovolts: 0,
      currentNow: null,
      voltageMillivolts: 3900,
      chargeTimeRemainingMs: -1,
    },
    overrides,
  );
