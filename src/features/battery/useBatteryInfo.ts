import { useEffect, useState } from 'react';

import { useAppSelector } from '../redux/hooks';
import { useServices } from '../services/useServices';

type BatteryInfo = { levelPct: number; isCharging: boolean };

/** Returns null while the level is unknown. Reads nothing unless isActive. */
export const useBatteryInfo = (isActive: boolean): BatteryInfo | null => {
  const { deviceInfo, tryCommand } = useServices();
  const [batteryInfo, setBatteryInfo] = useState<BatteryInfo | null>(null);
  // Only a signal to read again: the store receives no battery events while the pill is off.
  const latestReading = useAppSelector(state =>
    isActive ? state.battery.reading : null,
  );

  useEffect(() => {
    if (!isActive) {
      return;
    }
    tryCommand('getBatteryLevel', async () => {
      const [level, isCharging] = await Promise.all([
        deviceInfo.getBatteryLevel(),
        deviceInfo.isBatteryCharging(),
      ]);
      setBatteryInfo(
        level < 0 ? null : { levelPct: Math.round(level * 100), isCharging },
      );
    });
  }, [deviceInfo, tryCommand, isActive, latestReading]);

  return batteryInfo;
};
