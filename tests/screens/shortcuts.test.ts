import { buildInstalledApp } from '../../dev/builders';
import type { FakeDevice } from '../../dev/fakes';
import { performAccessibilityAction } from '../../dev/testing';
import type { Shortcut } from '../../src/features/shortcuts/shortcutsSlice';
import { openScreen, pressControl, typeText } from './screenInteractions';

const openShortcuts = (labels: string[]) =>
  openScreen('Shortcuts', {
    storedValues: {
      shortcuts: labels.map((label, sortOrder) => ({
        packageName: `com.${label.toLowerCase()}`,
        label,
        sortOrder,
      })),
    },
  });

const getStoredLabels = (device: FakeDevice): string[] =>
  (device.storage.getValue('shortcuts') as Shortcut[]).map(
    shortcut => shortcut.label,
  );

test('an empty list explains what shortcuts are for', async () => {
  const { activity } = await openShortcuts([]);

  expect(activity.getByText('No shortcuts yet')).toBeVisible();
});

test('an app chosen in the picker is added at the end', async () => {
  const { activity, device } = await openShortcuts(['Mail']);

  await pressControl('button', 'Add shortcut');
  typeText('Search apps', 'weath');
  await pressControl('button', 'Weather');

  expect(activity.getByText('2 of 6 added')).toBeVisible();
  expect(getStoredLabels(device)).toEqual(['Mail', 'Weather']);
});

test('the picker omits an app that is already a shortcut', async () => {
  const { activity } = await openShortcuts(['Bank']);

  await pressControl('button', 'Add shortcut');
  typeText('Search apps', 'Bank');

  expect(activity.getByText('No apps match')).toBeOnTheScreen();
});

test('the picker omits an app that cannot be launched', async () => {
  const { activity } = await openScreen('Shortcuts', {
    installedApps: [
      buildInstalledApp({ packageName: 'com.incall', isLaunchable: false }),
    ],
  });

  await pressControl('button', 'Add shortcut');

  expect(activity.getByText('No apps match')).toBeOnTheScreen();
});

test('six shortcuts disable Add shortcut', async () => {
  const { activity } = await openShortcuts([
    'Bank',
    'Chat',
    'Clock',
    'Mail',
    'Maps',
    'Notes',
  ]);

  expect(activity.getByRole('button', { name: 'Add shortcut' })).toBeDisabled();
});

test('Remove deletes one shortcut', async () => {
  const { device } = await openShortcuts(['Bank', 'Mail']);

  await pressControl('button', 'Remove Bank');

  expect(getStoredLabels(device)).toEqual(['Mail']);
});

test.each([
  ['moveUp', ['Mail', 'Bank', 'Maps']],
  ['moveDown', ['Bank', 'Maps', 'Mail']],
])(
  'the accessibility action %s reorders the list',
  async (actionName, expectedLabels) => {
    const { activity, device } = await openShortcuts(['Bank', 'Mail', 'Maps']);

    await performAccessibilityAction(
      activity.getByRole('listitem', { name: 'Mail' }),
      actionName,
    );

    expect(getStoredLabels(device)).toEqual(expectedLabels);
  },
);

test('only an uninstalled app is marked as no longer installed', async () => {
  const { activity } = await openShortcuts(['Radio', 'Mail']);

  expect(
    activity.getByRole('listitem', { name: /No longer installed/ }),
  ).toHaveTextContent(/Radio/);
});
