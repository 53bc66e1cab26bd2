import { screen } from '@testing-library/react-native';

import { NotificationFlag, REPLY_ACTION, Visibility } from '../../dev/builders';
import { drawArtwork } from '../../dev/fakes/svgImages';
import { expandPill, openHub, pressButton, typeReply } from '../../dev/testing';
import {
  getImageUris,
  getPillLabel,
  getRenderedText,
  type NotificationFields,
  queryButton,
  queryReplyField,
  type RenderedPill,
  renderPill,
} from '../support/renderPill';

const MARKER = 'confidential';

const PRIVATE_MESSAGE: NotificationFields = {
  key: 'message',
  isGroupConversation: true,
  conversationTitle: `${MARKER} group`,
  messages: [{ senderName: `${MARKER} sender`, text: `${MARKER} text` }],
  largeIcon: { id: 'avatar' },
  actions: [
    { ...REPLY_ACTION, choices: [`${MARKER} suggestion`] },
    { title: `${MARKER} action` },
  ],
};

const PRIVATE_ACTIVITY: NotificationFields = {
  key: 'activity',
  category: 'navigation',
  flags: NotificationFlag.ONGOING,
  title: `${MARKER} title`,
  text: `${MARKER} text`,
  shortCriticalText: MARKER,
  actions: [{ title: `${MARKER} action` }],
};

const VIEWS: [string, () => Promise<void>][] = [
  ['collapsed pill', async () => {}],
  ['card', expandPill],
  ['hub', openHub],
];

const renderWithoutHideOnLock = () =>
  renderPill({
    storedValues: {
      pill_settings: { hideOnLock: false },
      shortcuts: [{ packageName: 'com.bank', label: 'Bank' }],
    },
  });

const setLocked = (pill: RenderedPill, isLocked: boolean) =>
  pill.emitEvent({ event: 'device_state', state: { isLocked } });

describe('with hideOnLock on', () => {
  test.each(VIEWS)(
    'locking removes the %s and its touch area',
    async (_name, openView) => {
      const pill = await renderPill();
      await pill.postNotification({
        ...PRIVATE_MESSAGE,
        visibility: Visibility.PUBLIC,
      });
      await openView();
      await setLocked(pill, true);

      expect(getRenderedText()).toBe('');
      expect(pill.device.getWindowState().layout.touchBounds).toEqual([]);
    },
  );

  test('a call can be answered', async () => {
    const pill = await renderPill({ deviceState: { isLocked: true } });
    await pill.emitEvent({ event: 'call', state: 'ringing', name: 'Ada' });
    await pressButton('Answer');

    expect(getPillLabel()).toBe('Ada, 0:00, Call in progress');
  });

  test.each(VIEWS)(
    "a call's %s reveals no other item",
    async (_name, openView) => {
      const pill = await renderPill({ deviceState: { isLocked: true } });
      await pill.postNotification({
        ...PRIVATE_MESSAGE,
        visibility: Visibility.PUBLIC,
      });
      await pill.setSessions({ metadata: { title: MARKER } });
      await pill.emitEvent({ event: 'call', state: 'ongoing', name: 'Ada' });
      await openView();

      expect(getRenderedText()).toContain('Ada');
      expect(getRenderedText()).not.toContain(MARKER);
    },
  );

  test('a message that arrived while locked shows after unlocking', async () => {
    const pill = await renderPill({ deviceState: { isLocked: true } });
    await pill.postNotification({ title: 'Ada', text: 'Hi' });
    await setLocked(pill, false);

    expect(getPillLabel()).toBe('Ada, Hi, 1 unread');
  });
});

