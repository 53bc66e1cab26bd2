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

// Without typed intents, name can hold a status such as "Incoming call".
const hasCallerName = (call: Call): boolean =>
  call.name !== '' && Object.values(call.commandRoutes).includes('intent');

// A call can change its key when it connects, so only the caller tells an app's calls apart.
const isSameCall = (a: Call, b: Call): boolean =>
  a.package === b.package &&
  (a.name === b.name || !hasCallerName(a) || !hasCallerName(b));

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
      .filter(
        (call, index, newestFirst) =>
          newestFirst.findIndex(other => isSameCall(other, call)) === index,
      )
      .map(call => createCallItem(call, isPhoneGranted)),
);
