import { screen } from '@testing-library/react-native';

import { advanceTime, flushEvents, renderOverlay } from '../../dev/testing';

const unlockDevice = async (deviceState = {}, storedValues = {}) => {
  const app = await renderOverlay({
    deviceState: { isLocked: true, ...deviceState },
    storedValues,
  });
  app.device.unlock();
  await flushEvents();
  return app;
};

test('the rings and particles show for 1.2 s', async () => {
  await unlockDevice();

  await advanceTime(1199);
  expect(screen.getByTestId('unlock-particles')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.queryByTestId('pill')).toBeNull();
});

test('the animation takes no touches', async () => {
  const { device } = await unlockDevice();

  expect(device.getWindowState().layout).toMatchObject({
    drawBounds: expect.anything(),
    touchBounds: [],
  });
});

test('reduced motion leaves out the rings and particles', async () => {
  await unlockDevice({ isReducedMotion: true });

  expect(screen.getByTestId('unlock-animation')).toBeOnTheScreen();
  expect(screen.queryByTestId('unlock-particles')).toBeNull();
});

test('nothing plays with the module off', async () => {
  await unlockDevice(
    {},
    { module_toggles: [{ key: 'unlock', enabled: false }] },
  );

  expect(screen.queryByTestId('pill')).toBeNull();
});
