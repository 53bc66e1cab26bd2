const reactNativeConfig = require('@react-native/eslint-config/flat');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'screens', 'widgets', 'features', 'shared'];

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'tests/**'];

const TIMER_MESSAGE =
  'JavaScript timers stop while the ReactHost is paused. Use services.scheduler.';
const TIMER_NAMES = [
  'setTimeout',
  'setInterval',
  'requestAnimationFrame',
  'requestIdleCallback',
];

const createLayerConfig = (layer, layerIndex) => ({
  files: [`src/${layer}/**`],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'react-native',
            importNames: ['AppState'],
            message:
              'AppState also reports frame leases. Use status.isActivityResumed.',
          },
          {
            name: '@reduxjs/toolkit',
            importNames: ['createListenerMiddleware'],
            message: TIMER_MESSAGE,
          },
        ],
        patterns: [
          {
            regex: `^(\\.\\./)+(${['dev', ...LAYERS.slice(0, layerIndex)].join('|')})/`,
            message: `src/${layer} may import only the layers below it.`,
          },
        ],
      },
    ],
  },
});

module.exports = [
  { ignores: ['android/', 'build/', 'coverage/', 'test-results/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  ...LAYERS.map(createLayerConfig),
  {
    // Only the logger may write, because it leaves out other apps' text.
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-console': 'error' },
  },
  {
    // All of src, because the overlay also runs code from shared and app.
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...TIMER_NAMES.map(name => ({ name, message: TIMER_MESSAGE })),
      ],
    },
  },
];
