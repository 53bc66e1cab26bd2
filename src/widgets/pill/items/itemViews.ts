import type { HubItem, ItemsByType } from '../../../features/pill/itemTypes';
import { useCurrentTime } from '../../../features/scheduler/useCurrentTime';
import { joinNonEmpty } from '../../../shared/text/cleanText';
import { activityView } from './activity/activityView';
import { batteryView } from './battery/batteryView';
import { callView } from './call/callView';
import type { ItemSummary, ItemView } from './itemView';
import { messageView } from './message/messageView';
import { musicView } from './music/musicView';
import { systemInfoView } from './systemInfo/systemInfoView';
import { timerView } from './timer/timerView';

const ITEM_VIEWS: { [Type in HubItem['type']]: ItemView<ItemsByType[Type]> } = {
  activity: activityView,
  battery: batteryView,
  call: callView,
  message: messageView,
  music: musicView,
  sysinfo: systemInfoView,
  timer: timerView,
};

export const getItemView = <Type extends HubItem['type']>(
  type: Type,
): ItemView<ItemsByType[Type]> => ITEM_VIEWS[type];

/** The current time, ticking only while item shows a changing one. */
export const useItemTime = (item: HubItem | null): number =>
  useCurrentTime(
    (item && getItemView(item.type).getTickOriginMs?.(item)) ?? null,
  );

export const getAccessibleLabel = ({
  title,
  body,
  status = '',
}: ItemSummary): string => joinNonEmpty([title, body, status], ', ');
