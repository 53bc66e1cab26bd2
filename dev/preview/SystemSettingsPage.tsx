import { type ReactElement, useSyncExternalStore } from 'react';

import type { RawServiceStatus } from '../../src/shared/native/NativeServiceStatus';
import type { FakeDevice } from '../fakes';
import type { SettingsPage } from '../fakes/fakeServiceStatus';

type SystemSettingsPageProps = { device: FakeDevice; page: SettingsPage };

/** On a page without statusField, the switch changes nothing that the app can read. */
const PAGES: Record<
  SettingsPage,
  { title: string; statusField?: keyof RawServiceStatus }
> = {
  accessibility: {
    title: 'Accessibility',
    statusField: 'isAccessibilityGranted',
  },
  notificationAccess: {
    title: 'Notification access',
    statusField: 'isNotificationAccessGranted',
  },
  appDetails: { title: 'App info' },
  batteryOptimization: { title: 'Background battery use' },
};

export const SystemSettingsPage = ({
  device,
  page,
}: SystemSettingsPageProps): ReactElement => {
  const status = useSyncExternalStore(
    device.subscribeToChanges,
    device.getStatus,
  );
  const { title, statusField } = PAGES[page];

  return (
    <section className="layer system-page" data-testid="system-page">
      <button
        type="button"
        onClick={() => device.setStatus({ isActivityResumed: true })}
      >
        Back
      </button>
      <h1>{title}</h1>
      <label>
        Allow
        <input
          type="checkbox"
          role="switch"
          checked={statusField && status[statusField]}
          onChange={event =>
            statusField &&
            device.setStatus({ [statusField]: event.target.checked })
          }
        />
      </label>
      <p>On a phone, Android shows its own settings page here.</p>
    </section>
  );
};
