import type { ActivityItem } from '../../../../features/activities/selectActivityItems';
import { cleanLine, joinNonEmpty } from '../../../../shared/text/cleanText';
import { createValueContent } from '../createValueContent';
import type { ItemView } from '../itemView';
import { ActivityCard } from './ActivityCard';
import { ActivityIcon } from './ActivityIcon';
import { formatActivityValue, getActivityTickOriginMs } from './activityText';

const MAX_VALUE_LENGTH = 8;
// As in "300 m • Turn left".
const TITLE_SEPARATOR = / [•·–—-] /;

export const activityView: ItemView<ActivityItem> = {
  ItemIcon: ActivityIcon,
  Card: ActivityCard,
  getCaption: item => item.appLabel,
  getSummary: (item, { nowMs }) => ({
    title: item.title,
    body: joinNonEmpty(
      [formatActivityValue(item, nowMs), cleanLine(item.text)],
      ' · ',
    ),
  }),
  getCollapsedContent: (item, { nowMs }, theme) => {
    const value = formatActivityValue(item, nowMs);
    if (value !== '' && value.length <= MAX_VALUE_LENGTH) {
      return createValueContent(value, theme.palette.text, theme);
    }
    // Two parts can use both sides of the camera.
    const [title, ...otherParts] = item.title.split(TITLE_SEPARATOR);
    return {
      title,
      snippet: otherParts.join(' · ') || value || cleanLine(item.text),
      accessory: null,
      accessoryWidthDp: 0,
    };
  },
  getTickOriginMs: getActivityTickOriginMs,
};
