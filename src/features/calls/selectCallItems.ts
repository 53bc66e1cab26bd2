import { isAppEnabled } from '../apps/allowedAppsSlice';
import type { Call, CallCommand } from '../overlay/overlayEvents';
import {
  compareNewestFirst,
  type PillItemBase,
  PRIORITIES,
} from '../pill/pillItem';
import { createAppSelector } from '../redux/createAppSelector';

export type CallItem = PillItemBase &
  Call & {
    type: 'call';
    /** The buttons to show, in order. */
    commands: CallCommand[];
  };

const COMMAND_ORDER: CallCommand[] = ['decline', 'answer', 'hangUp'];

const createCallItem = (call: Call, isPhoneGranted: boolean): CallItem => {
  const commands = COMMAND_ORDER.filter(command => {
    const route = call.commandRoutes[command];
    return route === 'intent' || (route === 'telecom' && isPhoneGranted);
  });
  const actions = commands.length > 0 ? [] : call.actions;
  const interruptsOpenView =
    call.state === 'ringing' && call.passesDoNotDisturb;
  return {
    ...call,
    type: 'call',
    id: call.key,
    priority: PRIORITIES.call,
    isHubOnly: false,
    commands,
    actions,
    interruptsOpenView,
    // A card without buttons would only cover the system's own.
    expandsAutomatically:
      interruptsOpenView && commands.length + actions.length > 0,
  };
};

export const selectCallItems = createAppSelector(
  [
    state => state.calls,
    state => state.allowedApps,
    state => state.status.isPhoneGranted,
  ],
  (calls, allowedApps, isPhoneGranted): CallItem[] =>
    Object.values(calls)
      .filter(
        call => call.isSystemCall || isAppEnabled(allowedApps, call.package),
      )
      // Reversed, so that the later key wins when postedAt is equal.
      .reverse()
      .sort(compareNewestFirst)
      // One item per app, because a call can change its key when it connects.
      .filter(
        (call, index, newestFirst) =>
          newestFirst.findIndex(other => other.package === call.package) ===
          index,
      )
      .map(call => createCallItem(call, isPhoneGranted)),
);
