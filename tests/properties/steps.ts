import { act } from '@testing-library/react-native';
import fc from 'fast-check';

import {
  CallType,
  Importance,
  NotificationFlag,
  REPLY_ACTION,
  STATUS_BAR_WINDOW,
} from '../../dev/builders';
import { advanceTime, flushEvents, type StartedApp } from '../../dev/testing';
import { updateApps } from '../../src/features/apps/allowedAppsSlice';
import { selectHubItems } from '../../src/features/pill/itemSelectors';
import { flagItem } from '../../src/features/pill/pillSlice';
import {
  dismissItem,
  expandItem,
  openHub,
} from '../../src/features/pill/pillThunks';
import { selectScene } from '../../src/features/pill/sceneSelectors';
import {
  focusReply,
  getConversationId,
} from '../../src/features/reply/replySlice';
import { editDraft, sendReply } from '../../src/features/reply/replyThunks';
import { updateSettings } from '../../src/features/settings/settingsSlice';
import { startTimer } from '../../src/features/timers/timerThunks';

export const PACKAGE_NAMES = ['com.chat', 'com.mail'];

const NOTIFICATION_FIELDS = {
  message: { actions: [REPLY_ACTION] },
  silentMessage: {
    actions: [REPLY_ACTION],
    ranking: { importance: Importance.LOW },
  },
  summary: { flags: NotificationFlag.GROUP_SUMMARY },
  ringingCall: { callType: CallType.INCOMING, hasDeclineIntent: true },
  ongoingCall: { callType: CallType.ONGOING, hasHangUpIntent: true },
  download: { flags: NotificationFlag.ONGOING, progressMax: 100 },
  serviceNotice: { flags: NotificationFlag.FOREGROUND_SERVICE },
};

const VISIBLE_STATE = {
  isScreenOn: true,
  isLocked: false,
  isLandscape: false,
  systemWindows: [STATUS_BAR_WINDOW],
};

const DEVICE_STATES = {
  visible: VISIBLE_STATE,
  screenOff: { ...VISIBLE_STATE, isScreenOn: false },
  locked: { ...VISIBLE_STATE, isLocked: true },
  landscape: { ...VISIBLE_STATE, isLandscape: true },
  fullScreen: { ...VISIBLE_STATE, systemWindows: [] },
};

/** fast-check prints a failing sequence through toString. */
export type Step = {
  perform(app: StartedApp): Promise<void>;
  toString(): string;
};

const createStep = <Value>(
  name: string,
  valueArbitrary: fc.Arbitrary<Value>,
  applyValue: (app: StartedApp, value: Value) => unknown,
): fc.Arbitrary<Step> =>
  valueArbitrary.map(value => ({
    perform: async app => {
      await act(async () => applyValue(app, value));
      await flushEvents();
    },
    toString: () => `${name}(${fc.stringify(value)})`,
  }));

const createKeyArbitrary = <Table extends object>(table: Table) =>
  fc.constantFrom(...(Object.keys(table) as (keyof Table)[]));

/** Returns null when no message card opens, for example behind a ringing call. */
const openMessageCard = ({ store }: StartedApp, index: number) => {
  const messages = selectHubItems(store.getState()).filter(
    item => item.type === 'message',
  );
  const message = messages[index % messages.length];
  if (message) {
    store.dispatch(expandItem(message.id));
  }
  const scene = selectScene(store.getState());
  return scene.kind === 'card' && scene.item.type === 'message'
    ? scene.item
    : null;
};

// Few distinct values, so that steps often refer to the same notification.
const packageName = fc.constantFrom(...PACKAGE_NAMES);
const identity = fc
  .tuple(packageName, fc.nat(1))
  .map(([name, id]) => ({ packageName: name, key: `${name}|${id}` }));
const title = fc.constantFrom('Ada', 'Ben');
const noValue = fc.constant(null);
const mostlyTrue = fc.constantFrom(true, true, false);

const createPostStep = (kind: fc.Arbitrary<keyof typeof NOTIFICATION_FIELDS>) =>
  createStep(
    'postNotification',
    fc.record({ identity, title, kind }),
    ({ device }, value) =>
      device.emitEvent({
        event: 'raw_notification',
        notification: {
          ...NOTIFICATION_FIELDS[value.kind],
          ...value.identity,
          groupKey: value.identity.packageName,
          title: value.title,
        },
      }),
  );

