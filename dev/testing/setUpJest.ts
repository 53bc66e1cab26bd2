import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  setUpTests,
} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

setUpTests();

// The bottom sheet and the reorderable list pass dependency arrays, which Reanimated warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native view tags, which every bottom sheet warns about.
const SHEET_WARNING = "Couldn't find the scrollable node handle id!";
const printWarning = console.warn;
console.warn = (...args) => {
  if (args[0] !== SHEET_WARNING) {
    printWarning(...args);
  }
};

// A new clock for each test discards the timeouts of the previous test's app.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});
