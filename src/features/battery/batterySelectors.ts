import type { Battery } from '../overlay/overlayEvents';
import { type PillItemBase, PRIORITIES } from '../pill/pillItem';
import { createAppSelector } from '../redux/createAppSelector';
import type { RootState } from '../redux/store';
import { selectSettings } from '../settings/settingsSlice';

/** Exists while charging or low, so `charging: false` means low. */
export type BatteryItem = PillItemBase & Battery & { type: 'battery' };

export const selectBatteryLevel = (state: RootState): number | null =>
  state.battery.reading?.level ?? null;

export const selectIsBatteryLow = (state: RootState): boolean => {
  const { reading } = state.battery;
  return (
    reading !== null &&
    !reading.charging &&
    reading.level <= selectSettings(state).lowBatteryPct
  );
};

export const selectBatteryItems = createAppSelector(
  [state => state.battery, selectIsBatteryLow],
  ({ reading, chargingChangedAt }, isLow): BatteryItem[] =>
    reading && (reading.charging || isLow)
      ? [
          {
            ...reading,
            type: 'battery',
            id: isLow ? 'lowBattery' : 'charging',
            priority: isLow ? PRIORITIES.lowBattery : PRIORITIES.charging,
            postedAt: chargingChangedAt,
            isHubOnly: false,
          },
        ]
      : [],
);
