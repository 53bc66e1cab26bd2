import type { InstalledApp } from '../../src/shared/native/NativeApps';
import { AppCategory } from './androidConstants';
import { applyOverrides } from './deepPartial';

export const CHAT_PACKAGE = 'com.chat';
export const PLAYER_PACKAGE = 'com.player';
export const DIALER_PACKAGE = 'com.google.android.dialer';
const SMS_PACKAGE = 'com.sms';

export const buildInstalledApp = (
  overrides: Partial<InstalledApp> & { packageName: string },
): InstalledApp =>
  applyOverrides<InstalledApp>(
    {
      packageName: overrides.packageName,
      label: overrides.packageName,
      category: AppCategory.UNDEFINED,
      isDefaultSms: false,
      isLaunchable: true,
    },
    overrides,
  );

const { AUDIO, GAME, IMAGE, MAPS, NEWS, PRODUCTIVITY, SOCIAL, VIDEO } =
  AppCategory;

export const DEFAULT_INSTALLED_APPS: InstalledApp[] = [
  { packageName: CHAT_PACKAGE, label: 'Chat', category: SOCIAL },
  { packageName: PLAYER_PACKAGE, label: 'Player', category: AUDIO },
  { packageName: SMS_PACKAGE, label: 'SMS', isDefaultSms: true },
  { packageName: DIALER_PACKAGE, label: 'Phone' },
  { packageName: 'com.mail', label: 'Mail', category: PRODUCTIVITY },
  { packageName: 'com.maps', label: 'Maps', category: MAPS },
  { packageName: 'com.camera', label: 'Camera', category: IMAGE },
  { packageName: 'com.browser', label: 'Browser' },
  { packageName: 'com.calendar', label: 'Calendar', category: PRODUCTIVITY },
  { packageName: 'com.clock', label: 'Clock' },
  { packageName: 'com.calculator', label: 'Calculator' },
  { packageName: 'com.contacts', label: 'Contacts' },
  { packageName: 'com.files', label: 'Files', category: PRODUCTIVITY },
  { packageName: 'com.photos', label: 'Photos', category: IMAGE },
  { packageName: 'com.notes', label: 'Notes', category: PRODUCTIVITY },
  { packageName: 'com.weather', label: 'Weather' },
  { packageName: 'com.podcasts', label: 'Podcasts', category: AUDIO },
  { packageName: 'com.video', label: 'Video', category: VIDEO },
  { packageName: 'com.news', label: 'News', category: NEWS },
  { packageName: 'com.forum', label: 'Forum', category: SOCIAL },
  { packageName: 'com.bank', label: 'Bank' },
  { packageName: 'com.fitness', label: 'Fitness' },
  { packageName: 'com.taxi', label: 'Taxi', category: MAPS },
  { packageName: 'com.cafe', label: 'Café' },
  { packageName: 'com.puzzle', label: 'Puzzle', category: GAME },
].map(buildInstalledApp);

export const getAppLabel = (
  packageName: string,
  installedApps: InstalledApp[],
): string =>
  installedApps.find(app => app.packageName === packageName)?.label ??
  packageName;
