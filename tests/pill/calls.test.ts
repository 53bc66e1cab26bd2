import { screen } from '@testing-library/react-native';

import {
  CallType,
  NotificationFlag,
  SAMPLE_CALL_KEY,
} from '../../dev/builders';
import { CALL_EVENT } from '../../dev/builders/specificationEvents';
import {
  advanceTime,
  expandPill,
  getCallArguments,
  getPillButton,
  pressButton,
  renderOverlay,
  swipePill,
} from '../../dev/testing';

const buildCallEvent = (notification: object) =>
  ({
    event: 'raw_notification',
    notification: {
      category: 'call',
      flags: NotificationFlag.ONGOING,
      hasFullScreenIntent: true,
      ...notification,
    },
  }) as const;

const DIALER_CALL_WITHOUT_INTENTS = buildCallEvent({
  key: 'dialer',
  packageName: 'com.google.android.dialer',
  title: 'Sam',
});

const CHAT_CALL = buildCallEvent({
  key: 'voip',
  packageName: 'com.chat',
  title: 'Omar',
  callType: CallType.INCOMING,
  hasAnswerIntent: true,
  hasDeclineIntent: true,
});

test('a call without a name shows the number', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(
    buildCallEvent({
      callType: CallType.INCOMING,
      callPerson: { uri: 'tel:%2B15550100' },
    }),
  );

  expect(screen.getByText('+15550100')).toBeOnTheScreen();
});

test('an incoming call does not auto-collapse', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(CALL_EVENT);

  await advanceTime(20_000);

  expect(screen.getByTestId('pill-card')).toBeOnTheScreen();
});

test('a call that the user collapsed stays collapsed when it is posted again', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(CALL_EVENT);
  await pressButton('Collapse');
  await advanceTime(500);

  await emitEvent(CALL_EVENT);

  expect(screen.queryByTestId('pill-card')).toBeNull();
});

test('a call suppressed by Do Not Disturb stays collapsed', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(
    buildCallEvent({
      ...CHAT_CALL.notification,
      ranking: { matchesInterruptionFilter: false },
    }),
  );

  expect(getPillButton()).toHaveAccessibleName('Omar, Incoming call');
});

test('a call can be answered on the lock screen', async () => {
  const { device, emitEvent } = await renderOverlay({
    deviceState: { isLocked: true },
  });
  await emitEvent(CALL_EVENT);

  await pressButton('Answer');

  expect(getCallArguments(device, 'sendCallAction')).toEqual([
    [SAMPLE_CALL_KEY, 'answer'],
  ]);
});

test('an answered call collapses to its duration', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(CALL_EVENT);
  await advanceTime(5000);

  await pressButton('Answer');
  await advanceTime(12_000);

  expect(screen.getByTestId('pill')).toHaveTextContent('0:12');
});

test('Hang up ends an ongoing call', async () => {
  const { device, emitEvent } = await renderOverlay();
  await emitEvent({ ...CALL_EVENT, state: 'ongoing' });
  await expandPill();

  await pressButton('Hang up');

  expect(device.getTelephonyState()).toBe('idle');
});

test('a call of an app that is not allowed is not shown', async () => {
  const { emitEvent } = await renderOverlay({ allowedPackages: [] });
  await emitEvent(CHAT_CALL);

  expect(screen.queryByTestId('pill')).toBeNull();
});

describe('a call without intents', () => {
  test.each([
    ['Answer', 'offHook'],
    ['Decline', 'idle'],
  ])('%s goes through Telecom', async (name, expectedState) => {
    const { device, emitEvent } = await renderOverlay();
    device.setTelephonyState('ringing');
    await emitEvent(DIALER_CALL_WITHOUT_INTENTS);

    await pressButton(name);

    expect(device.getTelephonyState()).toBe(expectedState);
  });

  test('shows only the caller without the phone permission', async () => {
    const { emitEvent } = await renderOverlay({
      status: { isPhoneGranted: false },
    });
    await emitEvent(DIALER_CALL_WITHOUT_INTENTS);

    await expandPill();

    expect(screen.getByText('Sam')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Answer|Decline/ })).toBeNull();
  });

  test('gets no Telecom buttons when another app posted it', async () => {
    const { emitEvent } = await renderOverlay();
    await emitEvent(buildCallEvent({ packageName: 'com.chat', title: 'Omar' }));

    await expandPill();

    expect(screen.queryByRole('button', { name: /Answer|Decline/ })).toBeNull();
  });
});

describe('with two ringing calls', () => {
  const declineFirstCall = async () => {
    const app = await renderOverlay();
    await app.emitEvent(CHAT_CALL);
    await app.emitEvent(CALL_EVENT);
    await pressButton('Decline');
    return app;
  };

  test('an immediate second Decline does not end the other call', async () => {
    const { device } = await declineFirstCall();

    await pressButton('Decline');

    expect(getCallArguments(device, 'sendCallAction')).toHaveLength(1);
  });

  test('the other call can be declined one second later', async () => {
    const { device } = await declineFirstCall();
    await advanceTime(1000);

    await pressButton('Decline');

    expect(device.getActiveNotifications()).toEqual([]);
  });
});

test('Decline can be repeated at once after it failed', async () => {
  const { device, emitEvent } = await renderOverlay();
  await emitEvent(CALL_EVENT);
  device.rejectMethod('sendCallAction');
  await pressButton('Decline');
  device.restoreMethod('sendCallAction');

  await pressButton('Decline');

  expect(device.getTelephonyState()).toBe('idle');
});

test('a collapsed ringing call stays ahead of a newer ongoing call', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(CHAT_CALL);
  await pressButton('Collapse');
  await advanceTime(1000);

  await emitEvent({ ...CALL_EVENT, state: 'ongoing' });

  expect(getPillButton()).toHaveAccessibleName('Omar, Incoming call');
});

test('a new caller on the key of a swiped call is shown', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(CALL_EVENT);
  await pressButton('Collapse');
  await swipePill('sideways');
  await advanceTime(1000);

  await emitEvent({ ...CALL_EVENT, name: 'Omar', number: '+15550101' });

  expect(screen.getByText('Omar')).toBeOnTheScreen();
});
