export * from './androidConstants';
export { buildBattery } from './buildBattery';
export { buildDeviceState, STATUS_BAR_WINDOW } from './buildDeviceState';
export { buildMediaSession } from './buildMediaSession';
export { buildNotification } from './buildNotification';
export { buildStorageEntries } from './buildStorageEntries';
export type { DeepPartial } from './deepPartial';
export * from './installedApps';
export { REPLY_ACTION, SAMPLE_CALL_KEY } from './sampleEvents';
