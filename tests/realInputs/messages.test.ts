import { screen } from '@testing-library/react-native';

import {
  Importance,
  NotificationFlag,
  NotificationTemplate,
  REPLY_ACTION,
  SemanticAction,
  Visibility,
} from '../../dev/builders';
import { drawArtwork } from '../../dev/fakes/svgImages';
import {
  advanceTime,
  expandPill,
  getCallArguments,
  pressButton,
  swipePill,
  typeReply,
} from '../../dev/testing';
import { HOUR_MS } from '../../src/shared/time/units';
import {
  getImageUris,
  getPillLabel,
  type NotificationFields,
  queryButton,
  queryReplyField,
  renderPill,
  SETTLE_MS,
} from '../support/renderPill';

// Every case posts as com.chat, labelled "Chat", so that no rule can depend on a package name.

const { GROUP_SUMMARY, ONLY_ALERT_ONCE } = NotificationFlag;
const MARK_READ_ACTION = {
  title: 'Mark as read',
  semanticAction: SemanticAction.MARK_AS_READ,
};

const buildChat = (
  senderName: string,
  texts: string[],
  fields: NotificationFields = {},
): NotificationFields => ({
  key: senderName,
  category: 'msg',
  template: NotificationTemplate.MESSAGING,
  title: senderName,
  text: texts.at(-1),
  messages: texts.map(text => ({ senderName, text })),
  ...fields,
});

const buildSummary = (fields: NotificationFields = {}): NotificationFields => ({
  key: 'summary',
  groupKey: 'group',
  flags: GROUP_SUMMARY,
  ...fields,
});

describe('signal-direct-message', () => {
  const chat = buildChat('Nora Veld', ['Train is late'], {
    groupKey: 'group',
    badgeCount: 1,
    largeIcon: { id: 'nora' },
    actions: [
      MARK_READ_ACTION,
      REPLY_ACTION,
      { ...MARK_READ_ACTION, isVisible: false },
      { title: 'Reply', hasFreeFormRemoteInput: true, isVisible: false },
    ],
  });

  test('shows the avatar, sender, snippet and badge', async () => {
    const pill = await renderPill();
    await pill.postNotification(chat);

    expect(getPillLabel()).toBe('Nora Veld, Train is late, 1 unread');
    expect(screen.getByTestId('pill-badge')).toHaveTextContent('1');
    expect(getImageUris()).toEqual([drawArtwork('nora')]);
  });

  test('replies through the visible action', async () => {
    const pill = await renderPill();
    await pill.postNotification(chat);
    await expandPill();
    await typeReply('ok');
    await pressButton('Send');

    expect(getCallArguments(pill.device, 'sendReply')).toEqual([
      [chat.key, 1, 'ok'],
    ]);
  });

  test('does not repeat the wearable actions', async () => {
    const pill = await renderPill();
    await pill.postNotification(chat);
    await expandPill();

    expect(screen.getAllByText('Mark as read')).toHaveLength(1);
  });

  test('the summary adds no item and no alert', async () => {
    const pill = await renderPill();
    await pill.postNotification(chat);
    await advanceTime(SETTLE_MS);
    await pill.postNotification(
      buildSummary({ title: 'Signal', badgeCount: 2 }),
    );
    await advanceTime(SETTLE_MS);

    expect(await pill.readHubLabels()).toHaveLength(1);
    expect(pill.getAlertCount()).toBe(1);
  });

  test('an unchanged repost does not undo a swipe', async () => {
    const pill = await renderPill();
    await pill.postNotification(chat);
    await swipePill('sideways');
    await advanceTime(SETTLE_MS);
    await pill.postNotification(chat);

    expect(screen.queryByTestId('pill')).toBeNull();
  });

  test('the same text alerts again after the chat was read', async () => {
    const pill = await renderPill();
    await pill.postNotification(chat);
    await pill.removeNotification('Nora Veld');
    await advanceTime(SETTLE_MS);
    await pill.postNotification(chat);

    expect(pill.getAlertCount()).toBe(2);
  });
});

