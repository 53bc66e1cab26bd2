import type { Call, CallCommand } from '../overlay/overlayEvents';
import { setOpenView } from '../pill/pillSlice';
import { alertItem } from '../pill/pillThunks';
import { selectOpenCardItem } from '../pill/sceneSelectors';
import type { AppThunk } from '../redux/store';
import { setLastEndCommandTime, upsertCall } from './callsSlice';

// The second tap of a double tap could land on the next call's Decline or Hang up.
const END_COMMAND_DEBOUNCE_MS = 1000;

export const receiveCall =
  (call: Call, isNew: boolean): AppThunk =>
  (dispatch, getState) => {
    const previousState = getState().calls[call.key]?.state;
    dispatch(upsertCall(call));
    const hasStartedRinging =
      call.state === 'ringing' && previousState !== 'ringing';
    if (isNew && hasStartedRinging && call.passesDoNotDisturb) {
      dispatch(alertItem(call.key));
    }
  };

// An open call card would put Hang up where Answer or Decline was.
const closeCallCard = (): AppThunk => (dispatch, getState) => {
  if (selectOpenCardItem(getState())?.type === 'call') {
    dispatch(setOpenView(null));
  }
};

export const answerCall =
  (key: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { overlay, tryCommand }) => {
    if (await tryCommand('answer', () => overlay.answer(key))) {
      dispatch(closeCallCard());
    }
  };

export const endCall =
  (
    key: string,
    command: Exclude<CallCommand, 'answer'>,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { overlay, tryCommand }) => {
    const call = getState().calls[key];
    const nowMs = Date.now();
    if (
      !call?.commandRoutes[command] ||
      Math.abs(nowMs - (call.lastEndCommandAt ?? 0)) < END_COMMAND_DEBOUNCE_MS
    ) {
      return;
    }
    dispatch(setLastEndCommandTime(nowMs));
    if (await tryCommand(command, () => overlay[command](key))) {
      dispatch(closeCallCard());
    } else {
      dispatch(setLastEndCommandTime(null));
    }
  };
