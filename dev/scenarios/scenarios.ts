import { buildStorageEntries } from '../builders';
import {
  createFakeStorage,
  type DeviceEvent,
  type FakeDevice,
  type FakeDeviceOptions,
  NO_PERMISSIONS,
} from '../fakes';
import sampleScript from './sampleScript.json';

type ScriptStep = { atMs: number; event: DeviceEvent };

type Scenario = { deviceOptions: FakeDeviceOptions; script: ScriptStep[] };

export const SCENARIO_NAMES = ['samples', 'idle', 'fresh-install'] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const SCENARIOS: Record<ScenarioName, Scenario> = {
  samples: {
    deviceOptions: { storage: createFakeStorage(buildStorageEntries()) },
    // The script omits the sample call, which would cover the other items.
    script: sampleScript as ScriptStep[],
  },
  idle: {
    deviceOptions: { storage: createFakeStorage(buildStorageEntries()) },
    script: [],
  },
  'fresh-install': { deviceOptions: { status: NO_PERMISSIONS }, script: [] },
};

export const getScenario = (requestedName: string | null): Scenario =>
  SCENARIOS[SCENARIO_NAMES.find(name => name === requestedName) ?? 'samples'];

// With its recorded postedAt, a message would count as a stale repost and raise no alert.
const updatePostTime = (event: DeviceEvent): DeviceEvent =>
  event.event === 'notification_posted'
    ? { ...event, postedAt: Date.now() }
    : event;

export const replayScript = (
  script: ScriptStep[],
  device: FakeDevice,
): void => {
  for (const { atMs, event } of script) {
    setTimeout(() => device.emitEvent(updatePostTime(event)), atMs);
  }
};
