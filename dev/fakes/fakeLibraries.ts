import type {
  AppDependencies,
  Haptics,
  PermissionResult,
} from '../../src/features/services/dependencies';
import { BatteryStatus } from '../builders/androidConstants';
import type { ModuleControls } from './fakeModules';

type HapticType = Parameters<Haptics['trigger']>[0];

export type LibraryControls = {
  getLogLines(): string[];
  getHaptics(): HapticType[];
  /** The user's answer to later permission dialogs; `granted` by default. */
  setPhonePermissionResult(result: PermissionResult): void;
};

type FakeLibraries = {
  dependencies: Omit<
    AppDependencies,
    'nativeModules' | 'storage' | 'OverlayVisualizer'
  >;
  controls: LibraryControls;
};

/** The dependencies that libraries and React Native provide on the phone. */
export const createFakeLibraries = ({
  getBattery,
  getLanguage,
  setStatus,
}: ModuleControls): FakeLibraries => {
  const logLines: string[] = [];
  const haptics: HapticType[] = [];
  let phonePermissionResult: PermissionResult = 'granted';

  return {
    dependencies: {
      haptics: {
        trigger: type => {
          haptics.push(type);
        },
      },
      deviceInfo: {
        getVersion: () => '1.0.0',
        getBatteryLevel: async () => getBattery().level / getBattery().scale,
        isBatteryCharging: async () =>
          getBattery().status === BatteryStatus.CHARGING,
      },
      localize: {
        getLocales: () => [{ languageCode: getLanguage() }],
        uses24HourClock: () => true,
      },
      requestPhonePermission: async () => {
        setStatus({ isPhoneGranted: phonePermissionResult === 'granted' });
        return phonePermissionResult;
      },
      writeLog: line => {
        logLines.push(line);
      },
    },
    controls: {
      getLogLines: () => [...logLines],
      getHaptics: () => [...haptics],
      setPhonePermissionResult: result => {
        phonePermissionResult = result;
      },
    },
  };
};
