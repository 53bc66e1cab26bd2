// Converts the specification's sample events to the raw values that a real app would post,
// so that they pass through the production parsers.
import type { RawBattery } from '../../src/shared/native/NativeBattery';
import type { RawMediaSession } from '../../src/shared/native/NativeMediaSessions';
import type {
  RawAction,
  RawNotification,
} from '../../src/shared/native/NativeNotifications';
import {
  BatteryStatus,
  CallType,
  NotificationFlag,
  NotificationTemplate,
  PlaybackStateCode,
  SemanticAction,
} from './androidConstants';
import type { DeepPartial } from './deepPartial';
import { DIALER_PACKAGE } from './installedApps';

export type MessageSample = {
  key?: string;
  package?: string;
  title?: string;
  text?: string;
  unread?: number;
  hasReply?: boolean;
  postedAt?: number;
};

export type MediaSample = {
  package?: string;
  title?: string;
  artist?: string;
  artUri?: string | null;
  playing?: boolean;
  positionMs?: number;
  durationMs?: number;
};

export type CallSample = {
  state: string;
  number?: string | null;
  name?: string | null;
};

export type BatterySample = {
  level?: number;
  charging?: boolean;
  fast?: boolean;
};

export const SAMPLE_CALL_KEY = `0|${DIALER_PACKAGE}|1`;

export const REPLY_ACTION: Partial<RawAction> = {
  title: 'Reply',
  semanticAction: SemanticAction.REPLY,
  hasFreeFormRemoteInput: true,
};

export const convertMessageSample = (
  sample: MessageSample,
): DeepPartial<RawNotification> => {
  const { title, text, unread = 1 } = sample;

  return {
    key: sample.key,
    packageName: sample.package,
    postTimeMs: sample.postedAt,
    flags: NotificationFlag.AUTO_CANCEL,
    category: 'msg',
    template: NotificationTemplate.MESSAGING,
    title,
    text,
    badgeCount: unread,
    messages: Array.from({ length: unread }, (_, index) => ({
      senderName: title,
      text: index === unread - 1 ? text : `Earlier message ${index + 1}`,
    })),
    actions: sample.hasReply ? [REPLY_ACTION] : [],
  };
};

export const convertMediaSample = (
  sample: MediaSample,
): DeepPartial<RawMediaSession> => {
  const {
    title,
    artist,
    artUri,
    playing = true,
    positionMs,
    durationMs,
  } = sample;

  return {
    packageName: sample.package,
    playbackState: {
      state: playing ? PlaybackStateCode.PLAYING : PlaybackStateCode.PAUSED,
      positionMs,
    },
    metadata: {
      title,
      artist,
      durationMs,
      art: artUri ? { id: artUri } : null,
    },
  };
};

/** Returns null for a state in which the dialer shows no notification. */
export const convertCallSample = ({
  state,
  number,
  name,
}: CallSample): DeepPartial<RawNotification> | null => {
  const commonFields: DeepPartial<RawNotification> = {
    key: SAMPLE_CALL_KEY,
    packageName: DIALER_PACKAGE,
    flags: NotificationFlag.ONGOING,
    category: 'call',
    template: NotificationTemplate.CALL,
    title: name ?? number,
    callPerson: { name, uri: number ? `tel:${number}` : null },
  };

  switch (state) {
    case 'ringing':
      return {
        ...commonFields,
        callType: CallType.INCOMING,
        hasAnswerIntent: true,
        hasDeclineIntent: true,
        hasFullScreenIntent: true,
      };
    case 'ongoing':
    case 'active':
      return {
        ...commonFields,
        callType: CallType.ONGOING,
        hasHangUpIntent: true,
        showChronometer: true,
      };
    default:
      return null;
  }
};

export const convertBatterySample = ({
  level,
  charging,
  fast,
}: BatterySample): Partial<RawBattery> => {
  if (!charging) {
    return { level };
  }
  return {
    level,
    status: BatteryStatus.CHARGING,
    isPlugged: true,
    // 15 W or 5 W.
    maxChargingMicroamps: fast ? 3_000_000 : 1_000_000,
    maxChargingMicrovolts: 5_000_000,
  };
};
