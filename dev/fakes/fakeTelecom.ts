import type { RawNotification } from '../../src/shared/native/NativeNotifications';
import type {
  Spec,
  TelephonyState,
} from '../../src/shared/native/NativeTelecom';
import { CallType } from '../builders/androidConstants';
import { createEventSource } from './eventSource';
import type { FakeContext } from './fakeContext';
import type { FakeNotifications } from './fakeNotifications';
import type { FakeServiceStatus } from './fakeServiceStatus';
import { convertToOngoingCall } from './notificationUpdates';

type CallState = 'idle' | 'ringing' | 'offHook';

export type TelecomControls = {
  getTelephonyState(): CallState;
  /** The state also follows the dialer's CallStyle notifications, and is idle once no call is left. */
  setTelephonyState(state: CallState): void;
};

const CALL_TYPES = { ringing: CallType.INCOMING, offHook: CallType.ONGOING };

const isDialerCall = ({
  isFromDialer,
  category,
  callType,
}: RawNotification): boolean =>
  isFromDialer && (category === 'call' || callType !== CallType.NONE);

export const createFakeTelecom = (
  context: FakeContext,
  serviceStatus: FakeServiceStatus,
  notifications: FakeNotifications,
): { module: Spec; controls: TelecomControls } => {
  const { getActiveNotifications, postNotification, removeNotification } =
    notifications.controls;
  const isPhoneGranted = (): boolean =>
    serviceStatus.controls.getStatus().isPhoneGranted;
  const events = createEventSource(context, isPhoneGranted);
  const stateChanged = events.createEmitter<TelephonyState>();
  let callState: CallState = 'idle';

  const emitState = (): void =>
    stateChanged.emit({ isRinging: callState === 'ringing' });

  const setTelephonyState = (state: CallState): void => {
    if (state !== callState) {
      callState = state;
      emitState();
    }
  };

  const findCall = (callType: number): RawNotification | undefined =>
    getActiveNotifications().find(
      notification =>
        isDialerCall(notification) && notification.callType === callType,
    );

  const assertCallState = (expectedState: CallState): void => {
    if (!isPhoneGranted()) {
      throw new Error('The phone permission is not granted');
    }
    if (callState !== expectedState) {
      throw new Error(
        `The call state must be ${expectedState}, but is ${callState}`,
      );
    }
  };

  notifications.onNotificationChanged(notification => {
    if (!isDialerCall(notification)) {
      return;
    }
    if (findCall(CallType.INCOMING)) {
      setTelephonyState('ringing');
    } else if (findCall(CallType.ONGOING)) {
      setTelephonyState('offHook');
    } else if (!findCall(CallType.NONE)) {
      setTelephonyState('idle');
    }
  });

  return {
    module: {
      onTelephonyStateChanged: stateChanged.subscribe,
      startEvents: async () => {
        if (isPhoneGranted()) {
          events.start();
          emitState();
        }
      },
      stopEvents: async () => events.stop(),
      acceptRingingCall: async () => {
        assertCallState('ringing');
        setTelephonyState('offHook');
        const call = findCall(CallType.INCOMING) ?? findCall(CallType.NONE);
        if (call) {
          postNotification(convertToOngoingCall(call));
        }
      },
      endCall: async expectedState => {
        assertCallState(expectedState);
        setTelephonyState('idle');
        const call =
          findCall(CALL_TYPES[expectedState]) ?? findCall(CallType.NONE);
        if (call) {
          removeNotification(call.key);
        }
      },
    },
    controls: { getTelephonyState: () => callState, setTelephonyState },
  };
};
