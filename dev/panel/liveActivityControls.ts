import {
  CHAT_PACKAGE,
  NotificationFlag,
  NotificationTemplate,
} from '../builders';
import type { ButtonControl, ControlGroup } from './controlTypes';
import {
  createNotificationButton,
  createRemovalButton,
  type NotificationFields,
} from './eventButtons';

// These come from the chat package, because it is the only one that the scenarios allow.
const KEY_PREFIX = `0|${CHAT_PACKAGE}|live|`;

const createOngoingButton = (
  label: string,
  fields: NotificationFields,
): ButtonControl =>
  createNotificationButton(label, {
    key: KEY_PREFIX + label,
    flags: NotificationFlag.ONGOING,
    ...fields,
  });

export const LIVE_ACTIVITY_CONTROLS: ControlGroup = {
  title: 'Ongoing notifications',
  buttons: [
    createOngoingButton('Navigation', {
      appLabel: 'Maps',
      category: 'navigation',
      title: '300 m • Turn left',
      text: 'Harbour Street',
    }),
    createOngoingButton('Download', {
      appLabel: 'Files',
      category: 'progress',
      title: 'atlas.pdf',
      text: '21 MB of 50 MB',
      progress: 42,
      progressMax: 100,
    }),
    createOngoingButton('Live Update', {
      appLabel: 'Taxi',
      template: NotificationTemplate.PROGRESS,
      requestPromotedOngoing: true,
      shortCriticalText: '12 min',
      title: 'Your driver is on the way',
      text: 'Silver hatchback',
      progress: 30,
      progressMax: 100,
    }),
    createOngoingButton('Chronometer', {
      appLabel: 'Fitness',
      category: 'workout',
      title: 'Morning run',
      showChronometer: true,
    }),
    createRemovalButton('End all', ({ key }) => key.startsWith(KEY_PREFIX)),
  ],
};
