import { selectBatteryLevel } from '../battery/batterySelectors';
import { type PillItemBase, PRIORITIES } from '../pill/pillItem';
import { createAppSelector } from '../redux/createAppSelector';

export type SystemInfoItem = PillItemBase & {
  type: 'sysinfo';
  batteryLevel: number;
};

export const selectSystemInfoItems = createAppSelector(
  [selectBatteryLevel, state => state.unlock.unlockedAt],
  (batteryLevel, unlockedAt): SystemInfoItem[] =>
    batteryLevel === null
      ? []
      : [
          {
            type: 'sysinfo',
            id: 'sysinfo',
            priority: PRIORITIES.systemInfo,
            // The item never ends by itself, so a swipe hides it only until the next unlock.
            postedAt: unlockedAt,
            isHubOnly: false,
            batteryLevel,
          },
        ],
);
