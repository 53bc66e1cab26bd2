import { render, screen } from '@testing-library/react-native';
import { AppRegistry, TurboModuleRegistry } from 'react-native';

import { buildStorageEntries } from '../dev/builders';
import { MESSAGE_EVENT } from '../dev/builders/specificationEvents';
import { createFakeDevice, createFakeStorage } from '../dev/fakes';
import { flushEvents, setActiveDevice } from '../dev/testing/clock';

// The libraries' native halves. The fake timers are never advanced, as while the host is paused.
const mockDevice = createFakeDevice({
  storage: createFakeStorage(buildStorageEntries()),
  status: { isActivityResumed: false },
});
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockDevice.storage,
}));
jest.mock('react-native-localize', () => mockDevice.dependencies.localize);
jest.mock(
  'react-native-haptic-feedback',
  () => mockDevice.dependencies.haptics,
);

const mockRecordEvaluation = jest.fn();
jest.mock('../src/app/App', () => mockRecordEvaluation('App'));
jest.mock('@react-navigation/native', () => mockRecordEvaluation('navigation'));
jest.mock('@gorhom/bottom-sheet', () => mockRecordEvaluation('bottom-sheet'));
jest.mock('react-native-device-info', () =>
  mockRecordEvaluation('device-info'),
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const modulesByName = new Map(
    Object.entries(mockDevice.dependencies.nativeModules).map(
      ([name, module]) => [`lozenge${name}`.toLowerCase(), module],
    ),
  );
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation(
      name => modulesByName.get(name.toLowerCase()) ?? getEnforcing(name),
    );
  ErrorUtils.setGlobalHandler(() => {});
  setActiveDevice(mockDevice);

  require('../index');
  await flushEvents();
});

test('a posted message reaches the overlay root with no Activity and no JavaScript timer', async () => {
  const [, getOverlayRoot] = registerComponent.mock.calls.find(
    ([name]) => name === 'LozengeOverlay',
  )!;
  const OverlayRoot = getOverlayRoot();
  render(<OverlayRoot />);

  mockDevice.emitEvent(MESSAGE_EVENT);
  await flushEvents();

  expect(screen.getByTestId('pill')).toHaveTextContent(/Running late/);
});

test('a service-only start evaluates no screen, navigation, bottom-sheet or device-info module', () => {
  expect(mockRecordEvaluation).not.toHaveBeenCalled();
});

test('an uncaught error is logged without its message', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  ErrorUtils.getGlobalHandler()(new TypeError('Running late'), true);

  expect(warn.mock.calls).toEqual([['globalHandler failed: TypeError']]);
});
