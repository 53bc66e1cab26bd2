export const MAX_HUB_ITEM_COUNT = 20;

export const PRIORITIES = {
  call: 100,
  unlock: 90,
  timerFinished: 80,
  message: 60,
  music: 50,
  liveActivity: 45,
  lowBattery: 40,
  timerRunning: 30,
  charging: 20,
  systemInfo: 10,
};

/** The fields of every item type. Items exist in memory only. */
export type PillItemBase = {
  /** The notification key, or a constant for an item that exists at most once. */
  id: string;
  priority: number;
  /** Orders the hub. A change also ends the item's flags, such as an earlier swipe. */
  postedAt: number;
  /** Never primary or secondary. */
  isHubOnly: boolean;
  /** Opens its card without a tap, and does not auto-collapse. */
  expandsAutomatically?: boolean;
  /** Shows in place of a card or hub that the user has open. */
  interruptsOpenView?: boolean;
  /** The user has closed it once, so it no longer expands or interrupts. */
  isAcknowledged?: boolean;
  /** Collapsed without its text. */
  isCompact?: boolean;
};

export const compareNewestFirst = (
  a: { postedAt: number },
  b: { postedAt: number },
): number => b.postedAt - a.postedAt;

/** Drops items from the end, except the one whose card is open. */
export const applyHubLimit = <Item extends PillItemBase>(
  items: Item[],
  openItemId: string | null,
): Item[] => {
  const openItem = items
    .slice(MAX_HUB_ITEM_COUNT)
    .find(({ id }) => id === openItemId);
  return openItem
    ? [...items.slice(0, MAX_HUB_ITEM_COUNT - 1), openItem]
    : items.slice(0, MAX_HUB_ITEM_COUNT);
};
