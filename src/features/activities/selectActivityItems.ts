import { isAppEnabled } from '../apps/allowedAppsSlice';
import {
  getPublicContent,
  isHiddenByLock,
  selectLockState,
} from '../notifications/lockScreenAccess';
import type { LiveActivity } from '../overlay/overlayEvents';
import { type PillItemBase, PRIORITIES } from '../pill/pillItem';
import { createAppSelector } from '../redux/createAppSelector';

export type ActivityItem = PillItemBase & LiveActivity & { type: 'activity' };

// Leaves room in the hub for messages, which have a higher priority.
const MAX_ACTIVITY_COUNT = 10;

// An app navigates one route at a time; a second notification is its copy for a watch.
const isNavigationCopy = (
  activity: LiveActivity,
  activities: LiveActivity[],
): boolean =>
  activity.kind === 'navigation' &&
  activity !==
    activities.find(
      other =>
        other.kind === 'navigation' && other.package === activity.package,
    );

const redactForLockScreen = (activity: LiveActivity): LiveActivity =>
  activity.lockScreen.visibility === 'public'
    ? { ...activity, actions: [] }
    : {
        ...activity,
        ...getPublicContent(activity),
        shortText: '',
        progressPercent: null,
        chronometer: null,
        actions: [],
      };

export const selectActivityItems = createAppSelector(
  [state => state.activities, state => state.allowedApps, selectLockState],
  (activitiesByKey, allowedApps, lockState): ActivityItem[] => {
    const activities = Object.values(activitiesByKey);
    return activities
      .filter(
        activity =>
          isAppEnabled(allowedApps, activity.package) &&
          !isHiddenByLock(activity.lockScreen, lockState) &&
          !isNavigationCopy(activity, activities),
      )
      .slice(-MAX_ACTIVITY_COUNT)
      .map(activity => ({
        ...(lockState === 'unlocked'
          ? activity
          : redactForLockScreen(activity)),
        type: 'activity',
        id: activity.key,
        priority: PRIORITIES.liveActivity,
        isHubOnly: false,
      }));
  },
);
