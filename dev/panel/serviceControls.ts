import type { RawServiceStatus } from '../../src/shared/native/NativeServiceStatus';
import type { ControlGroup, ToggleControl } from './controlTypes';

const createStatusToggle = (
  label: string,
  field: keyof RawServiceStatus,
): ToggleControl => ({
  label,
  isChecked: device => device.getStatus()[field],
  onChange: (device, isChecked) => device.setStatus({ [field]: isChecked }),
});

export const SERVICE_CONTROLS: ControlGroup = {
  title: 'Grants and lifecycle',
  toggles: [
    createStatusToggle('Overlay grant', 'isAccessibilityGranted'),
    createStatusToggle('Listener grant', 'isNotificationAccessGranted'),
    createStatusToggle('Phone grant', 'isPhoneGranted'),
    createStatusToggle('Overlay bound', 'isOverlayConnected'),
    createStatusToggle('Listener bound', 'isListenerConnected'),
    {
      label: 'Ignore rebind requests',
      onChange: (device, isChecked) =>
        device.setIgnoresRebindRequests(isChecked),
    },
    createStatusToggle('App in foreground', 'isActivityResumed'),
  ],
};
