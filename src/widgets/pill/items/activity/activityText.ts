import type { ActivityItem } from '../../../../features/activities/selectActivityItems';
import {
  formatCountdown,
  formatDuration,
} from '../../../../shared/time/formatDuration';

/** The one value that stands for the activity; empty when it has none. */
export const formatActivityValue = (
  { shortText, chronometer, progressPercent, kind }: ActivityItem,
  nowMs: number,
): string => {
  if (shortText !== '') {
    return shortText;
  }
  // The next turn matters more than the time or progress of the whole route.
  if (kind === 'navigation') {
    return '';
  }
  if (chronometer) {
    return chronometer.isCountdown
      ? formatCountdown(chronometer.originMs - nowMs)
      : formatDuration(nowMs - chronometer.originMs);
  }
  return progressPercent === null ? '' : `${progressPercent}%`;
};

export const getActivityTickOriginMs = ({
  shortText,
  chronometer,
  kind,
}: ActivityItem): number | null => {
  if (!chronometer || shortText !== '' || kind === 'navigation') {
    return null;
  }
  const hasEnded =
    chronometer.isCountdown && chronometer.originMs <= Date.now();
  return hasEnded ? null : chronometer.originMs;
};
