import { createAction } from '@reduxjs/toolkit';

import type { AppThunk } from '../redux/store';

/** The payload is the key. Every slice that holds data under notification keys handles it. */
export const removeNotification = createAction<string>(
  'notifications/removeNotification',
);

export const sendNotificationAction =
  (key: string, actionIndex: number): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { overlay, tryCommand }) =>
    tryCommand('sendAction', () => overlay.sendAction(key, actionIndex));
