import { LISTENER_MODULE_KEYS } from '../modules/modulesSlice';
import { createAppSelector } from '../redux/createAppSelector';
import type { RootState } from '../redux/store';
import { selectShowsOnlyCalls } from '../visibility/visibilitySelectors';
import {
  type HubItem,
  ITEM_TYPES,
  type ItemType,
  type PillItem,
} from './itemTypes';
import { applyHubLimit, compareNewestFirst } from './pillItem';
import { selectOpenItemId } from './pillSlice';

const NO_ITEMS: PillItem[] = [];

const createTypeSelector = (
  type: ItemType,
): ((state: RootState) => PillItem[]) => {
  const needsListener = LISTENER_MODULE_KEYS.includes(type);
  return state =>
    state.modules[type] &&
    (state.status.listener || !needsListener) &&
    (type === 'call' || !selectShowsOnlyCalls(state))
      ? ITEM_TYPES[type].selectItems(state)
      : NO_ITEMS;
};

const selectUnflaggedItems = createAppSelector(
  (Object.keys(ITEM_TYPES) as ItemType[]).map(createTypeSelector),
  (...itemLists): PillItem[] => NO_ITEMS.concat(...itemLists),
);

/** Every item that the user may see now, in the order of ITEM_TYPES. */
const selectItems = createAppSelector(
  [selectUnflaggedItems, state => state.pill.flagsByItemId, selectOpenItemId],
  (unflaggedItems, flagsByItemId, openItemId): PillItem[] => {
    const items: PillItem[] = [];
    for (const item of unflaggedItems) {
      const flags = flagsByItemId[item.id];
      if (flags?.postedAt !== item.postedAt) {
        items.push(item);
      } else if (!flags.isDismissed) {
        items.push({ ...item, ...flags });
      }
    }
    return applyHubLimit(items, openItemId);
  },
);

export const isHubItem = (item: PillItem): item is HubItem =>
  item.type !== 'unlock';

export const selectHubItems = createAppSelector(
  [selectItems],
  (items): HubItem[] => items.filter(isHubItem).sort(compareNewestFirst),
);

/** The items that can be primary: by priority, then a ringing call, then the newest. */
export const selectRankedItems = createAppSelector(
  [selectItems],
  (items): PillItem[] =>
    items
      .filter(item => !item.isHubOnly)
      .sort(
        (a, b) =>
          b.priority - a.priority ||
          Number(b.interruptsOpenView ?? false) -
            Number(a.interruptsOpenView ?? false) ||
          compareNewestFirst(a, b),
      ),
);

export const selectItemById = (
  state: RootState,
  itemId: string,
): HubItem | undefined =>
  selectItems(state).find(
    (item): item is HubItem => item.id === itemId && isHubItem(item),
  );
