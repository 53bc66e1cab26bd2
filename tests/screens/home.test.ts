import { flushEvents } from '../../dev/testing';
import { renderApp } from '../../dev/testing/renderApp';
import { pressControl, setServiceStatus } from './screenInteractions';

test('the master switch stores its state', async () => {
  const { activity, device } = await renderApp();

  await pressControl('switch', 'Show the pill');

  expect(activity.getByText('Pill is off')).toBeVisible();
  expect(device.storage.getValue('pill_settings')).toMatchObject({
    enabled: false,
  });
});

test('a module tile stores its state', async () => {
  const { device } = await renderApp();

  await pressControl('switch', 'Live activities');

  expect(device.storage.getValue('module_toggles')).toContainEqual({
    key: 'activity',
    enabled: false,
  });
});

test('a toggle gives haptic feedback', async () => {
  const { device } = await renderApp();

  await pressControl('switch', 'Music');

  expect(device.getHaptics()).toEqual(['impactLight']);
});

test('running services show as healthy, without a banner', async () => {
  const { activity } = await renderApp();

  expect(activity.getByText('Overlay running')).toBeVisible();
  expect(activity.getByText('Listener connected')).toBeVisible();
  expect(activity.queryByRole('alert')).toBeNull();
});

test('missing Notification Access disables only the modules that need it, with the reason', async () => {
  const { activity } = await renderApp({
    status: { isNotificationAccessGranted: false },
  });

  const disabledTiles = activity.getAllByRole('switch', { disabled: true });

  expect(disabledTiles.map(tile => tile.props.accessibilityLabel)).toEqual([
    'Music',
    'Calls',
    'Messages',
    'Live activities',
  ]);
  expect(activity.getAllByText('Needs Notification Access')).toHaveLength(4);
});

test('revoking Accessibility shows the banner', async () => {
  const { activity, device } = await renderApp();

  await setServiceStatus(device, { isAccessibilityGranted: false });

  expect(activity.getByRole('alert')).toHaveTextContent(/Permission needed/);
});

test('the banner asks for consent before it opens Accessibility', async () => {
  const { device } = await renderApp({
    status: { isAccessibilityGranted: false },
  });

  await pressControl('button', 'Grant permission');
  expect(device.getOpenSettingsPage()).toBeNull();
  await pressControl('button', 'Agree and open settings');

  expect(device.getOpenSettingsPage()).toBe('accessibility');
});

test.each([
  ['Overlay stopped', { isOverlayConnected: false }, 'accessibility'],
  [
    'Listener disconnected',
    { isListenerConnected: false },
    'notificationAccess',
  ],
])(
  '"%s" leads to the page that restarts the service',
  async (healthText, status, expectedPage) => {
    const { activity, device } = await renderApp({ status });
    expect(activity.getByText(healthText)).toBeVisible();

    await pressControl('button', 'Reconnect');
    await pressControl('button', 'Open settings');

    expect(device.getOpenSettingsPage()).toBe(expectedPage);
  },
);

test('the texts follow a change of the system language', async () => {
  const { activity, device } = await renderApp();

  device.setLanguage('ru');
  await flushEvents();

  expect(activity.getByText('Капсула включена')).toBeVisible();
});
