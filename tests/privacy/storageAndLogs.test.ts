import { inspect } from 'node:util';

import {
  buildNotification,
  buildStorageEntries,
  NotificationFlag,
  REPLY_ACTION,
} from '../../dev/builders';
import { createFakeStorage, type MethodName } from '../../dev/fakes';
import {
  advanceTime,
  expandPill,
  flushEvents,
  pressButton,
  typeReply,
} from '../../dev/testing';
import { updateSettings } from '../../src/features/settings/settingsSlice';
import { type RenderedPill, renderPill } from '../support/renderPill';

const MARKER = 'confidential';
const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'] as const;

afterEach(() => jest.restoreAllMocks());

/** getOutput returns every storage write, log line and console call so far. */
const renderWithOutputCapture = async () => {
  const storage = createFakeStorage(buildStorageEntries());
  const spies = [
    jest.spyOn(storage, 'setItem'),
    ...CONSOLE_METHODS.map(method => jest.spyOn(console, method)),
  ];
  const pill = await renderPill({ storage });
  const getOutput = () =>
    inspect([spies.map(spy => spy.mock.calls), pill.device.getLogLines()], {
      depth: null,
      maxArrayLength: null,
      maxStringLength: null,
    });
  return { pill, getOutput };
};

const replyToMessage = async (pill: RenderedPill) => {
  await pill.postNotification({
    key: MARKER,
    title: MARKER,
    text: MARKER,
    largeIcon: { id: MARKER },
    actions: [REPLY_ACTION],
  });
  await expandPill();
  await typeReply(MARKER);
  await pressButton('Send');
};

const answerCall = async (pill: RenderedPill) => {
  await pill.emitEvent({
    event: 'call',
    state: 'ringing',
    name: MARKER,
    number: MARKER,
  });
  await pressButton('Answer');
};

const pauseMusic = async (pill: RenderedPill) => {
  await pill.setSessions({
    metadata: { title: MARKER, artist: MARKER, art: { id: MARKER } },
  });
  await expandPill();
  await pressButton('Pause');
};

const stopNavigation = async (pill: RenderedPill) => {
  await pill.postNotification({
    category: 'navigation',
    flags: NotificationFlag.ONGOING,
    title: MARKER,
    actions: [{ title: 'Stop' }],
  });
  await expandPill();
  await pressButton('Stop');
};

describe.each<[string, typeof answerCall, MethodName]>([
  ['a message and its reply', replyToMessage, 'sendReply'],
  ['a call', answerCall, 'sendCallAction'],
  ['a track', pauseMusic, 'loadImage'],
  ['a live activity', stopNavigation, 'sendAction'],
])('the content of %s', (_name, performFlow, method) => {
  test('reaches neither storage nor a log', async () => {
    const { pill, getOutput } = await renderWithOutputCapture();
    await performFlow(pill);
    await pill.dispatch(updateSettings({ theme: 'neon' }));

    expect(getOutput()).toContain('neon');
    expect(getOutput()).not.toContain(MARKER);
  });

  test(`is not logged when a ${method} error quotes it`, async () => {
    const { pill, getOutput } = await renderWithOutputCapture();
    pill.device.rejectMethod(method, new Error(MARKER));
    await performFlow(pill);
    await pill.dispatch(updateSettings({ theme: 'neon' }));

    expect(getOutput()).toContain('failed');
    expect(getOutput()).not.toContain(MARKER);
  });
});

test('the content of a malformed notification is not logged', async () => {
  const { pill, getOutput } = await renderWithOutputCapture();
  pill.device.postNotification({
    ...buildNotification({ key: MARKER, title: MARKER }),
    actions: MARKER as never,
  });
  await flushEvents();

  expect(getOutput()).toContain('failed');
  expect(getOutput()).not.toContain(MARKER);
});

test('notifications, calls and media cause no storage write', async () => {
  const pill = await renderPill();
  const setItem = jest.spyOn(pill.device.storage, 'setItem');
  await pauseMusic(pill);
  await pressButton('Collapse');
  await replyToMessage(pill);
  await answerCall(pill);
  await advanceTime(5000);

  expect(setItem).not.toHaveBeenCalled();
});
