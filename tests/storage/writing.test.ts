import { MESSAGE_EVENT } from '../../dev/builders/specificationEvents';
import { advanceTime, flushEvents, startApp } from '../../dev/testing';
import { updateApps } from '../../src/features/apps/allowedAppsSlice';
import { setModuleEnabled } from '../../src/features/modules/modulesSlice';
import { DEFAULT_SETTINGS } from '../../src/features/settings/pillSettings';
import {
  selectSettings,
  updateSettings,
} from '../../src/features/settings/settingsSlice';
import { addShortcut } from '../../src/features/shortcuts/shortcutsSlice';
import { clearAllData } from '../../src/features/storage/storageThunks';
import { startTimer } from '../../src/features/timers/timerThunks';

const MAIL_APP = { packageName: 'com.mail', label: 'Mail' };

const startWithEveryRecord = async () => {
  const startedApp = await startApp({ isFreshInstall: true });
  const { dispatch } = startedApp.store;
  dispatch(updateSettings({ widthDp: 120 }));
  dispatch(setModuleEnabled({ key: 'music', enabled: false }));
  dispatch(updateApps([MAIL_APP], { enabled: true }));
  dispatch(addShortcut(MAIL_APP));
  dispatch(startTimer({ durationMs: 60_000, label: 'Tea' }));
  await flushEvents();
  return startedApp;
};

test.each([
  ['storage_version', 1],
  ['pill_settings', expect.objectContaining({ id: 1, widthDp: 120 })],
  [
    'module_toggles',
    expect.arrayContaining([{ key: 'music', enabled: false }]),
  ],
  ['allowed_apps', [expect.objectContaining({ ...MAIL_APP, enabled: true })]],
  ['shortcuts', [{ ...MAIL_APP, id: expect.any(String), sortOrder: 0 }]],
  ['timers', [expect.objectContaining({ label: 'Tea', state: 'running' })]],
])('the key %s holds its records as JSON', async (key, expectedValue) => {
  const { device } = await startWithEveryRecord();

  expect(device.storage.getValue(key)).toEqual(expectedValue);
});

test('every record survives a restart', async () => {
  const { device, store } = await startWithEveryRecord();
  const { settings, modules, allowedApps, shortcuts, timers } =
    store.getState();

  device.restartProcess();
  const restartedApp = await startApp({ device });

  expect(restartedApp.store.getState()).toMatchObject({
    settings,
    modules,
    allowedApps,
    shortcuts,
    timers,
  });
});

test('a notification causes no write', async () => {
  const { device, emitEvent } = await startApp();
  const writeSpy = jest.spyOn(device.storage, 'setItem');

  await emitEvent(MESSAGE_EVENT);

  expect(writeSpy).not.toHaveBeenCalled();
});

test('a failed write keeps the value in memory and reports the error', async () => {
  const { device, store } = await startApp();
  device.storage.failWrites();

  store.dispatch(updateSettings({ widthDp: 120 }));
  await flushEvents();

  expect(selectSettings(store.getState()).widthDp).toBe(120);
  expect(store.getState().storage.hasSaveError).toBe(true);
});

test('the next change also writes a value that had failed', async () => {
  const { device, store } = await startApp();
  device.storage.failWrites();
  store.dispatch(updateSettings({ widthDp: 120 }));
  await flushEvents();

  device.storage.clearFailures();
  store.dispatch(addShortcut(MAIL_APP));
  await flushEvents();

  expect(device.storage.getValue('pill_settings')).toMatchObject({
    widthDp: 120,
  });
  expect(store.getState().storage.hasSaveError).toBe(false);
});

describe('a slow write', () => {
  const WRITE_DELAY_MS = 500;

  const startSlowWrite = async () => {
    const startedApp = await startApp();
    const { storage } = startedApp.device;
    const { setItem } = storage;
    jest
      .spyOn(storage, 'setItem')
      .mockImplementationOnce(async (key, value) => {
        await new Promise(resolve => setTimeout(resolve, WRITE_DELAY_MS));
        await setItem(key, value);
      });
    startedApp.store.dispatch(updateSettings({ widthDp: 100 }));
    await flushEvents();
    return startedApp;
  };

  test('does not overwrite a later write', async () => {
    const { device, store } = await startSlowWrite();

    store.dispatch(updateSettings({ widthDp: 200 }));
    await advanceTime(WRITE_DELAY_MS);

    expect(device.storage.getValue('pill_settings')).toMatchObject({
      widthDp: 200,
    });
  });

  test('does not restore data after clearAllData', async () => {
    const { device, store } = await startSlowWrite();

    store.dispatch(clearAllData());
    await advanceTime(WRITE_DELAY_MS);

    expect(device.storage.getValue('pill_settings')).toEqual(DEFAULT_SETTINGS);
  });
});
