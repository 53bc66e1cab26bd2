import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  expandPill,
  getCallArguments,
  renderOverlay,
  swipePill,
} from '../../dev/testing';

const renderSystemInfo = () =>
  renderOverlay({
    storedValues: { module_toggles: [{ key: 'sysinfo', enabled: true }] },
  });

test('the collapsed pill shows the battery percentage', async () => {
  await renderSystemInfo();

  expect(screen.getByTestId('pill')).toHaveTextContent('80%');
});

test('the card shows the temperature, free memory and free storage', async () => {
  await renderSystemInfo();

  await expandPill();

  expect(screen.getByTestId('pill-card')).toHaveTextContent(
    /31 °C.*3\.2 GB.*48 GB/,
  );
});

test('the values are read once, when the card opens', async () => {
  const { device } = await renderSystemInfo();

  await expandPill();
  await advanceTime(60_000);

  expect(getCallArguments(device, 'getSystemInfo')).toHaveLength(1);
});

test('a swiped item returns after the next unlock', async () => {
  const { device } = await renderSystemInfo();
  await swipePill('sideways');
  expect(screen.queryByTestId('pill')).toBeNull();

  device.unlock();
  await advanceTime(2000);

  expect(screen.getByText('80%')).toBeOnTheScreen();
});
