// Declared apart from src/, so that a wrong value in a parser fails its tests.

export const NotificationFlag = {
  ONGOING: 2,
  INSISTENT: 4,
  ONLY_ALERT_ONCE: 8,
  AUTO_CANCEL: 16,
  NO_CLEAR: 32,
  FOREGROUND_SERVICE: 64,
  GROUP_SUMMARY: 512,
} as const;

export const NotificationTemplate = {
  BIG_TEXT: 'android.app.Notification$BigTextStyle',
  CALL: 'android.app.Notification$CallStyle',
  INBOX: 'android.app.Notification$InboxStyle',
  MEDIA: 'android.app.Notification$MediaStyle',
  MESSAGING: 'android.app.Notification$MessagingStyle',
  PROGRESS: 'android.app.Notification$ProgressStyle',
} as const;

export const SemanticAction = { NONE: 0, REPLY: 1, MARK_AS_READ: 2 } as const;

export const CallType = { NONE: 0, INCOMING: 1, ONGOING: 2 } as const;

export const Importance = { LOW: 2, HIGH: 4 } as const;

export const Visibility = {
  NO_OVERRIDE: -1000,
  SECRET: -1,
  PRIVATE: 0,
  PUBLIC: 1,
} as const;

export const PlaybackStateCode = {
  STOPPED: 1,
  PAUSED: 2,
  PLAYING: 3,
  BUFFERING: 6,
} as const;

export const PlaybackAction = {
  PAUSE: 2,
  PLAY: 4,
  SKIP_TO_PREVIOUS: 16,
  SKIP_TO_NEXT: 32,
  SEEK_TO: 256,
  PLAY_PAUSE: 512,
} as const;

export const BatteryStatus = { CHARGING: 2, DISCHARGING: 3, FULL: 5 } as const;

export const AppCategory = {
  UNDEFINED: -1,
  GAME: 0,
  AUDIO: 1,
  VIDEO: 2,
  IMAGE: 3,
  SOCIAL: 4,
  NEWS: 5,
  MAPS: 6,
  PRODUCTIVITY: 7,
} as const;
