import type {
  RawAction,
  RawNotification,
} from '../../shared/native/NativeNotifications';
import { hasBit } from '../../shared/math/hasBit';
import { cleanLine } from '../../shared/text/cleanText';
import type {
  LockScreenPolicy,
  NotificationAction,
} from '../overlay/overlayEvents';

// Values of android.app.Notification and Notification.Action.
const FLAGS = {
  ongoing: 0x2,
  autoCancel: 0x10,
  noClear: 0x20,
  foregroundService: 0x40,
  groupSummary: 0x200,
  promotedOngoing: 0x40000,
};
const VISIBILITY_PRIVATE = 0;
const VISIBILITY_SECRET = -1;
const SEMANTIC_ACTION_REPLY = 1;

// Android itself shows at most three.
const MAX_VISIBLE_ACTION_COUNT = 3;

export const hasFlag = (
  raw: RawNotification,
  flagName: keyof typeof FLAGS,
): boolean => hasBit(raw.flags, FLAGS[flagName]);

export const hasStyle = (raw: RawNotification, styleName: string): boolean =>
  raw.template?.endsWith(`$${styleName}`) ?? false;

export const isOngoing = (raw: RawNotification): boolean =>
  hasFlag(raw, 'ongoing') || hasFlag(raw, 'foregroundService');

export const isClearable = (raw: RawNotification): boolean =>
  !isOngoing(raw) && !hasFlag(raw, 'noClear');

export const findReplyAction = (
  raw: RawNotification,
): RawAction | undefined => {
  const inputActions = raw.actions.filter(
    action => action.hasFreeFormRemoteInput,
  );
  const visibleActions = inputActions.filter(action => action.isVisible);
  const candidates = visibleActions.length > 0 ? visibleActions : inputActions;
  return (
    candidates.find(
      action => action.semanticAction === SEMANTIC_ACTION_REPLY,
    ) ?? candidates[0]
  );
};

/** The visible actions that take no text input. */
export const parseActions = (raw: RawNotification): NotificationAction[] =>
  raw.actions
    .flatMap((action, actionIndex) =>
      action.isVisible && !action.hasFreeFormRemoteInput
        ? [{ actionIndex, label: cleanLine(action.title) }]
        : [],
    )
    .filter(action => action.label !== '')
    .slice(0, MAX_VISIBLE_ACTION_COUNT);

// The strictest of the app's, the channel's and the user's setting applies.
const parseVisibility = ({
  visibility,
  ranking,
}: RawNotification): LockScreenPolicy['visibility'] => {
  const values = [
    visibility,
    ranking.channelVisibility,
    ranking.visibilityOverride,
  ];
  if (values.includes(VISIBILITY_SECRET)) {
    return 'secret';
  }
  return values.includes(VISIBILITY_PRIVATE) ? 'private' : 'public';
};

export const parseLockScreenPolicy = (
  raw: RawNotification,
): LockScreenPolicy => ({
  visibility: parseVisibility(raw),
  publicVersion: raw.publicVersion && {
    title: cleanLine(raw.publicVersion.title),
    text: cleanLine(raw.publicVersion.text),
  },
});
