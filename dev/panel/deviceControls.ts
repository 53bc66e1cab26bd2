import { STATUS_BAR_WINDOW } from '../builders';
import type { FakeDevice } from '../fakes';
import type { ControlGroup, ToggleControl } from './controlTypes';

const createStateToggle = (
  label: string,
  field:
    'isLandscape' | 'isPowerSaveMode' | 'isReducedMotion' | 'isScreenReaderOn',
): ToggleControl => ({
  label,
  isChecked: device => device.getDeviceState()[field],
  onChange: (device, isChecked) =>
    device.setDeviceState({ [field]: isChecked }),
});

const lockDevice = (device: FakeDevice, isScreenOn: boolean): void => {
  device.setStatus({ isActivityResumed: false });
  device.setDeviceState({ isLocked: true, isScreenOn });
};

const unlockDevice = (device: FakeDevice): void => {
  device.unlock();
  device.setStatus({ isActivityResumed: true });
};

export const DEVICE_CONTROLS: ControlGroup = {
  title: 'Device',
  toggles: [
    {
      label: 'Locked',
      isChecked: device => device.getDeviceState().isLocked,
      onChange: (device, isChecked) =>
        isChecked ? lockDevice(device, true) : unlockDevice(device),
    },
    {
      label: 'Screen off',
      isChecked: device => !device.getDeviceState().isScreenOn,
      onChange: (device, isChecked) => lockDevice(device, !isChecked),
    },
    createStateToggle('Landscape', 'isLandscape'),
    {
      label: 'Full screen',
      isChecked: device => device.getDeviceState().systemWindows?.length === 0,
      onChange: (device, isChecked) =>
        device.setDeviceState({
          systemWindows: isChecked ? [] : [STATUS_BAR_WINDOW],
        }),
    },
    {
      label: 'Shade',
      isChecked: device => {
        const { systemWindows, display } = device.getDeviceState();
        return systemWindows?.[0]?.heightDp === display.heightDp;
      },
      onChange: (device, isChecked) => {
        const { heightDp } = isChecked
          ? device.getDeviceState().display
          : STATUS_BAR_WINDOW;
        device.setDeviceState({ systemWindows: [{ topDp: 0, heightDp }] });
      },
    },
    createStateToggle('Power saving', 'isPowerSaveMode'),
    createStateToggle('Reduced motion', 'isReducedMotion'),
    createStateToggle('Screen reader', 'isScreenReaderOn'),
  ],
};
