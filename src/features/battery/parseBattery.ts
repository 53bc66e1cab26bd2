import type { RawBattery } from '../../shared/native/NativeBattery';
import type { Battery } from '../overlay/overlayEvents';

// Values of android.os.BatteryManager.
const STATUS_CHARGING = 2;
const STATUS_FULL = 5;

// Android has no public fast-charge flag; this is its lock screen's default threshold.
const FAST_CHARGE_WATTS = 7.5;
const USB_DEFAULT_MICROVOLTS = 5e6;
// Some devices report currentNow in mA. No charger supplies 10 A, or only 10 mA.
const MAX_MILLIAMP_READING = 10_000;

const getChargingWatts = (raw: RawBattery): number => {
  if (raw.maxChargingMicroamps > 0) {
    const microvolts = raw.maxChargingMicrovolts || USB_DEFAULT_MICROVOLTS;
    return (raw.maxChargingMicroamps / 1e6) * (microvolts / 1e6);
  }
  const reading = Math.abs(raw.currentNow ?? 0);
  const amps = reading / (reading < MAX_MILLIAMP_READING ? 1e3 : 1e6);
  return amps * (raw.voltageMillivolts / 1e3);
};

export const parseBattery = (raw: RawBattery): Battery => {
  const isFilling = raw.status === STATUS_CHARGING;
  return {
    level: Math.round((100 * raw.level) / raw.scale),
    charging: isFilling || (raw.status === STATUS_FULL && raw.isPlugged),
    fast: isFilling && getChargingWatts(raw) > FAST_CHARGE_WATTS,
    timeToFullMs:
      isFilling && raw.chargeTimeRemainingMs > 0
        ? raw.chargeTimeRemainingMs
        : null,
  };
};