export const STEPS = {
  postMessage: createPostStep(fc.constant('message')),
  postDownload: createPostStep(fc.constant('download')),
  postSummary: createPostStep(fc.constant('summary')),
  postNotification: createPostStep(createKeyArbitrary(NOTIFICATION_FIELDS)),
  postBurst: createStep(
    'postBurst',
    fc.record({
      kind: fc.constantFrom('message', 'download'),
      count: fc.constantFrom(2, 21),
    }),
    ({ device }, { kind, count }) => {
      for (let index = 0; index < count; index += 1) {
        const key = `${kind}|${index}`;
        device.emitEvent({
          event: 'raw_notification',
          notification: { ...NOTIFICATION_FIELDS[kind], key, title: key },
        });
      }
    },
  ),
  removeNotification: createStep(
    'removeNotification',
    identity,
    ({ device }, { key }) => device.removeNotification(key),
  ),
  setPlaying: createStep('setPlaying', fc.boolean(), ({ device }, playing) =>
    device.emitEvent({ event: 'media', title: 'Low Tide', playing }),
  ),
  setBattery: createStep(
    'setBattery',
    fc.record({ level: fc.constantFrom(10, 80), charging: fc.boolean() }),
    ({ device }, battery) => device.emitEvent({ event: 'battery', ...battery }),
  ),
  startTimer: createStep(
    'startTimer',
    fc.constantFrom(1000, 60_000),
    ({ store }, durationMs) =>
      store.dispatch(startTimer({ durationMs, label: '' })),
  ),
  setDeviceState: createStep(
    'setDeviceState',
    fc.oneof(fc.constant('visible'), createKeyArbitrary(DEVICE_STATES)),
    ({ device }, name) => device.setDeviceState(DEVICE_STATES[name]),
  ),
  setListenerConnected: createStep(
    'setListenerConnected',
    mostlyTrue,
    ({ device }, isListenerConnected) =>
      device.setStatus({ isListenerConnected }),
  ),
  setPillEnabled: createStep(
    'setPillEnabled',
    mostlyTrue,
    ({ store }, enabled) => store.dispatch(updateSettings({ enabled })),
  ),
  setAppEnabled: createStep(
    'setAppEnabled',
    fc.tuple(packageName, fc.boolean()),
    ({ store }, [name, enabled]) =>
      store.dispatch(
        updateApps([{ packageName: name, label: name }], { enabled }),
      ),
  ),
  expandItem: createStep('expandItem', fc.nat(2), ({ store }, index) => {
    const items = selectHubItems(store.getState());
    const item = items[index % items.length];
    if (item) {
      store.dispatch(expandItem(item.id));
    }
  }),
  openHub: createStep('openHub', noValue, ({ store }) =>
    store.dispatch(openHub()),
  ),
  tapOutside: createStep('tapOutside', noValue, ({ device }) =>
    device.tapOutside(),
  ),
  swipePill: createStep('swipePill', noValue, ({ store }) => {
    const scene = selectScene(store.getState());
    if (scene.kind === 'collapsed') {
      store.dispatch(flagItem(scene.item, 'isHubOnly'));
    }
  }),
  dismissItem: createStep('dismissItem', fc.nat(2), ({ store }, index) => {
    const item = selectHubItems(store.getState())[index];
    if (item) {
      store.dispatch(dismissItem(item));
    }
  }),
  /** The text names the key and title that it is typed for. */
  typeReply: createStep('typeReply', fc.nat(1), (app, index) => {
    const message = openMessageCard(app, index);
    if (message) {
      app.store.dispatch(focusReply(getConversationId(message)));
      app.store.dispatch(editDraft(message, `${message.key} ${message.title}`));
    }
  }),
  sendReply: createStep('sendReply', fc.nat(1), (app, index) => {
    const message = openMessageCard(app, index);
    if (message) {
      app.store.dispatch(sendReply(message));
    }
  }),
  advanceTime: fc.constantFrom(100, 1100).map((durationMs): Step => ({
    perform: () => advanceTime(durationMs),
    toString: () => `advanceTime(${durationMs})`,
  })),
};

/** Any step can occur, but two in three come from frequentSteps. */
export const createSequenceArbitrary = (frequentSteps: fc.Arbitrary<Step>[]) =>
  fc.array(
    fc.oneof(
      { arbitrary: fc.oneof(...frequentSteps), weight: 2 },
      { arbitrary: fc.oneof(...Object.values(STEPS)), weight: 1 },
    ),
    {
      maxLength: 40,
      size: 'max',
    },
  );
