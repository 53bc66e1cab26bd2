// The specification's sample events. Spread one to change a field.

export const MESSAGE_EVENT = {
  event: 'notification_posted',
  key: '0|com.chat|42',
  package: 'com.chat',
  title: 'Sam',
  text: 'Running late',
  unread: 3,
  hasReply: true,
} as const;

export const MEDIA_EVENT = {
  event: 'media',
  package: 'com.player',
  title: 'Song A',
  artist: 'Band B',
  artUri: 'file:///art.png',
  playing: true,
  positionMs: 30_000,
  durationMs: 210_000,
} as const;

export const CALL_EVENT = {
  event: 'call',
  state: 'ringing',
  number: '+15550100',
  name: 'Sam',
} as const;

export const BATTERY_EVENT = {
  event: 'battery',
  level: 54,
  charging: true,
  fast: true,
} as const;
