import { screen } from '@testing-library/react-native';

import { PlaybackStateCode } from '../dev/builders';
import {
  CALL_EVENT,
  MEDIA_EVENT,
  MESSAGE_EVENT,
} from '../dev/builders/specificationEvents';
import {
  advanceTime,
  expandPill,
  getCallArguments,
  pressButton,
  renderOverlay,
  typeReply,
} from '../dev/testing';
import { renderApp } from '../dev/testing/renderApp';
import { DEFAULT_SETTINGS } from '../src/features/settings/pillSettings';
import { startTimer } from '../src/features/timers/timerThunks';
import {
  openScreen,
  pressControl,
  typeText,
} from './screens/screenInteractions';

const startTimerFromScreen = async (seconds: number) => {
  const app = await openScreen('Timer');
  typeText('Minutes', '0');
  typeText('Seconds', String(seconds));
  await pressControl('button', 'Start');
  return app;
};

test('1. without permissions, Home disables the master switch and shows the banner', async () => {
  const { activity } = await renderApp({ isFreshInstall: true });

  for (const name of ['Skip', 'Skip', 'Skip', 'Save', 'Done']) {
    await pressControl('button', name);
  }

  expect(
    activity.getByRole('switch', { name: 'Show the pill' }),
  ).toBeDisabled();
  expect(activity.getByText(/until you turn on Accessibility/)).toBeVisible();
});

test('2. saving the position "left" moves the pill to the top left', async () => {
  const { emitEvent, overlay } = await openScreen('Customise');
  await emitEvent(MESSAGE_EVENT);

  await pressControl('radio', 'Left');
  await pressControl('button', 'Save');
  await advanceTime(1000);

  expect(overlay.getByTestId('pill')).toHaveAnimatedStyle({ left: 12, top: 8 });
});

test('3. a message of a disabled app shows no item', async () => {
  const { emitEvent, overlay } = await openScreen('Apps');

  await pressControl('switch', 'Chat');
  await emitEvent(MESSAGE_EVENT);

  expect(overlay.queryByTestId('pill')).toBeNull();
});

test('4. a quick reply is delivered and clears the badge', async () => {
  const { device, emitEvent } = await renderOverlay();
  await emitEvent(MESSAGE_EVENT);
  await expandPill();
  expect(screen.getByTestId('pill-badge')).toHaveTextContent('3');

  await typeReply('ok');
  await pressButton('Send');

  expect(getCallArguments(device, 'sendReply')).toEqual([
    [MESSAGE_EVENT.key, 0, 'ok'],
  ]);
  expect(screen.queryByTestId('pill-badge')).toBeNull();
});

test('5. Send stays disabled for an empty reply', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(MESSAGE_EVENT);
  await expandPill();

  await typeReply('');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('6. Pause pauses the player and stops the visualizer', async () => {
  const { device, emitEvent } = await renderOverlay();
  await emitEvent(MEDIA_EVENT);
  await expandPill();

  await pressButton('Pause');

  expect(device.getMediaSessions()[0]?.playbackState?.state).toBe(
    PlaybackStateCode.PAUSED,
  );
  expect(screen.getByTestId('visualizer')).toHaveProp('isPlaying', false);
});

test('7. an incoming call replaces the music, and Decline ends the ringing', async () => {
  const { device, emitEvent } = await renderOverlay();
  await emitEvent(MEDIA_EVENT);
  await emitEvent(CALL_EVENT);
  expect(screen.getByTestId('pill')).toContainElement(
    screen.getByText('Incoming call'),
  );
  expect(screen.queryByText('Song A')).toBeNull();

  await pressButton('Decline');

  expect(device.getTelephonyState()).toBe('idle');
});

test('8. a 10 s timer finishes, vibrates and expands the pill', async () => {
  const { device, store, overlay } = await startTimerFromScreen(10);

  await advanceTime(10_000);

  expect(store.getState().timers.timer?.state).toBe('finished');
  expect(device.isVibrating()).toBe(true);
  expect(overlay.getByTestId('pill-card')).toBeOnTheScreen();
});

test('9. a 60 s timer shows 40 s after a force stop at 20 s', async () => {
  const { device } = await startTimerFromScreen(60);
  await advanceTime(20_000);

  device.restartProcess({ isForceStop: true });
  screen.unmount();
  const { activity } = await openScreen('Timer', { device });

  expect(activity.getByRole('timer')).toHaveTextContent('0:40');
});

test('10. the low-battery glow plays at 15% and not again at 14%', async () => {
  const { emitEvent } = await renderOverlay();
  const halfPulseMs = 400;

  await emitEvent({ event: 'battery', level: 15 });
  await advanceTime(halfPulseMs);
  expect(screen.getByTestId('glow-lowBattery')).not.toHaveAnimatedStyle({
    opacity: 0,
  });

  await advanceTime(5000);
  await emitEvent({ event: 'battery', level: 14 });
  await advanceTime(halfPulseMs);
  expect(screen.getByTestId('glow-lowBattery')).toHaveAnimatedStyle({
    opacity: 0,
  });
});

test('11. the glow colour #12GG45 shows an inline error and blocks Save', async () => {
  const { activity } = await openScreen('Customise');

  typeText('Glow colour', '#12GG45');

  expect(activity.getByText(/Use six digits/)).toBeVisible();
  expect(activity.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('12. Clear all data restores the defaults and empties apps, shortcuts and timers', async () => {
  const { device, dispatch } = await openScreen('Settings', {
    storedValues: {
      pill_settings: { position: 'left', theme: 'neon' },
      shortcuts: [{ packageName: 'com.maps', label: 'Maps' }],
    },
  });
  await dispatch(startTimer({ durationMs: 60_000, label: '' }));

  await pressControl('button', 'Clear all data');
  await pressControl('button', 'Clear everything');

  expect(
    ['pill_settings', 'allowed_apps', 'shortcuts', 'timers'].map(
      device.storage.getValue,
    ),
  ).toEqual([DEFAULT_SETTINGS, [], [], []]);
});
