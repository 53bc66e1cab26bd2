import {
  CHAT_PACKAGE,
  DEFAULT_INSTALLED_APPS,
  getAppLabel,
} from './installedApps';

/** The storage of a user who has completed the set-up. storedValues adds or replaces keys. */
export const buildStorageEntries = (
  allowedPackages: string[] = [CHAT_PACKAGE],
  storedValues: Record<string, unknown> = {},
): Record<string, string> => {
  const values = {
    storage_version: 1,
    onboarding: { isComplete: true },
    allowed_apps: allowedPackages.map(packageName => ({
      packageName,
      label: getAppLabel(packageName, DEFAULT_INSTALLED_APPS),
      enabled: true,
      addedAt: new Date().toISOString(),
    })),
    ...storedValues,
  };

  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
};
