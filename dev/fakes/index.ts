export type { MethodName, RecordedCall } from './callRecorder';
export {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from './createFakeDevice';
export type { DeviceEvent } from './deviceEvents';
export { NO_PERMISSIONS } from './fakeServiceStatus';
export { createFakeStorage, type FakeStorage } from './fakeStorage';
export type { TimerFunctions } from './timerFunctions';
