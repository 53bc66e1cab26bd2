import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  CALL_EVENT,
  MEDIA_EVENT,
  MESSAGE_EVENT,
} from '../../dev/builders/specificationEvents';
import {
  advanceTime,
  expandPill,
  flushEvents,
  getCallArguments,
  openHub,
  pressButton,
  renderOverlay,
  typeReply,
} from '../../dev/testing';
import { collapsePill } from '../../src/features/pill/pillThunks';
import { renderMessage } from '../support/renderMessage';

const openMessageCard = async () => {
  const app = await renderMessage();
  await expandPill();
  return app;
};

const getReplyField = () => screen.getByPlaceholderText('Reply');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

test('Reply is hidden without a reply action', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent({ ...MESSAGE_EVENT, hasReply: false });
  await expandPill();

  expect(screen.queryByPlaceholderText('Reply')).toBeNull();
});

test('Send is disabled for whitespace', async () => {
  await openMessageCard();

  await typeReply(' \u00A0\n');

  expect(getSendButton()).toBeDisabled();
});

test('a reply is sent without its surrounding whitespace', async () => {
  const { device } = await openMessageCard();

  await typeReply(' on my way ');
  await pressButton('Send');

  expect(getCallArguments(device, 'sendReply')).toEqual([
    [MESSAGE_EVENT.key, 0, 'on my way'],
  ]);
});

test.each(['a', '😀'])('Send is enabled for 1,000 × %s', async character => {
  await openMessageCard();

  await typeReply(character.repeat(1000));

  expect(getSendButton()).toBeEnabled();
});

test('1,001 characters are rejected with an error', async () => {
  await openMessageCard();

  await typeReply('a'.repeat(1001));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Too long: 1001 of 1000 characters',
  );
  expect(getSendButton()).toBeDisabled();
});

test('two quick submissions send once', async () => {
  const { device } = await openMessageCard();
  await typeReply('ok');

  fireEvent(getReplyField(), 'submitEditing');
  fireEvent(getReplyField(), 'submitEditing');
  await flushEvents();

  expect(getCallArguments(device, 'sendReply')).toHaveLength(1);
});

test('a failed send keeps the draft, with an error', async () => {
  const { device } = await openMessageCard();
  device.rejectMethod('sendReply');

  await typeReply('ok');
  await pressButton('Send');

  expect(screen.getByRole('alert')).toHaveTextContent(/Could not send/);
  expect(getReplyField()).toHaveDisplayValue('ok');
});

test('a draft survives an incoming call', async () => {
  const { emitEvent } = await openMessageCard();
  await typeReply('be right');

  await emitEvent(CALL_EVENT);
  await advanceTime(20_000);
  await pressButton('Decline');
  await expandPill();

  expect(getReplyField()).toHaveDisplayValue('be right');
});

test('a reply goes to its own conversation when another message arrives', async () => {
  const { device, emitEvent } = await openMessageCard();
  await typeReply('ok');

  await emitEvent({ ...MESSAGE_EVENT, key: 'other', title: 'Omar' });
  await pressButton('Send');

  expect(getCallArguments(device, 'sendReply')).toEqual([
    [MESSAGE_EVENT.key, 0, 'ok'],
  ]);
});

test('the card stays open when newer messages fill the hub', async () => {
  const { emitEvent } = await openMessageCard();
  await emitEvent(MEDIA_EVENT);
  await typeReply('ok');

  for (let index = 0; index < 20; index++) {
    await emitEvent({
      ...MESSAGE_EVENT,
      key: `other-${index}`,
      title: `Sender ${index}`,
    });
  }

  expect(getReplyField()).toHaveDisplayValue('ok');
});

test('a draft is not offered to another conversation that reuses the key', async () => {
  const { emitEvent } = await openMessageCard();
  await typeReply('for Sam only');

  await emitEvent({ ...MESSAGE_EVENT, title: 'Omar' });

  expect(getReplyField()).toHaveDisplayValue('');
});

test('typing suspends auto-collapse', async () => {
  await openMessageCard();
  await typeReply('o');

  await advanceTime(20_000);

  expect(getReplyField()).toBeOnTheScreen();
});

test('a tap on the keyboard, which is outside the window, does not collapse the card', async () => {
  const { device } = await openMessageCard();
  await typeReply('o');

  device.tapOutside();
  await flushEvents();

  expect(getReplyField()).toBeOnTheScreen();
});

describe('the window', () => {
  test('becomes focusable with the reply field', async () => {
    const { device } = await openMessageCard();
    expect(device.getWindowState().isFocusable).toBe(false);

    await typeReply('o');

    expect(device.getWindowState().isFocusable).toBe(true);
  });

  test.each<
    [string, (app: Awaited<ReturnType<typeof openMessageCard>>) => unknown]
  >([
    ['Send', () => pressButton('Send')],
    ['Cancel', () => pressButton('Cancel')],
    ['two minutes without typing', () => advanceTime(120_000)],
    ['Back', ({ device }) => device.pressBack()],
    ['opening the hub', () => openHub()],
    ['an incoming call', ({ emitEvent }) => emitEvent(CALL_EVENT)],
    [
      'removal of the message',
      ({ emitEvent }) =>
        emitEvent({ event: 'notification_removed', key: MESSAGE_EVENT.key }),
    ],
    [
      'screen-off',
      ({ device }) => device.setDeviceState({ isScreenOn: false }),
    ],
  ])('stops being focusable after %s', async (_name, endReply) => {
    const app = await openMessageCard();
    await typeReply('ok');

    await endReply(app);
    await flushEvents();

    expect(app.device.getWindowState().isFocusable).toBe(false);
  });

  test('ignores a focus event that arrives after the card has closed', async () => {
    const { device, store } = await openMessageCard();

    await act(async () => {
      store.dispatch(collapsePill());
      fireEvent(getReplyField(), 'focus');
    });
    await expandPill();

    expect(device.getWindowState().isFocusable).toBe(false);
  });

  test('does not become focusable by itself when an interrupted card returns', async () => {
    const { device, emitEvent } = await openMessageCard();
    await typeReply('ok');
    await emitEvent(CALL_EVENT);

    await pressButton('Decline');

    expect(getReplyField()).toBeOnTheScreen();
    expect(device.getWindowState().isFocusable).toBe(false);
  });
});
