import { fireEvent, screen } from '@testing-library/react-native';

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
  pressButton,
  renderOverlay,
} from '../../dev/testing';
import { setDragging } from '../../src/features/pill/pillSlice';

const openMusicCard = async (options = {}) => {
  const app = await renderOverlay(options);
  await app.emitEvent(MEDIA_EVENT);
  await expandPill();
  return app;
};

const isExpanded = () => screen.queryByTestId('pill-card') !== null;

test('a tap outside collapses the card', async () => {
  const { device } = await openMusicCard();

  device.tapOutside();
  await flushEvents();

  expect(isExpanded()).toBe(false);
});

test('the Collapse button collapses the card', async () => {
  await openMusicCard();

  await pressButton('Collapse');

  expect(isExpanded()).toBe(false);
});

test('the card collapses after autoCollapseSec', async () => {
  await openMusicCard({
    storedValues: { pill_settings: { autoCollapseSec: 3 } },
  });

  await advanceTime(2999);
  expect(isExpanded()).toBe(true);
  await advanceTime(1);
  expect(isExpanded()).toBe(false);
});

test('a touch on the card restarts the auto-collapse timeout', async () => {
  await openMusicCard();
  await advanceTime(4000);

  fireEvent(screen.getByText('Band B'), 'startShouldSetResponderCapture');
  await advanceTime(4000);

  expect(isExpanded()).toBe(true);
});

test('a drag suspends auto-collapse', async () => {
  const { dispatch } = await openMusicCard();
  await dispatch(setDragging(true));

  await advanceTime(20_000);

  expect(isExpanded()).toBe(true);
});

test('the card collapses two minutes into a drag that never ends', async () => {
  const { dispatch } = await openMusicCard();
  await dispatch(setDragging(true));

  await advanceTime(120_000);

  expect(isExpanded()).toBe(false);
});

test('the card does not auto-collapse while TalkBack is on', async () => {
  await openMusicCard({ deviceState: { isScreenReaderOn: true } });

  await advanceTime(20_000);

  expect(isExpanded()).toBe(true);
});

test('an open card stays on its item when a message arrives', async () => {
  const { emitEvent } = await openMusicCard();

  await emitEvent(MESSAGE_EVENT);

  expect(screen.getByTestId('pill-card')).toHaveTextContent(/Song A/);
});

test('an incoming call replaces an open card', async () => {
  const { emitEvent } = await openMusicCard();

  await emitEvent(CALL_EVENT);

  expect(screen.getByTestId('pill-card')).toHaveTextContent(/Incoming call/);
});

test('a card does not reopen when its item is removed and returns', async () => {
  const { emitEvent } = await openMusicCard();

  await emitEvent({ event: 'raw_media_sessions', sessions: [] });
  await emitEvent(MEDIA_EVENT);

  expect(isExpanded()).toBe(false);
});

test('a tap on the header of a card opens the source app', async () => {
  const { device } = await openMusicCard();

  await pressButton('Song A, Band B');

  expect(getCallArguments(device, 'openSession')).toEqual([['com.player']]);
});
