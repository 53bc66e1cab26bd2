import {
  type ActivityItem,
  selectActivityItems,
} from '../activities/selectActivityItems';
import { OWN_PACKAGE_NAME } from '../apps/knownPackages';
import {
  type BatteryItem,
  selectBatteryItems,
} from '../battery/batterySelectors';
import { type CallItem, selectCallItems } from '../calls/selectCallItems';
import { type MusicItem, selectMusicItems } from '../media/mediaSelectors';
import type { MessageItem } from '../messages/messagesSlice';
import { selectMessageItems } from '../messages/selectMessageItems';
import type { NativeOverlay } from '../overlay/NativeOverlay';
import type { RootState } from '../redux/store';
import {
  selectSystemInfoItems,
  type SystemInfoItem,
} from '../systemInfo/selectSystemInfoItems';
import {
  selectTimerItems,
  type TimerPillItem,
} from '../timers/selectTimerItems';
import { selectUnlockItems, type UnlockItem } from '../unlock/unlockSlice';

/** Each `type` is also the key of the module that turns the item on and off. */
export type PillItem =
  | ActivityItem
  | BatteryItem
  | CallItem
  | MessageItem
  | MusicItem
  | SystemInfoItem
  | TimerPillItem
  | UnlockItem;

export type ItemType = PillItem['type'];
export type ItemsByType = { [Item in PillItem as Item['type']]: Item };

/** Every item that has a collapsed view, a card and a hub row. */
export type HubItem = Exclude<PillItem, UnlockItem>;

type ItemTypeRules<Item> = {
  selectItems(state: RootState): Item[];
  /** Can show as the secondary item. */
  isOngoing: boolean;
  /** A swipe in the hub does nothing, hides the item, or also cancels its notification. */
  dismissal: 'none' | 'local' | 'notification';
  openSource?(overlay: NativeOverlay, item: Item): Promise<void>;
};

const openNotification = (
  overlay: NativeOverlay,
  item: { key: string },
): Promise<void> => overlay.openNotification(item.key);

export const ITEM_TYPES: {
  [Type in ItemType]: ItemTypeRules<ItemsByType[Type]>;
} = {
  call: {
    selectItems: selectCallItems,
    isOngoing: true,
    dismissal: 'none',
    openSource: openNotification,
  },
  unlock: {
    selectItems: selectUnlockItems,
    isOngoing: false,
    dismissal: 'none',
  },
  timer: {
    selectItems: selectTimerItems,
    isOngoing: true,
    dismissal: 'none',
    openSource: overlay => overlay.launchApp(OWN_PACKAGE_NAME),
  },
  music: {
    selectItems: selectMusicItems,
    isOngoing: true,
    dismissal: 'none',
    openSource: (overlay, item) => overlay.openMediaSession(item.sessionId),
  },
  battery: {
    selectItems: selectBatteryItems,
    isOngoing: false,
    dismissal: 'local',
  },
  sysinfo: {
    selectItems: selectSystemInfoItems,
    isOngoing: false,
    dismissal: 'local',
  },
  // The hub's limit drops items from the end of this table, so the unbounded types come last.
  activity: {
    selectItems: selectActivityItems,
    isOngoing: true,
    dismissal: 'notification',
    openSource: openNotification,
  },
  message: {
    selectItems: selectMessageItems,
    isOngoing: false,
    dismissal: 'notification',
    openSource: openNotification,
  },
};

export const getItemRules = <Type extends ItemType>(
  type: Type,
): ItemTypeRules<ItemsByType[Type]> => ITEM_TYPES[type];