test('signal-bidi-isolated-name: shows the name and initial without the isolates', async () => {
  const pill = await renderPill();
  await pill.postNotification(buildChat('\u2068Зоя Лапина\u2069', ['Привет']));

  expect(getPillLabel()).toBe('Зоя Лапина, Привет, 1 unread');
  expect(
    screen.getByText('З', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('signal-group-throttled-alert: updates the item to the newest sender', async () => {
  const pill = await renderPill();
  const group = { isGroupConversation: true, conversationTitle: 'Allotment' };
  const firstEntry = { senderName: 'Nora', text: 'Seeds are in' };
  await pill.postNotification({ ...group, messages: [firstEntry] });
  await pill.postNotification({
    ...group,
    flags: ONLY_ALERT_ONCE,
    badgeCount: 2,
    messages: [firstEntry, { senderName: 'Ivo', text: 'Great' }],
  });

  expect(await pill.readHubLabels()).toEqual([
    'Allotment, Ivo: Great, 2 unread',
  ]);
});

test('signal-no-reply-action: shows the preview without Reply', async () => {
  const pill = await renderPill();
  await pill.postNotification(buildChat('Nora', ['Message request']));
  await expandPill();

  expect(screen.getByText('Message request')).toBeOnTheScreen();
  expect(queryReplyField()).toBeNull();
});

describe('telegram-direct-message-burst', () => {
  const chat = buildChat('Ivo', ['Hi', 'Hi', 'Call me'], {
    text: 'Hi\n\nHi\n\nCall me',
    badgeCount: 3,
  });

  test.each([
    ['no conversation title', {}],
    [
      'the count in a conversation title',
      { conversationTitle: 'Ivo (3)', isGroupConversation: true },
    ],
  ])('shows the newest message and badge 3 with %s', async (_name, fields) => {
    const pill = await renderPill();
    await pill.postNotification({ ...chat, ...fields });

    expect(getPillLabel()).toBe('Ivo, Call me, 3 unread');
  });

  test('alerts once for three posts within a second', async () => {
    const pill = await renderPill();
    await pill.postNotification(buildChat('Ivo', ['Hi']));
    await advanceTime(300);
    await pill.postNotification(buildChat('Ivo', ['Hi', 'Hi']));
    await advanceTime(300);
    await pill.postNotification(chat);

    expect(pill.getAlertCount()).toBe(1);
  });
});

describe('element-x-image-with-caption', () => {
  test.each(['image/jpeg', 'image/'])(
    'counts an %s entry and its caption once',
    async dataMimeType => {
      const pill = await renderPill();
      await pill.postNotification({
        title: 'Mara',
        messages: [
          { text: 'Image', dataMimeType },
          { text: 'View from the hut' },
        ],
      });

      expect(getPillLabel()).toBe('Mara, View from the hut, 1 unread');
    },
  );

  test('counts a text sent a minute after an image separately', async () => {
    const pill = await renderPill();
    await pill.postNotification({
      title: 'Mara',
      messages: [
        { dataMimeType: 'image/jpeg', timestampMs: Date.now() - 60_000 },
        { text: 'Seen it?' },
      ],
    });

    expect(getPillLabel()).toBe('Mara, Seen it?, 2 unread');
  });

  test("uses the notification's text for an entry without text", async () => {
    const pill = await renderPill();
    await pill.postNotification({
      title: 'Mara',
      text: 'Photo',
      messages: [{ dataMimeType: 'image/jpeg' }],
    });

    expect(getPillLabel()).toBe('Mara, Photo, 1 unread');
  });
});

test('element-x-reply-failed: shows the failure text without Reply', async () => {
  const pill = await renderPill();
  await pill.postNotification(
    buildChat('Mara', ['Coming?'], { actions: [REPLY_ACTION] }),
  );
  await expandPill();
  await typeReply('Yes');
  await pressButton('Send');
  await pill.postNotification({
    key: 'Mara',
    messages: [
      { senderName: 'Mara', text: 'Coming?' },
      { senderName: null, text: 'Failed to send' },
    ],
  });
  await expandPill();

  expect(screen.getByText('Failed to send')).toBeOnTheScreen();
  expect(queryReplyField()).toBeNull();
});

describe('conversations-key-becomes-summary', () => {
  const untaggedChat = buildChat('Ada', ['Hello'], { key: 'untagged' });
  const posts = {
    oldChat: buildChat('Ada', ['Hello'], { groupKey: 'group' }),
    newChat: buildChat('Ben', ['Lunch?'], { groupKey: 'group' }),
    summary: buildSummary({
      key: 'untagged',
      template: NotificationTemplate.INBOX,
      title: '2 conversations',
      textLines: ['Ada: Hello', 'Ben: Lunch?'],
    }),
  };

  test.each<[(keyof typeof posts)[]]>([
    [['oldChat', 'newChat', 'summary']],
    [['newChat', 'oldChat', 'summary']],
    [['summary', 'oldChat', 'newChat']],
    [['summary', 'newChat', 'oldChat']],
  ])('lists the new chat above the old one after %j', async order => {
    const pill = await renderPill();
    await pill.postNotification(untaggedChat);
    for (const name of order) {
      await advanceTime(5);
      await pill.postNotification(posts[name]);
    }
    await advanceTime(SETTLE_MS);

    expect(await pill.readHubLabels()).toEqual([
      'Ben, Lunch?, 1 unread',
      'Ada, Hello, 1 unread',
    ]);
  });

  test.each([
    ['oldChat', 'summary'],
    ['summary', 'oldChat'],
  ] as const)('does not alert again for %s, then %s', async (first, second) => {
    const pill = await renderPill();
    await pill.postNotification(untaggedChat);
    await advanceTime(SETTLE_MS);
    await pill.postNotification(posts[first]);
    await pill.postNotification(posts[second]);

    expect(getPillLabel()).toBe('Ada, Hello, 1 unread');
    expect(pill.getAlertCount()).toBe(1);
  });

  test('keeps the chat when it returns to the untagged key', async () => {
    const pill = await renderPill();
    await pill.postNotification(untaggedChat);
    await pill.postNotification(posts.oldChat);
    await pill.postNotification(posts.summary);
    await advanceTime(SETTLE_MS);
    await pill.postNotification(untaggedChat);
    await pill.removeNotification('Ada');

    expect(await pill.readHubLabels()).toEqual(['Ada, Hello, 1 unread']);
    expect(pill.getAlertCount()).toBe(1);
  });
});

describe('fossify-sms-own-reply-repost', () => {
  const chat = buildChat('Omar', ['Lunch?'], {
    actions: [
      { title: 'Reply', hasFreeFormRemoteInput: true },
      { title: 'Mark as read' },
    ],
  });

  test('replies without a semantic action, and clears the badge', async () => {
    const pill = await renderPill();
    await pill.postNotification(chat);
    await expandPill();
    await typeReply('ok');
    await pressButton('Send');

    expect(getCallArguments(pill.device, 'sendReply')).toEqual([
      ['Omar', 0, 'ok'],
    ]);
    expect(screen.queryByTestId('pill-badge')).toBeNull();
  });

  test('a reply from the system shade removes the item', async () => {
    const pill = await renderPill();
    await pill.postNotification(chat);
    await pill.postNotification({
      ...chat,
      flags: ONLY_ALERT_ONCE,
      messages: [{ text: 'Lunch?' }, { senderName: null, text: 'ok' }],
    });

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test('counts only the messages after the reply', async () => {
    const pill = await renderPill();
    await pill.postNotification({
      ...chat,
      messages: [
        { text: 'Lunch?' },
        { senderName: null, text: 'ok' },
        { text: 'At one' },
      ],
    });

    expect(getPillLabel()).toBe('Omar, At one, 1 unread');
  });
});

describe('fossify-sms-privacy-modes', () => {
  test('sender-only mode shows the body only in the card', async () => {
    const pill = await renderPill();
    await pill.postNotification({
      category: 'msg',
      template: NotificationTemplate.BIG_TEXT,
      title: 'Omar',
      bigText: 'The code is 4417',
    });
    expect(getPillLabel()).toBe('Omar, New message, 1 unread');

    await expandPill();
    expect(screen.getByText('The code is 4417')).toBeOnTheScreen();
  });

  test('nothing mode shows the app label and a generic line', async () => {
    const pill = await renderPill();
    await pill.postNotification({
      category: 'msg',
      actions: [MARK_READ_ACTION],
    });

    expect(getPillLabel()).toBe('Chat, New message, 1 unread');
  });
});

test('google-messages-sms: shows one item per thread and no blank summary', async () => {
  const pill = await renderPill();
  const key = '0|com.chat|2|incoming_message';
  await pill.postNotification(
    buildChat('(555) 010-0142', ['Hi'], { key: `${key}:2`, groupKey: 'group' }),
  );
  await pill.postNotification(
    buildChat('(555) 010-0199', ['Hi'], { key: `${key}:3`, groupKey: 'group' }),
  );
  await pill.postNotification(buildSummary({ flags: 536, category: 'msg' }));
  await advanceTime(SETTLE_MS);

  expect(await pill.readHubLabels()).toEqual([
    '(555) 010-0199, Hi, 1 unread',
    '(555) 010-0142, Hi, 1 unread',
  ]);
});

describe('google-messages-otp-redacted', () => {
  const buildRedactedChat = (key: string, text: string) =>
    buildChat('', [text], {
      key,
      actions: [
        { ...MARK_READ_ACTION, title: '' },
        { ...REPLY_ACTION, title: '' },
      ],
    });

  test.each(['Sensitive notification content hidden', 'Содержимое скрыто'])(
    'shows the app label and "%s"',
    async text => {
      const pill = await renderPill();
      await pill.postNotification(buildRedactedChat('otp', text));

      expect(getPillLabel()).toBe(`Chat, ${text}, 1 unread`);
    },
  );

  test('a tap on the header opens the app', async () => {
    const pill = await renderPill();
    await pill.postNotification(buildRedactedChat('otp', 'Hidden'));
    await expandPill();
    await pressButton('Chat');

    expect(getCallArguments(pill.device, 'openNotification')).toEqual([
      ['otp'],
    ]);
  });

  test('an identical placeholder in another thread alerts', async () => {
    const pill = await renderPill();
    await pill.postNotification(buildRedactedChat('bank', 'Hidden'));
    await advanceTime(SETTLE_MS);
    await pill.postNotification(buildRedactedChat('shop', 'Hidden'));

    expect(pill.getAlertCount()).toBe(2);
  });
});

test('google-messages-background-service: shows nothing', async () => {
  const pill = await renderPill();
  await pill.postNotification({
    flags: 354,
    category: 'service',
    template: NotificationTemplate.BIG_TEXT,
    text: 'Messages is doing work in the background',
  });

  expect(await pill.readHubLabels()).toEqual([]);
});

describe('stale-repost-after-reboot', () => {
  const renderAfterBoot = () =>
    renderPill({
      deviceState: { clock: { bootEpochMs: Date.now() - 25_000 } },
    });

  test.each([91, 1])('a message from %d h ago is hub-only', async ageHours => {
    const pill = await renderAfterBoot();
    await pill.postNotification(
      buildChat('Omar', ['Hi'], {
        eventTimeMs: Date.now() - ageHours * HOUR_MS,
      }),
    );

    expect(screen.queryByTestId('pill')).toBeNull();
    expect(pill.getAlertCount()).toBe(0);
    expect(await pill.readHubLabels()).toHaveLength(1);
  });

  test('a message sent after the boot alerts', async () => {
    const pill = await renderAfterBoot();
    await pill.postNotification(buildChat('Omar', ['Hi']));

    expect(pill.getAlertCount()).toBe(1);
  });
});

describe('whatsapp-direct-no-category', () => {
  const fields = { category: null, flags: ONLY_ALERT_ONCE, groupKey: 'group' };
  const summary = buildSummary({ title: 'WhatsApp', text: '2 new messages' });
  const silentChild = buildChat('Lena', ['Look'], {
    ...fields,
    ranking: { importance: Importance.LOW },
  });

  test('a new message alerts despite ONLY_ALERT_ONCE', async () => {
    const pill = await renderPill();
    await pill.postNotification(buildChat('Lena', ['Look'], fields));
    await advanceTime(SETTLE_MS);
    await pill.postNotification(
      buildChat('Lena', ['Look', '📷 Photo'], fields),
    );

    expect(getPillLabel()).toBe('Lena, 📷 Photo, 2 unread');
    expect(pill.getAlertCount()).toBe(2);
  });

  test.each([
    ['before', silentChild, summary],
    ['after', summary, silentChild],
  ])(
    'a silent child just %s an audible summary alerts',
    async (_order, first, second) => {
      const pill = await renderPill();
      await pill.postNotification(first);
      await advanceTime(50);
      await pill.postNotification(second);

      expect(getPillLabel()).toBe('Lena, Look, 1 unread');
      expect(pill.getAlertCount()).toBe(1);
    },
  );

  test('a silent child does not alert through the summary of an earlier message', async () => {
    const pill = await renderPill();
    await pill.postNotification(buildChat('Tomas', ['Hi'], fields));
    await pill.postNotification(summary);
    await advanceTime(60_000);
    await pill.postNotification(silentChild);

    expect(getPillLabel()).toBe('Tomas, Hi, 1 unread');
    expect(pill.getAlertCount()).toBe(1);
  });
});

describe('whatsapp-group-title-count', () => {
  test.each(['Five-a-side', null])(
    'keeps the count out of the title when hiddenConversationTitle is %p',
    async hiddenConversationTitle => {
      const pill = await renderPill();
      const group = { isGroupConversation: true, hiddenConversationTitle };
      await pill.postNotification(
        buildChat('Tomas', ['Seven?'], {
          ...group,
          title: 'Five-a-side: Tomas',
          conversationTitle: 'Five-a-side',
        }),
      );
      await pill.postNotification(
        buildChat('Tomas', ['Seven?', 'Or eight'], {
          ...group,
          title: 'Five-a-side (2 messages): Tomas',
          conversationTitle: 'Five-a-side (2 messages)',
        }),
      );

      expect(await pill.readHubLabels()).toEqual([
        'Five-a-side, Tomas: Or eight, 2 unread',
      ]);
    },
  );

  test("keeps a number that is part of the group's name", async () => {
    const pill = await renderPill();
    await pill.postNotification(
      buildChat('Tomas', ['Hi'], {
        isGroupConversation: true,
        conversationTitle: 'Class (2024)',
      }),
    );

    expect(getPillLabel()).toBe('Class (2024), Tomas: Hi, 1 unread');
  });
});

describe('gmail-summary-before-child', () => {
  const mail = {
    category: 'email',
    template: NotificationTemplate.BIG_TEXT,
    groupKey: 'group',
    title: 'Ada',
    text: 'Invoice',
  };

  test.each([0, 200, 1500])(
    'shows one item and one alert for a gap of %d ms',
    async gapMs => {
      const pill = await renderPill();
      await pill.postNotification(buildSummary(mail));
      await advanceTime(gapMs);
      await pill.postNotification(mail);
      await advanceTime(SETTLE_MS);

      expect(getPillLabel()).toBe('Ada, Invoice, 1 unread');
      expect(await pill.readHubLabels()).toHaveLength(1);
      expect(pill.getAlertCount()).toBe(1);
    },
  );

  test.each([100, 1500])(
    'the summary does not replace a child removed after %d ms',
    async delayMs => {
      const pill = await renderPill();
      await pill.postNotification(buildSummary(mail));
      await pill.postNotification({ ...mail, key: 'child' });
      await advanceTime(delayMs);
      await pill.removeNotification('child');
      await advanceTime(SETTLE_MS);

      expect(await pill.readHubLabels()).toEqual([]);
    },
  );
});

test('thunderbird-reply-without-remote-input: shows one item without a reply field', async () => {
  const pill = await renderPill();
  const mail = {
    category: 'email',
    groupKey: 'group',
    groupAlertBehavior: 1,
    title: 'Ada',
    text: 'Invoice',
    bigText: 'Please find it attached',
    actions: [{ title: 'Reply' }, { title: 'Mark read' }, { title: 'Delete' }],
  };
  await pill.postNotification(mail);
  await pill.postNotification(buildSummary(mail));
  await advanceTime(SETTLE_MS);
  await expandPill();

  expect(screen.getByText('Invoice Please find it attached')).toBeOnTheScreen();
  expect(queryReplyField()).toBeNull();
  expect(await pill.readHubLabels()).toHaveLength(1);
});

test('thunderbird-inbox-summary: shows only the children', async () => {
  const pill = await renderPill();
  await pill.postNotification(
    buildSummary({
      title: '7 new messages',
      textLines: ['Ada Invoice', 'Ben Agenda'],
      badgeCount: 5,
    }),
  );
  await pill.postNotification({
    groupKey: 'group',
    title: 'Ada',
    text: 'Invoice',
  });
  await advanceTime(SETTLE_MS);

  expect(await pill.readHubLabels()).toEqual(['Ada, Invoice, 1 unread']);
});

test.each<[string, NotificationFields, string[]]>([
  ['SECRET', { visibility: Visibility.SECRET }, []],
  [
    'PRIVATE',
    { visibility: Visibility.PRIVATE },
    ['Chat, New message, 1 unread'],
  ],
  ['PUBLIC', { visibility: Visibility.PUBLIC }, ['Ada, Invoice, 1 unread']],
  [
    'publicVersion',
    { publicVersion: { title: '2 new messages', text: 'Work' } },
    ['2 new messages, Work, 1 unread'],
  ],
  [
    "the user's override",
    {
      visibility: Visibility.PUBLIC,
      ranking: { visibilityOverride: Visibility.PRIVATE },
    },
    ['Chat, New message, 1 unread'],
  ],
])(
  'thunderbird-lock-screen-visibility: follows %s',
  async (_name, fields, expectedLabels) => {
    const pill = await renderPill({
      deviceState: { isLocked: true },
      storedValues: { pill_settings: { hideOnLock: false } },
    });
    await pill.postNotification({ title: 'Ada', text: 'Invoice', ...fields });

    expect(await pill.readHubLabels()).toEqual(expectedLabels);
  },
);

describe('summary-without-children', () => {
  const summary = buildSummary({ title: 'Ada', text: 'Are you there?' });

  test('shows the summary as a message', async () => {
    const pill = await renderPill();
    await pill.postNotification(summary);
    await advanceTime(SETTLE_MS);

    expect(getPillLabel()).toBe('Ada, Are you there?, 1 unread');
  });

  test('does not show a summary that was removed at once', async () => {
    const pill = await renderPill();
    await pill.postNotification(summary);
    await pill.removeNotification('summary');
    await advanceTime(SETTLE_MS);

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test('a service notice in the group is not a child', async () => {
    const pill = await renderPill();
    await pill.postNotification({
      groupKey: 'group',
      flags: NotificationFlag.FOREGROUND_SERVICE,
      text: 'Connected',
    });
    await pill.postNotification(summary);
    await advanceTime(SETTLE_MS);

    expect(await pill.readHubLabels()).toEqual([
      'Ada, Are you there?, 1 unread',
    ]);
  });
});

test('reply-outside-visible-actions: replies through the invisible action', async () => {
  const pill = await renderPill();
  await pill.postNotification(
    buildChat('Ada', ['Hi'], {
      actions: [MARK_READ_ACTION, { ...REPLY_ACTION, isVisible: false }],
    }),
  );
  await expandPill();
  await typeReply('ok');
  await pressButton('Send');

  expect(getCallArguments(pill.device, 'sendReply')).toEqual([
    ['Ada', 1, 'ok'],
  ]);
  expect(queryButton('Send')).toBeNull();
});

describe('ranking-suppressed-message', () => {
  test.each([
    { matchesInterruptionFilter: false },
    { importance: Importance.LOW },
  ])('is hub-only with %j', async ranking => {
    const pill = await renderPill();
    await pill.postNotification(buildChat('Ada', ['Hi'], { ranking }));

    expect(screen.queryByTestId('pill')).toBeNull();
    expect(await pill.readHubLabels()).toEqual(['Ada, Hi, 1 unread']);
  });

  test('is removed when its app is suspended', async () => {
    const pill = await renderPill();
    const chat = buildChat('Ada', ['Hi']);
    await pill.postNotification(chat);
    await pill.postNotification({ ...chat, ranking: { isSuspended: true } });

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test.each([{ matchesInterruptionFilter: false }, { isSuspended: true }])(
    'does not alert when %j ends',
    async ranking => {
      const pill = await renderPill();
      const chat = buildChat('Ada', ['Hi'], { postTimeMs: Date.now() });
      await pill.postNotification({ ...chat, ranking });
      await advanceTime(HOUR_MS);
      await pill.postNotification(chat);

      expect(pill.getAlertCount()).toBe(0);
      expect(await pill.readHubLabels()).toHaveLength(1);
    },
  );
});
