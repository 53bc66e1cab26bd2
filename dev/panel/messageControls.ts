import {
  CHAT_PACKAGE,
  Importance,
  NotificationTemplate,
  REPLY_ACTION,
  SemanticAction,
} from '../builders';
import type { ButtonControl, ControlGroup } from './controlTypes';
import { createRemovalButton, type NotificationFields } from './eventButtons';

/** Each click adds one message to the conversation with senderName. */
const createMessageButton = (
  label: string,
  senderName: string,
  text: string,
  overrides: NotificationFields = {},
): ButtonControl => ({
  label,
  onClick: ({ device }) => {
    const key = `0|${CHAT_PACKAGE}|${senderName}`;
    const previous = device
      .getActiveNotifications()
      .find(notification => notification.key === key);

    device.emitEvent({
      event: 'raw_notification',
      notification: {
        key,
        category: 'msg',
        template: NotificationTemplate.MESSAGING,
        title: senderName,
        text,
        messages: [...(previous?.messages ?? []), { senderName, text }],
        actions: [REPLY_ACTION],
        ...overrides,
      },
    });
  },
});

export const MESSAGE_CONTROLS: ControlGroup = {
  title: 'Chat events',
  buttons: [
    createMessageButton('Direct', 'Nora Veld', 'Train is late'),
    createMessageButton('Group', 'Tomas', 'Kick-off moved to seven', {
      conversationTitle: 'Five-a-side',
      isGroupConversation: true,
      largeIcon: { id: 'group-avatar' },
    }),
    createMessageButton(
      'Long text',
      'Alexandria Montgomery-Featherstone',
      'The road past the lake is closed, so take the second exit after the bridge and follow the signs for the old mill. We left the key under the blue flowerpot, and there is soup in the fridge.',
    ),
    createMessageButton('Read-only', 'Parcel desk', 'Your parcel has arrived', {
      actions: [],
    }),
    createMessageButton('Actions and suggestions', 'Omar', 'Lunch at one?', {
      actions: [
        { title: 'Mark as read', semanticAction: SemanticAction.MARK_AS_READ },
        { title: 'Mute' },
        { ...REPLY_ACTION, choices: ['Sure', 'On my way', 'Not today'] },
      ],
    }),
    createMessageButton('Silent', 'Ivo', 'No rush on this', {
      ranking: { importance: Importance.LOW },
    }),
    createRemovalButton('Withdraw chats', ({ category }) => category === 'msg'),
  ],
  toggles: [
    {
      label: 'Failing replies',
      onChange: (device, isChecked) =>
        isChecked
          ? device.rejectMethod('sendReply')
          : device.restoreMethod('sendReply'),
    },
  ],
};
