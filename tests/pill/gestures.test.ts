import { screen } from '@testing-library/react-native';

import {
  MEDIA_EVENT,
  MESSAGE_EVENT,
} from '../../dev/builders/specificationEvents';
import {
  advanceTime,
  getCallArguments,
  getHubLabels,
  getPillButton,
  openHub,
  performAccessibilityAction,
  renderOverlay,
  swipePill,
} from '../../dev/testing';
import { renderMessage } from '../support/renderMessage';

const performPillAction = (name: string) =>
  performAccessibilityAction(getPillButton(), name);

test.each([
  ['a sideways swipe', () => swipePill('sideways')],
  ['the moveToHub accessibility action', () => performPillAction('moveToHub')],
])('%s removes the item from the pill', async (_name, moveToHub) => {
  await renderMessage();

  await moveToHub();

  expect(screen.queryByTestId('pill')).toBeNull();
});

test.each([
  ['a downward swipe', () => swipePill('down')],
  ['the openShade accessibility action', () => performPillAction('openShade')],
])('%s opens the notification shade', async (_name, openShade) => {
  const { device } = await renderMessage();

  await openShade();

  expect(getCallArguments(device, 'openNotificationShade')).toHaveLength(1);
});

test.each([
  ['a long press', () => openHub()],
  ['the longpress accessibility action', () => performPillAction('longpress')],
])('%s opens the hub', async (_name, performGesture) => {
  await renderMessage();

  await performGesture();

  expect(screen.getByTestId('hub-item')).toBeOnTheScreen();
});

test('a swiped item stays in the hub', async () => {
  const { emitEvent } = await renderMessage();
  await emitEvent(MEDIA_EVENT);

  await swipePill('sideways');
  await openHub();

  expect(getHubLabels()).toContain('Sam, Running late, 3 unread');
});

test('a swiped conversation returns with its next message', async () => {
  const { emitEvent } = await renderMessage();
  await swipePill('sideways');

  await emitEvent({ ...MESSAGE_EVENT, text: 'Here now', unread: 4 });

  expect(screen.getByText('Here now')).toBeOnTheScreen();
});

test('swiped music stays hub-only when the track changes', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(MEDIA_EVENT);
  await swipePill('sideways');
  await advanceTime(1000);

  await emitEvent({ ...MEDIA_EVENT, title: 'Song B' });

  expect(screen.queryByTestId('pill')).toBeNull();
});

test('swiped music returns when playback starts again', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(MEDIA_EVENT);
  await swipePill('sideways');
  await emitEvent({ ...MEDIA_EVENT, playing: false });
  await advanceTime(1000);

  await emitEvent(MEDIA_EVENT);

  expect(screen.getByText('Song A')).toBeOnTheScreen();
});
