// Name prefixes of the packages that ship ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
];

module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  // Resolves Reanimated and Worklets to their JavaScript implementations.
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/{src,tests}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  moduleNameMapper: {
    '\\.svg$': '<rootDir>/dev/testing/SvgIconStub.tsx',
    // The CommonJS build evaluates every export of react-native, including the absent DevMenu.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  // With a cold cache, a file's first render also transforms React Native's lazy modules.
  testTimeout: 60_000,
};
