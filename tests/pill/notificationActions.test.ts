import { screen } from '@testing-library/react-native';

import { REPLY_ACTION, Visibility } from '../../dev/builders';
import {
  expandPill,
  getCallArguments,
  pressButton,
  renderOverlay,
  typeReply,
} from '../../dev/testing';

const openCardWithActions = async (options = {}) => {
  const app = await renderOverlay(options);
  await app.emitEvent({
    event: 'raw_notification',
    notification: {
      key: 'chat',
      title: 'Omar',
      text: 'Lunch?',
      visibility: Visibility.PUBLIC,
      actions: [
        { ...REPLY_ACTION, choices: ['Sure'] },
        { title: 'Mark as read' },
        { title: 'Open on watch', isVisible: false },
      ],
      ranking: { smartReplies: ['Sure', 'Not today'] },
    },
  });
  await expandPill();
  return app;
};

const getButtonNames = () =>
  screen.getAllByRole('button').map(button => button.props.accessibilityLabel);

test('a card shows the visible actions and each suggested reply once', async () => {
  await openCardWithActions();

  expect(getButtonNames()).toEqual([
    'Collapse',
    'Open hub',
    'Omar',
    'Mark as read',
    'Sure',
    'Not today',
    'Send',
  ]);
});

test('an action is sent with its index among all actions', async () => {
  const { device } = await openCardWithActions();

  await pressButton('Mark as read');

  expect(getCallArguments(device, 'sendAction')).toEqual([['chat', 1]]);
});

test('a suggested reply fills the field without sending', async () => {
  const { device } = await openCardWithActions();

  await pressButton('Not today');

  expect(screen.getByPlaceholderText('Reply')).toHaveDisplayValue('Not today');
  expect(getCallArguments(device, 'sendReply')).toEqual([]);
});

test('no suggestion is offered over typed text', async () => {
  await openCardWithActions();

  await typeReply('Maybe at two');

  expect(getButtonNames()).not.toContain('Sure');
});

test('a locked card has no actions, suggestions or Send', async () => {
  await openCardWithActions({
    deviceState: { isLocked: true },
    storedValues: { pill_settings: { hideOnLock: false } },
  });

  expect(getButtonNames()).toEqual(['Collapse', 'Open hub', 'Omar']);
});
