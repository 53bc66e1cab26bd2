import type { DeviceState } from '../../src/shared/native/NativeDevice';
import { applyOverrides, type DeepPartial } from './deepPartial';

type Display = DeviceState['display'];

const DAY_MS = 86_400_000;
const DEFAULT_CUTOUT = { leftDp: 194, topDp: 14, widthDp: 24, heightDp: 24 };

export const STATUS_BAR_WINDOW = { topDp: 0, heightDp: 52 };

const mergeDisplay = (
  display: Display,
  { cutout, ...size }: DeepPartial<Display> = {},
): Display =>
  applyOverrides(display, {
    ...size,
    cutout: cutout && applyOverrides(display.cutout ?? DEFAULT_CUTOUT, cutout),
  });

/** An omitted field, at any depth, keeps its value in state. */
export const mergeDeviceState = (
  state: DeviceState,
  { systemWindows, display, clock, ...flatOverrides }: DeepPartial<DeviceState>,
): DeviceState =>
  applyOverrides(state, {
    ...flatOverrides,
    systemWindows:
      systemWindows &&
      systemWindows.map(bounds => applyOverrides(STATUS_BAR_WINDOW, bounds)),
    display: mergeDisplay(state.display, display),
    clock: applyOverrides(state.clock, clock),
  });

export const buildDeviceState = (
  overrides: DeepPartial<DeviceState> = {},
): DeviceState =>
  mergeDeviceState(
    {
      revision: 1,
      isScreenOn: true,
      isLocked: false,
      isLandscape: false,
      systemWindows: [STATUS_BAR_WINDOW],
      display: { widthDp: 412, heightDp: 892, cutout: DEFAULT_CUTOUT },
      showsLockScreenNotifications: true,
      isPowerSaveMode: false,
      isReducedMotion: false,
      isScreenReaderOn: false,
      clock: { bootCount: 1, bootEpochMs: Date.now() - DAY_MS },
    },
    overrides,
  );
