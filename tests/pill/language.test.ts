import { screen } from '@testing-library/react-native';

import { CALL_EVENT } from '../../dev/builders/specificationEvents';
import { flushEvents, renderOverlay } from '../../dev/testing';

test('the pill follows a change of the system language', async () => {
  const { device, emitEvent } = await renderOverlay();
  await emitEvent(CALL_EVENT);

  device.setLanguage('ru');
  await flushEvents();

  expect(screen.getByText('Входящий звонок')).toBeOnTheScreen();
});

test('an unsupported language falls back to English', async () => {
  const { emitEvent } = await renderOverlay({ language: 'ja' });
  await emitEvent(CALL_EVENT);

  expect(screen.getByText('Incoming call')).toBeOnTheScreen();
});
