import { buildStorageEntries, CHAT_PACKAGE } from '../../dev/builders';
import { createFakeStorage } from '../../dev/fakes';
import { advanceTime, flushEvents, startApp } from '../../dev/testing';
import {
  selectEnabledPackageNames,
  updateApps,
} from '../../src/features/apps/allowedAppsSlice';
import { DEFAULT_MODULES } from '../../src/features/modules/modulesSlice';
import { DEFAULT_SETTINGS } from '../../src/features/settings/pillSettings';
import { selectSettings } from '../../src/features/settings/settingsSlice';

const MAIL_APP = { packageName: 'com.mail', label: 'Mail' };

test('missing keys load the defaults without a notice', async () => {
  const { store } = await startApp({ isFreshInstall: true });

  expect(selectSettings(store.getState())).toEqual(DEFAULT_SETTINGS);
  expect(store.getState().modules).toEqual(DEFAULT_MODULES);
  expect(store.getState().storage.hasLoadError).toBe(false);
});

describe.each([
  ['pill_settings', 'settings', {}],
  ['module_toggles', 'modules', DEFAULT_MODULES],
  ['allowed_apps', 'allowedApps', {}],
  ['shortcuts', 'shortcuts', {}],
  ['timers', 'timers', {}],
] as const)('%s', (key, sliceName, expectedSlice) => {
  test.each(['{"truncated', '', 'null', '42', '[null]'])(
    'the value %j loads the defaults with a notice',
    async json => {
      const { store } = await startApp({
        storage: createFakeStorage({ [key]: json }),
      });

      expect(store.getState()[sliceName]).toEqual(expectedSlice);
      expect(store.getState().storage.hasLoadError).toBe(true);
    },
  );
});

test.each([
  { widthDp: 261 },
  { heightDp: 27 },
  { offsetDp: 1.5 },
  { lowBatteryPct: '20' },
  { position: 'top' },
  { glowColor: '#12GG45' },
  { quietHoursStartMinute: 1440 },
])('the invalid setting %j falls back by itself', async invalidField => {
  const { store } = await startApp({
    storedValues: { pill_settings: { theme: 'neon', ...invalidField } },
  });

  expect(selectSettings(store.getState())).toEqual({
    ...DEFAULT_SETTINGS,
    theme: 'neon',
  });
  expect(store.getState().storage.hasLoadError).toBe(true);
});

test('an invalid record is dropped and the others are kept', async () => {
  const { store } = await startApp({
    storedValues: {
      allowed_apps: [
        { packageName: 7, enabled: true },
        { ...MAIL_APP, enabled: true },
      ],
    },
  });

  expect(Object.keys(store.getState().allowedApps)).toEqual([
    MAIL_APP.packageName,
  ]);
});

test('an app record without hideText and ignoreMedia opens unchanged', async () => {
  const record = {
    ...MAIL_APP,
    enabled: true,
    addedAt: '2026-01-01T00:00:00.000Z',
  };

  const { store, device } = await startApp({
    storedValues: { allowed_apps: [record] },
  });

  expect(store.getState().allowedApps[record.packageName]).toEqual({
    ...record,
    hideText: false,
    ignoreMedia: false,
  });
  expect(store.getState().storage.hasLoadError).toBe(false);
  expect(device.storage.getValue('allowed_apps')).toEqual([record]);
});

test('settings without the quiet-hours fields open unchanged', async () => {
  const record = { id: 1, position: 'left', widthDp: 120 };

  const { store, device } = await startApp({
    storedValues: { pill_settings: record },
  });

  expect(selectSettings(store.getState())).toEqual({
    ...DEFAULT_SETTINGS,
    ...record,
  });
  expect(store.getState().storage.hasLoadError).toBe(false);
  expect(device.storage.getValue('pill_settings')).toEqual(record);
});

describe('an unreadable key', () => {
  const startWithUnreadableApps = async () => {
    const storage = createFakeStorage(buildStorageEntries([CHAT_PACKAGE]));
    storage.failReads('allowed_apps');
    return { storage, ...(await startApp({ storage })) };
  };

  test('raises the notice', async () => {
    const { store } = await startWithUnreadableApps();

    expect(store.getState().storage.hasLoadError).toBe(true);
  });

  test('clears the notice once it can be read', async () => {
    const { store, storage } = await startWithUnreadableApps();

    storage.clearFailures();
    await advanceTime(1000);

    expect(store.getState().storage.hasLoadError).toBe(false);
  });

  test('is not overwritten by a change', async () => {
    const { store, storage } = await startWithUnreadableApps();

    store.dispatch(updateApps([MAIL_APP], { enabled: true }));
    await flushEvents();

    expect(storage.getValue('allowed_apps')).toMatchObject([
      { packageName: CHAT_PACKAGE },
    ]);
    expect(store.getState().storage.hasSaveError).toBe(true);
  });

  test('is merged with the changes and saved once it can be read', async () => {
    const { store, storage } = await startWithUnreadableApps();
    store.dispatch(updateApps([MAIL_APP], { enabled: true }));
    await flushEvents();

    storage.clearFailures();
    await advanceTime(1000);

    expect(selectEnabledPackageNames(store.getState())).toEqual([
      CHAT_PACKAGE,
      MAIL_APP.packageName,
    ]);
    expect(storage.getValue('allowed_apps')).toHaveLength(2);
  });
});
