import { screen } from '@testing-library/react-native';

import { BatteryStatus, buildBattery } from '../../dev/builders';
import {
  BATTERY_EVENT,
  MEDIA_EVENT,
} from '../../dev/builders/specificationEvents';
import {
  advanceTime,
  expandPill,
  flushEvents,
  getPillButton,
  renderOverlay,
  startApp,
} from '../../dev/testing';

const buildLevelEvent = (level: number) =>
  ({ event: 'battery', level }) as const;
const queryGlow = () => screen.queryByTestId('glow-lowBattery');

test('a discharging battery above the threshold shows nothing', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(buildLevelEvent(16));

  expect(screen.queryByTestId('pill')).toBeNull();
});

test('the percentage follows the battery while charging', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(BATTERY_EVENT);

  await emitEvent({ ...BATTERY_EVENT, level: 55 });

  expect(getPillButton()).toHaveAccessibleName('Fast charging, 55%');
});

test.each([
  [38, 'Full in 38 min'],
  [95, 'Full in 1 h 35 min'],
])('the card shows %i minutes as "%s"', async (minutes, expectedText) => {
  const { device } = await renderOverlay();
  device.setBattery(
    buildBattery({
      status: BatteryStatus.CHARGING,
      isPlugged: true,
      chargeTimeRemainingMs: minutes * 60_000,
    }),
  );
  await flushEvents();

  await expandPill();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the low-battery glow', () => {
  test('plays around the primary item', async () => {
    const { emitEvent } = await renderOverlay();
    await emitEvent(MEDIA_EVENT);

    await emitEvent(buildLevelEvent(15));

    expect(screen.getByTestId('pill')).toContainElement(queryGlow());
    expect(screen.getByText('Song A')).toBeOnTheScreen();
  });

  test('plays in the minimal theme', async () => {
    const { emitEvent } = await renderOverlay({
      storedValues: { pill_settings: { theme: 'minimal' } },
    });
    await emitEvent(buildLevelEvent(15));

    expect(queryGlow()).not.toBeNull();
  });

  test('does not play while charging', async () => {
    const { emitEvent } = await renderOverlay();
    await emitEvent({ ...BATTERY_EVENT, level: 10 });

    expect(queryGlow()).toBeNull();
  });

  test('waits until the pill is visible', async () => {
    const { emitEvent } = await renderOverlay({
      deviceState: { isScreenOn: false },
    });
    await emitEvent(buildLevelEvent(15));
    await advanceTime(60_000);

    await emitEvent({ event: 'device_state', state: { isScreenOn: true } });

    expect(queryGlow()).not.toBeNull();
  });

  test('does not repeat when the pill is hidden and shown again', async () => {
    const { emitEvent } = await renderOverlay();
    await emitEvent(buildLevelEvent(15));
    await emitEvent({ event: 'device_state', state: { isLandscape: true } });
    await advanceTime(5000);

    await emitEvent({ event: 'device_state', state: { isLandscape: false } });

    expect(queryGlow()).toBeNull();
  });

  test('does not repeat after a restart', async () => {
    const { device, emitEvent } = await startApp();
    await emitEvent(buildLevelEvent(14));

    device.restartProcess();
    await renderOverlay({ device });

    expect(screen.getByText('14%')).toBeOnTheScreen();
    expect(queryGlow()).toBeNull();
  });

  test('plays again after the level has been above the threshold', async () => {
    const { store, emitEvent } = await startApp();
    await emitEvent(buildLevelEvent(15));
    await emitEvent(buildLevelEvent(16));
    await advanceTime(5000);

    await emitEvent(buildLevelEvent(15));

    expect(store.getState().pill.glow).toEqual({
      kind: 'lowBattery',
      startedAt: Date.now(),
    });
  });
});