describe('with hideOnLock off', () => {
  describe.each([
    ['message', PRIVATE_MESSAGE],
    ['live activity', PRIVATE_ACTIVITY],
  ])('a private %s', (_type, notification) => {
    test.each(VIEWS)(
      'shows only its app name in the %s',
      async (_name, openView) => {
        const pill = await renderWithoutHideOnLock();
        await setLocked(pill, true);
        await pill.postNotification(notification);
        await openView();

        expect(getRenderedText()).toContain('Chat');
        expect(getRenderedText()).not.toContain(MARKER);
      },
    );

    test.each(VIEWS)(
      'is redacted when the device locks on the %s',
      async (_name, openView) => {
        const pill = await renderWithoutHideOnLock();
        await pill.postNotification(notification);
        await openView();
        expect(getRenderedText()).toContain(MARKER);

        await setLocked(pill, true);
        expect(getRenderedText()).not.toContain(MARKER);
        expect(getImageUris()).not.toContain(drawArtwork('avatar'));
      },
    );
  });

  test('a card that is still fading out is discarded on locking', async () => {
    const pill = await renderWithoutHideOnLock();
    await pill.postNotification(PRIVATE_MESSAGE);
    await expandPill();
    await pressButton('Collapse');
    await setLocked(pill, true);

    expect(getRenderedText()).not.toContain(MARKER);
  });

  test("the secondary item's label is redacted", async () => {
    const pill = await renderWithoutHideOnLock();
    await pill.setSessions({ metadata: { title: 'Low Tide' } });
    await pill.postNotification(PRIVATE_ACTIVITY);
    await setLocked(pill, true);

    expect(screen.getByTestId('pill-secondary')).toBeOnTheScreen();
    expect(getRenderedText()).not.toContain(MARKER);
  });

  const lockWhileTyping = async () => {
    const pill = await renderWithoutHideOnLock();
    await pill.postNotification({
      title: 'Ada',
      visibility: Visibility.PUBLIC,
      actions: [REPLY_ACTION],
    });
    await expandPill();
    await typeReply(MARKER);
    await setLocked(pill, true);
    return pill;
  };

  test('locking while typing hides the draft', async () => {
    await lockWhileTyping();

    expect(getRenderedText()).not.toContain(MARKER);
  });

  test('locking while typing releases the keyboard', async () => {
    const pill = await lockWhileTyping();

    expect(pill.device.getWindowState().isFocusable).toBe(false);
  });

  test.each<[string, NotificationFields]>([
    ['app', { visibility: Visibility.SECRET }],
    ['channel', { ranking: { channelVisibility: Visibility.SECRET } }],
    ['user', { ranking: { visibilityOverride: Visibility.SECRET } }],
  ])(
    'notifications that the %s made secret neither show nor glow',
    async (_name, fields) => {
      const pill = await renderWithoutHideOnLock();
      await setLocked(pill, true);
      await pill.postNotification({ ...PRIVATE_MESSAGE, ...fields });
      await pill.postNotification({ ...PRIVATE_ACTIVITY, ...fields });

      expect(getRenderedText()).toBe('');
      expect(pill.getAlertCount()).toBe(0);
    },
  );

  test('no message shows when the system hides lock-screen notifications', async () => {
    const pill = await renderWithoutHideOnLock();
    await pill.emitEvent({
      event: 'device_state',
      state: { isLocked: true, showsLockScreenNotifications: false },
    });
    await pill.postNotification({
      title: 'Ada',
      visibility: Visibility.PUBLIC,
    });

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test('a public message has no reply field, suggestions or actions', async () => {
    const pill = await renderWithoutHideOnLock();
    await setLocked(pill, true);
    await pill.postNotification({
      ...PRIVATE_MESSAGE,
      visibility: Visibility.PUBLIC,
    });
    await expandPill();

    expect(queryReplyField()).toBeNull();
    expect(queryButton(`${MARKER} suggestion`)).toBeNull();
    expect(queryButton(`${MARKER} action`)).toBeNull();
  });

  test('a body that the app keeps out of its collapsed notification stays hidden', async () => {
    const pill = await renderWithoutHideOnLock();
    await setLocked(pill, true);
    await pill.postNotification({
      title: 'Omar',
      bigText: MARKER,
      visibility: Visibility.PUBLIC,
    });
    await expandPill();

    expect(getRenderedText()).not.toContain(MARKER);
  });

  test('locking removes the shortcuts from the hub', async () => {
    const pill = await renderWithoutHideOnLock();
    await pill.postNotification(PRIVATE_MESSAGE);
    await openHub();
    expect(queryButton('Bank')).toBeOnTheScreen();

    await setLocked(pill, true);
    expect(queryButton('Bank')).toBeNull();
  });
});
