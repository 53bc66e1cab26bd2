import { CHAT_PACKAGE, NotificationFlag } from '../builders';
import type { ControlGroup } from './controlTypes';
import {
  createEventButton,
  createNotificationButton,
  createRemovalButton,
  type NotificationFields,
} from './eventButtons';

const CALLER = { name: 'Sam', number: '+15550100' };

// Telecom cannot control another app's call, so only its notification can provide buttons.
const CHAT_CALL: NotificationFields = {
  key: `0|${CHAT_PACKAGE}|call`,
  category: 'call',
  flags: NotificationFlag.ONGOING,
  hasFullScreenIntent: true,
  title: 'Ada Brandt',
  text: 'Voice call',
};

export const CALL_CONTROLS: ControlGroup = {
  title: 'Call events',
  buttons: [
    createEventButton('Ringing', {
      event: 'call',
      state: 'ringing',
      ...CALLER,
    }),
    createNotificationButton('Without buttons', CHAT_CALL),
    createNotificationButton('Untyped actions', {
      ...CHAT_CALL,
      actions: [{ title: 'Dismiss' }, { title: 'Pick up' }],
    }),
    createEventButton('Ongoing', {
      event: 'call',
      state: 'ongoing',
      ...CALLER,
    }),
    createRemovalButton('End call', ({ category }) => category === 'call'),
  ],
};
