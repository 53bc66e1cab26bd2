import { screen } from '@testing-library/react-native';

import { MEDIA_EVENT } from '../../dev/builders/specificationEvents';
import {
  advanceTime,
  CARD_HEIGHT_DP,
  expandPill,
  getCallArguments,
  pressButton,
  renderOverlay,
} from '../../dev/testing';

const PILL_BOUNDS = { leftDp: 96, topDp: 8, widthDp: 220, heightDp: 36 };
const CARD_BOUNDS = {
  leftDp: 12,
  topDp: 8,
  widthDp: 388,
  heightDp: CARD_HEIGHT_DP,
};

const renderSettledMusic = async (options = {}) => {
  const app = await renderOverlay(options);
  await app.emitEvent(MEDIA_EVENT);
  await advanceTime(1000);
  app.device.clearRecordedCalls();
  return app;
};

test('only the collapsed pill takes touches', async () => {
  const { device } = await renderSettledMusic();

  expect(device.getWindowState().layout.touchBounds).toEqual([PILL_BOUNDS]);
});

test('touches on other apps are not reported while the pill is collapsed', async () => {
  const { device } = await renderSettledMusic();

  expect(device.getWindowState().layout.reportsOutsideTaps).toBe(false);
});

test('the window grows before the shape does', async () => {
  const { device } = await renderSettledMusic();

  await expandPill();

  expect(device.getWindowState().layout.touchBounds).toEqual([CARD_BOUNDS]);
  expect(screen.getByTestId('pill')).toHaveAnimatedStyle({
    height: PILL_BOUNDS.heightDp,
  });
});

test('the window shrinks after the shape has', async () => {
  const { device } = await renderSettledMusic();
  const collapsedBounds = device.getWindowState().layout.drawBounds;
  await expandPill();
  const expandedBounds = device.getWindowState().layout.drawBounds;

  await pressButton('Collapse');

  await advanceTime(399);
  expect(device.getWindowState().layout.drawBounds).toEqual(expandedBounds);
  await advanceTime(1);
  expect(device.getWindowState().layout.drawBounds).toEqual(collapsedBounds);
});

test.each(['slow', 'normal', 'fast'])(
  'at %s speed the shape settles within the requested frames',
  async animSpeed => {
    const { device } = await renderSettledMusic({
      storedValues: { pill_settings: { animSpeed } },
    });

    await expandPill();
    await advanceTime(
      Math.max(...getCallArguments(device, 'requestFrames').map(Number)),
    );

    expect(screen.getByTestId('pill')).toHaveAnimatedStyle({
      height: CARD_HEIGHT_DP,
    });
  },
);

test('with reduced motion the shape changes in one frame', async () => {
  await renderSettledMusic({ deviceState: { isReducedMotion: true } });

  await expandPill();
  await advanceTime(20);

  expect(screen.getByTestId('pill')).toHaveAnimatedStyle({
    height: CARD_HEIGHT_DP,
  });
});

test('the defaults enclose a corner camera', async () => {
  const cutout = { leftDp: 24, topDp: 12, widthDp: 20, heightDp: 20 };
  const { device } = await renderSettledMusic({
    deviceState: { display: { cutout } },
  });

  expect(device.getWindowState().layout.touchBounds).toEqual([
    { leftDp: 12, topDp: 6, widthDp: 220, heightDp: 32 },
  ]);
});
