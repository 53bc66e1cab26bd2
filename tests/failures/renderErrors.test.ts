import { screen } from '@testing-library/react-native';

import { REPLY_ACTION } from '../../dev/builders';
import { advanceTime, expandPill, typeReply } from '../../dev/testing';
import { callView } from '../../src/widgets/pill/items/call/callView';
import { messageView } from '../../src/widgets/pill/items/message/messageView';
import { getPillLabel, renderPill, SETTLE_MS } from '../support/renderPill';

const MESSAGE = { title: 'Ada', text: 'Hi', actions: [REPLY_ACTION] };

const throwRenderError = (): never => {
  throw new Error('confidential');
};

const makeCardThrow = (view: { Card: unknown }) =>
  jest
    .spyOn(view as { Card: () => never }, 'Card')
    .mockImplementation(throwRenderError);

beforeEach(() => {
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

test('a card that throws leaves only the collapsed pill touchable', async () => {
  const pill = await renderPill();
  await pill.postNotification(MESSAGE);
  const expectedBounds = pill.device.getWindowState().layout.touchBounds;
  await expandPill();
  makeCardThrow(messageView);
  await pill.postNotification({ ...MESSAGE, text: 'Lunch?' });

  expect(getPillLabel()).toBe('Ada, Lunch?, 1 unread');
  expect(pill.device.getWindowState().layout.touchBounds).toEqual(
    expectedBounds,
  );
});

test('a card that throws during typing releases the keyboard', async () => {
  const pill = await renderPill();
  await pill.postNotification(MESSAGE);
  await expandPill();
  await typeReply('ok');
  makeCardThrow(messageView);
  await pill.postNotification({ ...MESSAGE, text: 'Lunch?' });

  expect(pill.device.getWindowState().isFocusable).toBe(false);
});

test('a card that throws as it opens returns to the collapsed pill', async () => {
  const pill = await renderPill();
  makeCardThrow(messageView);
  await pill.postNotification(MESSAGE);
  await expandPill();

  expect(getPillLabel()).toBe('Ada, Hi, 1 unread');
});

test('a render error is logged without its message', async () => {
  const pill = await renderPill();
  makeCardThrow(messageView);
  await pill.postNotification(MESSAGE);
  await expandPill();

  expect(pill.device.getLogLines()).toEqual(['renderPill failed: Error']);
});

test('a call card that throws does not expand again', async () => {
  const pill = await renderPill();
  makeCardThrow(callView);
  await pill.emitEvent({ event: 'call', state: 'ringing', name: 'Ben' });
  await advanceTime(SETTLE_MS);

  expect(getPillLabel()).toBe('Ben, Incoming call');
  expect(pill.device.getLogLines()).toHaveLength(1);
});

test('a collapsed pill that throws is not touchable', async () => {
  const pill = await renderPill({ OverlayVisualizer: throwRenderError });
  await pill.setSessions({ metadata: { title: 'Low Tide' } });

  expect(screen.queryByTestId('pill')).toBeNull();
  expect(pill.device.getWindowState().layout.touchBounds).toEqual([]);
});

test('a collapsed pill that throws does not block the next item', async () => {
  const pill = await renderPill({ OverlayVisualizer: throwRenderError });
  await pill.setSessions({ metadata: { title: 'Low Tide' } });
  await pill.postNotification(MESSAGE);

  expect(getPillLabel()).toBe('Ada, Hi, 1 unread');
});
