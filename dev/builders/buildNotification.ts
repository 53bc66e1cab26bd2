import type { InstalledApp } from '../../src/shared/native/NativeApps';
import type {
  RawAction,
  RawMessage,
  RawNotification,
  RawRanking,
} from '../../src/shared/native/NativeNotifications';
import {
  CallType,
  Importance,
  SemanticAction,
  Visibility,
} from './androidConstants';
import { buildImageHandle } from './buildImageHandle';
import { applyOverrides, type DeepPartial } from './deepPartial';
import {
  CHAT_PACKAGE,
  DEFAULT_INSTALLED_APPS,
  DIALER_PACKAGE,
  getAppLabel,
} from './installedApps';

const buildMessage = (
  { senderIcon, ...overrides }: DeepPartial<RawMessage>,
  defaults: Pick<RawMessage, 'senderName' | 'timestampMs'>,
): RawMessage =>
  applyOverrides<RawMessage>(
    {
      ...defaults,
      senderIcon: buildImageHandle(senderIcon),
      text: null,
      dataMimeType: null,
    },
    overrides,
  );

const buildAction = (overrides: Partial<RawAction>): RawAction =>
  applyOverrides<RawAction>(
    {
      title: null,
      semanticAction: SemanticAction.NONE,
      hasFreeFormRemoteInput: false,
      isVisible: true,
      choices: [],
    },
    overrides,
  );

const buildRanking = (overrides?: Partial<RawRanking>): RawRanking =>
  applyOverrides<RawRanking>(
    {
      importance: Importance.HIGH,
      matchesInterruptionFilter: true,
      isSuspended: false,
      visibilityOverride: Visibility.NO_OVERRIDE,
      channelVisibility: Visibility.NO_OVERRIDE,
      smartReplies: [],
    },
    overrides,
  );

export const buildNotification = (
  overrides: DeepPartial<RawNotification> = {},
  installedApps: InstalledApp[] = DEFAULT_INSTALLED_APPS,
): RawNotification => {
  const {
    largeIcon,
    messages = [],
    actions = [],
    callPerson,
    publicVersion,
    ranking,
    ...flatOverrides
  } = overrides;
  const packageName = overrides.packageName ?? CHAT_PACKAGE;
  const key = overrides.key ?? `0|${packageName}|1`;
  const postTimeMs = overrides.postTimeMs ?? Date.now();
  // A null senderName marks the owner's own message, so it is not a neutral default.
  const messageDefaults = {
    senderName: overrides.title ?? '',
    timestampMs: postTimeMs,
  };

  return applyOverrides<RawNotification>(
    {
      key,
      packageName,
      appLabel: getAppLabel(packageName, installedApps),
      isFromDialer: packageName === DIALER_PACKAGE,
      groupKey: key,
      groupAlertBehavior: 0,
      postTimeMs,
      flags: 0,
      eventTimeMs: postTimeMs,
      badgeCount: 0,
      category: null,
      channelId: null,
      template: null,
      title: null,
      text: null,
      bigText: null,
      textLines: [],
      conversationTitle: null,
      hiddenConversationTitle: null,
      isGroupConversation: false,
      largeIcon: buildImageHandle(largeIcon),
      messages: messages.map(message => buildMessage(message, messageDefaults)),
      actions: actions.map(buildAction),
      callType: CallType.NONE,
      callPerson: callPerson
        ? {
            name: callPerson.name ?? null,
            uri: callPerson.uri ?? null,
            icon: buildImageHandle(callPerson.icon),
          }
        : null,
      hasAnswerIntent: false,
      hasDeclineIntent: false,
      hasHangUpIntent: false,
      hasFullScreenIntent: false,
      showChronometer: false,
      chronometerCountDown: false,
      hasMediaSession: false,
      progress: 0,
      progressMax: 0,
      progressIndeterminate: false,
      requestPromotedOngoing: false,
      shortCriticalText: null,
      visibility: Visibility.PRIVATE,
      publicVersion: publicVersion
        ? {
            title: publicVersion.title ?? null,
            text: publicVersion.text ?? null,
          }
        : null,
      ranking: buildRanking(ranking),
    },
    flatOverrides,
  );
};
