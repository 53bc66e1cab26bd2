import { renderApp } from '../../dev/testing/renderApp';
import { pressControl, setServiceStatus } from './screenInteractions';

const openStep = async (stepNumber: number) => {
  const renderedApp = await renderApp({ isFreshInstall: true });
  for (let skipCount = 1; skipCount < stepNumber; skipCount++) {
    await pressControl('button', 'Skip');
  }
  return renderedApp;
};

test('a fresh install discloses the use of Accessibility before it opens any system page', async () => {
  const { activity, device } = await openStep(1);

  expect(
    activity.getByText(/never reads what is on your screen/),
  ).toBeVisible();
  expect(activity.getByText('Missing')).toBeVisible();
  expect(device.getOpenSettingsPage()).toBeNull();
});

test.each([
  [1, 'Agree and open settings', 'accessibility'],
  [2, 'Open settings', 'notificationAccess'],
])(
  'step %i: "%s" opens the %s page',
  async (stepNumber, buttonName, expectedPage) => {
    const { device } = await openStep(stepNumber);

    await pressControl('button', buttonName);

    expect(device.getOpenSettingsPage()).toBe(expectedPage);
  },
);

test('a step shows Granted and Continue when the user returns with the permission', async () => {
  const { activity, device } = await openStep(1);
  await pressControl('button', 'Agree and open settings');

  await setServiceStatus(device, {
    isAccessibilityGranted: true,
    isActivityResumed: true,
  });

  expect(activity.getByText('Granted')).toBeVisible();
  expect(activity.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('a system page that cannot be opened is reported', async () => {
  const { activity, device } = await openStep(1);
  device.rejectMethod('openSettingsPage');

  await pressControl('button', 'Agree and open settings');

  expect(activity.getByText(/Could not open that page/)).toBeOnTheScreen();
});

test('the help for a restricted setting opens App info', async () => {
  const { device } = await openStep(1);

  await pressControl('button', 'Is the switch greyed out?');
  await pressControl('button', 'Open App info');

  expect(device.getOpenSettingsPage()).toBe('appDetails');
});

test.each([
  ['granted', 'Granted'],
  ['denied', 'Missing'],
] as const)(
  'a %s phone permission shows as %s',
  async (result, expectedStatus) => {
    const { activity, device } = await openStep(3);
    device.setPhonePermissionResult(result);

    await pressControl('button', 'Allow phone calls');

    expect(activity.getByText(expectedStatus)).toBeVisible();
  },
);

test('a blocked phone permission offers App info instead of the dialog', async () => {
  const { device } = await openStep(3);
  device.setPhonePermissionResult('blocked');

  await pressControl('button', 'Allow phone calls');
  await pressControl('button', 'Open settings');

  expect(device.getOpenSettingsPage()).toBe('appDetails');
});

test('the set-up continues with Customise, then App selection, then Home', async () => {
  const { activity, device } = await openStep(3);

  await pressControl('button', 'Skip');
  expect(activity.getByRole('heading', { name: 'Customise' })).toBeVisible();
  await pressControl('button', 'Save');
  expect(
    activity.getByRole('heading', { name: 'App selection' }),
  ).toBeVisible();
  await pressControl('button', 'Done');

  expect(activity.getByRole('heading', { name: 'Lozenge' })).toBeVisible();
  expect(device.storage.getValue('onboarding')).toEqual({ isComplete: true });
});
