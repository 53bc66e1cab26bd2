import { screen } from '@testing-library/react-native';

import {
  CallType,
  DIALER_PACKAGE,
  NotificationFlag,
  NotificationTemplate,
} from '../../dev/builders';
import {
  advanceTime,
  expandPill,
  getCallArguments,
  measureCard,
  pressButton,
} from '../../dev/testing';
import {
  getPillLabel,
  type NotificationFields,
  queryButton,
  renderPill,
  SETTLE_MS,
} from '../support/renderPill';

const { GROUP_SUMMARY, ONGOING, ONLY_ALERT_ONCE } = NotificationFlag;

// The sources do not show which title and actions the platform generates for CallStyle.
describe.each([
  ['with', true],
  ['without', false],
])('CallStyle %s a title and actions', (_name, hasGeneratedFields) => {
  const buildCall = (
    name: string,
    actionTitles: string[],
  ): NotificationFields => ({
    key: 'call',
    category: 'call',
    flags: ONGOING,
    template: NotificationTemplate.CALL,
    callPerson: { name },
    ...(hasGeneratedFields && {
      title: name,
      actions: actionTitles.map(title => ({ title })),
    }),
  });

  const buildIncomingCall = (
    name: string,
    fields: NotificationFields = {},
  ) => ({
    ...buildCall(name, ['Decline', 'Answer']),
    callType: CallType.INCOMING,
    hasAnswerIntent: true,
    hasDeclineIntent: true,
    hasFullScreenIntent: true,
    ...fields,
  });

  const buildOngoingCall = (name: string, fields: NotificationFields = {}) => ({
    ...buildCall(name, ['Hang up']),
    callType: CallType.ONGOING,
    hasHangUpIntent: true,
    ...fields,
  });

  test('signal-call-key-change: offers Answer and Decline while ringing', async () => {
    const pill = await renderPill();
    await pill.postNotification(buildIncomingCall('Nora'));

    expect(queryButton('Answer')).toBeOnTheScreen();
    expect(queryButton('Decline')).toBeOnTheScreen();
    expect(queryButton('Hang up')).toBeNull();
  });

  test('signal-call-key-change: shows one item while both keys are active', async () => {
    const pill = await renderPill();
    await pill.postNotification(
      buildIncomingCall('Nora', { key: '0|com.chat|313389' }),
    );
    await pill.postNotification({
      key: '0|com.chat|313388',
      flags: ONGOING,
      text: 'Connecting',
    });
    await pill.postNotification(
      buildOngoingCall('Nora', { key: '0|com.chat|313388' }),
    );

    expect(await pill.readHubLabels()).toEqual([
      'Nora, 0:00, Call in progress',
    ]);
  });

  test('signal-call-key-change: offers only Hang up once established', async () => {
    const pill = await renderPill();
    await pill.postNotification(
      buildIncomingCall('Nora', { key: '0|com.chat|313389' }),
    );
    await pill.removeNotification('0|com.chat|313389');
    await pill.postNotification(
      buildOngoingCall('Nora', { key: '0|com.chat|313388' }),
    );
    await expandPill();

    expect(queryButton('Hang up')).toBeOnTheScreen();
    expect(queryButton('Answer')).toBeNull();
    expect(queryButton('Decline')).toBeNull();
  });

  test('signal-call-key-change: a service notice under the same key ends the call', async () => {
    const pill = await renderPill();
    await pill.postNotification(buildOngoingCall('Nora'));
    await pill.postNotification({
      key: 'call',
      flags: ONGOING,
      title: 'Stopping call service',
    });

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test.each([
    ['Lena, Incoming call', buildIncomingCall],
    ['Lena, 0:00, Call in progress', buildOngoingCall],
  ])(
    'whatsapp-call-group-summary: shows "%s"',
    async (expectedLabel, buildFields) => {
      const pill = await renderPill();
      await pill.postNotification(
        buildFields('Lena', { flags: GROUP_SUMMARY }),
      );

      expect(await pill.readHubLabels()).toEqual([expectedLabel]);
    },
  );

  test('whatsapp-call-group-summary: a message in the group keeps the call', async () => {
    const pill = await renderPill();
    await pill.postNotification(
      buildIncomingCall('Lena', { flags: GROUP_SUMMARY, groupKey: 'group' }),
    );
    await pill.postNotification({
      groupKey: 'group',
      title: 'Tomas',
      text: 'Hi',
    });

    expect(queryButton('Answer')).toBeOnTheScreen();
  });

  test('whatsapp-call-group-summary: follows the allow list', async () => {
    const pill = await renderPill({ allowedPackages: [] });
    await pill.postNotification(
      buildIncomingCall('Lena', { flags: GROUP_SUMMARY }),
    );

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test.each([
    ['Answer', 'answer to voicemail', 'answer'],
    ['Decline', 'Decline with message', 'decline'],
  ])(
    'dialer-three-call-actions: %s uses its intent, not "%s"',
    async (buttonName, title, expectedAction) => {
      const pill = await renderPill();
      const call = buildIncomingCall('Ada', { packageName: DIALER_PACKAGE });
      await pill.postNotification({
        ...call,
        actions: [...(call.actions ?? []), { title }],
      });
      await pressButton(buttonName);

      expect(getCallArguments(pill.device, 'sendCallAction')).toEqual([
        ['call', expectedAction],
      ]);
      expect(getCallArguments(pill.device, 'sendAction')).toEqual([]);
    },
  );

  describe('google-phone-incoming-call', () => {
    const dialer = { packageName: DIALER_PACKAGE };

    test('replaces music until it is declined', async () => {
      const pill = await renderPill();
      await pill.setSessions({ metadata: { title: 'Low Tide' } });
      await pill.postNotification(buildIncomingCall('Ada Brandt', dialer));
      expect(screen.queryByText('Low Tide')).toBeNull();

      await pressButton('Decline');
      expect(getPillLabel()).toBe('Low Tide');
    });

    test('the telephony state and the notification make one item', async () => {
      const pill = await renderPill();
      pill.device.setTelephonyState('ringing');
      await pill.postNotification(buildIncomingCall('Ada Brandt', dialer));

      expect(await pill.readHubLabels()).toEqual(['Ada Brandt, Incoming call']);
    });

    test('a connected call that keeps its fullScreenIntent shows its duration', async () => {
      const pill = await renderPill();
      await pill.postNotification(
        buildOngoingCall('Ada', {
          ...dialer,
          hasFullScreenIntent: true,
          showChronometer: true,
          eventTimeMs: Date.now() - 65_000,
        }),
      );

      expect(getPillLabel()).toBe('Ada, 1:05, Call in progress');
    });

    test("another caller's ongoing call does not hide a waiting call", async () => {
      const pill = await renderPill();
      await pill.postNotification(
        buildIncomingCall('Ben', { ...dialer, key: 'waiting' }),
      );
      await advanceTime(5);
      await pill.postNotification(buildOngoingCall('Ada', dialer));

      expect(queryButton('Ben, Incoming call')).toBeOnTheScreen();
    });
  });

  test.each([
    'com.samsung.android.incallui',
    'com.android.incallui',
    'com.asus.asusincallui',
  ])(
    'samsung-incallui-package: %s needs no allow list entry',
    async packageName => {
      const pill = await renderPill({ allowedPackages: [] });
      await pill.postNotification(buildIncomingCall('Ada', { packageName }));

      expect(queryButton('Answer')).toBeOnTheScreen();
    },
  );

  test('samsung-incallui-package: needs the Calls module', async () => {
    const pill = await renderPill({
      storedValues: { module_toggles: [{ key: 'call', enabled: false }] },
    });
    await pill.postNotification(
      buildIncomingCall('Ada', { packageName: 'com.samsung.android.incallui' }),
    );

    expect(await pill.readHubLabels()).toEqual([]);
  });
});

describe('conversations-legacy-call-actions', () => {
  const call = { key: 'call', category: 'call', flags: ONGOING, text: 'Ada' };

  test.each([
    ['Dismiss', 'Answer'],
    ['Ablehnen', 'Annehmen'],
    ['Ignorer', 'Décrocher'],
    ['Descartar', 'Contestar'],
    ['Dispensar', 'Atender'],
    ['Rifiuta', 'Rispondi'],
    ['Отклонить', 'Ответить'],
    ['Reddet', 'Cevapla'],
    ['Odrzuć', 'Połącz'],
    ['拒否', '応答'],
  ])(
    'shows the caller with the actions %s and %s',
    async (declineLabel, answerLabel) => {
      const pill = await renderPill();
      await pill.postNotification({
        ...call,
        title: 'Incoming call',
        hasFullScreenIntent: true,
        actions: [{ title: declineLabel }, { title: answerLabel }],
      });
      expect(queryButton('Incoming call, Ada')).toBeOnTheScreen();
      expect(queryButton(declineLabel)).toBeOnTheScreen();

      await pressButton(answerLabel);
      expect(getCallArguments(pill.device, 'sendAction')).toEqual([
        ['call', 1],
      ]);
    },
  );

  test('ends an ongoing call through its own action, not Telecom', async () => {
    const pill = await renderPill();
    await pill.postNotification({
      ...call,
      title: 'Ongoing call',
      actions: [{ title: 'Auflegen' }],
    });
    await expandPill();
    await pressButton('Auflegen');

    expect(getCallArguments(pill.device, 'sendAction')).toEqual([['call', 0]]);
    expect(getCallArguments(pill.device, 'endCall')).toEqual([]);
  });
});

describe('fossify-phone-custom-view', () => {
  const call = {
    packageName: 'org.fossify.phone',
    isFromDialer: true,
    category: 'call',
    flags: ONGOING,
    template: 'android.app.Notification$DecoratedCustomViewStyle',
  };

  test('answers through Telecom', async () => {
    const pill = await renderPill();
    pill.device.setTelephonyState('ringing');
    await pill.postNotification({ ...call, hasFullScreenIntent: true });
    await pressButton('Answer');

    expect(getPillLabel()).toBe('Phone call, 0:00, Call in progress');
  });

  test('rings without a fullScreenIntent once the telephony state arrives', async () => {
    const pill = await renderPill();
    await pill.postNotification(call);
    pill.device.setTelephonyState('ringing');
    await measureCard();

    expect(queryButton('Decline')).toBeOnTheScreen();
  });

  test('shows a generic caller and no buttons without the phone permission', async () => {
    const pill = await renderPill({ status: { isPhoneGranted: false } });
    await pill.postNotification({ ...call, hasFullScreenIntent: true });
    await expandPill();

    expect(queryButton('Phone call, Incoming call')).toBeOnTheScreen();
    expect(queryButton('Answer')).toBeNull();
    expect(queryButton('Decline')).toBeNull();
  });
});

describe('google-phone-missed-call', () => {
  const group = { packageName: DIALER_PACKAGE, groupKey: 'MissedCallGroup' };
  const missedCall = {
    ...group,
    key: 'calls/3',
    category: 'missed_call',
    flags: ONLY_ALERT_ONCE,
    template: NotificationTemplate.MESSAGING,
    messages: [{ senderName: 'Ada', text: 'Missed call' }],
    actions: [{ title: 'Call back' }, { title: 'Message' }],
  };

  test.each(['missed_call', 'call'])(
    'is one ordinary item with category %s',
    async category => {
      const pill = await renderPill({ allowedPackages: [DIALER_PACKAGE] });
      await pill.postNotification({
        ...group,
        flags: GROUP_SUMMARY,
        title: 'Missed call',
      });
      await pill.postNotification({ ...missedCall, category });
      await advanceTime(SETTLE_MS);

      expect(screen.queryByTestId('pill-card')).toBeNull();
      expect(await pill.readHubLabels()).toEqual([
        'Ada, Missed call, 1 unread',
      ]);
    },
  );

  test('a second missed call from the same person alerts', async () => {
    const pill = await renderPill({ allowedPackages: [DIALER_PACKAGE] });
    await pill.postNotification(missedCall);
    await advanceTime(60_000);
    await pill.postNotification({ ...missedCall, key: 'calls/4' });

    expect(pill.getAlertCount()).toBe(2);
  });
});

test('firefox-recording-category-call: shows nothing', async () => {
  const pill = await renderPill();
  await pill.postNotification({
    category: 'call',
    flags: ONGOING,
    title: 'Microphone is on',
  });

  expect(await pill.readHubLabels()).toEqual([]);
});

describe('teams-call-burst', () => {
  const call = {
    category: 'call',
    title: 'Ada',
    hasFullScreenIntent: true,
    actions: [{ title: 'Decline' }, { title: 'Accept' }],
  };

  test('shows one item and one alert', async () => {
    const pill = await renderPill();
    for (let index = 0; index < 4; index += 1) {
      await pill.postNotification(call);
      await advanceTime(400);
    }

    expect(await pill.readHubLabels()).toEqual(['Ada, Incoming call']);
    expect(pill.getAlertCount()).toBe(1);
  });

  test('a repost does not expand a collapsed call again', async () => {
    const pill = await renderPill();
    await pill.postNotification(call);
    await pressButton('Collapse');
    await advanceTime(400);
    await pill.postNotification(call);

    expect(screen.queryByTestId('pill-card')).toBeNull();
  });
});
