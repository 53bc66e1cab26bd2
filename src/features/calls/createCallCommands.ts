import type { BridgeModules } from '../../shared/native/bridgeModules';
import type { NotificationTracker } from '../notifications/createNotificationTracker';
import type { NativeOverlay } from '../overlay/NativeOverlay';
import type { CallCommand } from '../overlay/overlayEvents';
import { hasCallIntent, isSystemCall } from './parseCall';

export const createCallCommands = (
  { notifications, telecom }: BridgeModules,
  tracker: NotificationTracker,
): Pick<NativeOverlay, CallCommand> => {
  const telecomCommands: Record<CallCommand, () => Promise<void>> = {
    answer: () => telecom.acceptRingingCall(),
    decline: () => telecom.endCall('ringing'),
    hangUp: () => telecom.endCall('offHook'),
  };

  const sendCommand = async (
    key: string,
    command: CallCommand,
  ): Promise<void> => {
    const { raw } = tracker.getNotification(key);
    if (hasCallIntent(raw, command)) {
      return notifications.sendCallAction(key, command);
    }
    // For another app's call, Telecom would act on an unrelated phone call.
    if (!isSystemCall(raw)) {
      throw new Error(`The call has no intent for command "${command}"`);
    }
    return telecomCommands[command]();
  };

  return {
    answer: key => sendCommand(key, 'answer'),
    decline: key => sendCommand(key, 'decline'),
    hangUp: key => sendCommand(key, 'hangUp'),
  };
};
