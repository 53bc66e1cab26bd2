import type { InstalledApp, Spec } from '../../src/shared/native/NativeApps';
import { DEFAULT_INSTALLED_APPS } from '../builders/installedApps';

export type AppsControls = {
  getInstalledApps(): InstalledApp[];
  setInstalledApps(apps: InstalledApp[]): void;
};

export type FakeApps = {
  module: Spec;
  controls: AppsControls;
  findApp(packageName: string): InstalledApp | undefined;
};

export const createFakeApps = (
  initialApps: InstalledApp[] = DEFAULT_INSTALLED_APPS,
): FakeApps => {
  let installedApps = initialApps;

  const findApp = (packageName: string): InstalledApp | undefined =>
    installedApps.find(app => app.packageName === packageName);

  return {
    module: {
      listInstalledApps: async () => installedApps.map(app => ({ ...app })),
      launchApp: async packageName => {
        if (!findApp(packageName)?.isLaunchable) {
          throw new Error(`packageName ${packageName} has no launch intent`);
        }
      },
      openAppNotificationSettings: async () => {},
    },
    controls: {
      getInstalledApps: () => installedApps,
      setInstalledApps: apps => {
        installedApps = apps;
      },
    },
    findApp,
  };
};
