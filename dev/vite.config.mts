import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import svgr from 'vite-plugin-svgr';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

const WORKLET_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-reorderable-list',
  'react-native-worklets',
];

// Babel is the slow part of a cold start, so it skips the files that cannot declare a worklet.
const WORKLET_SOURCE_PATTERN =
  /worklet|react-native-reanimated|Gesture\.|useAnimated|useDerivedValue/;

const canContainWorklets = (filename: string): boolean =>
  filename.includes('/node_modules/')
    ? filename.endsWith('.js') &&
      WORKLET_PACKAGES.some(name => filename.includes(`/node_modules/${name}/`))
    : /\.tsx?$/.test(filename);

/** Applies the transform that babel.config.js gives Metro. */
const createWorkletsPlugin = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: async (source, filename) => {
    if (!canContainWorklets(filename) || !WORKLET_SOURCE_PATTERN.test(source)) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {
        plugins: filename.endsWith('.ts')
          ? ['typescript']
          : ['typescript', 'jsx'],
      },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
});

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [
    createWorkletsPlugin(),
    svgr({ include: '**/*.svg', svgrOptions: { native: true } }),
  ],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  // Not Vite's default, so that the Chromium tests cannot reuse another project's server.
  server: { port: 5183 },
  optimizeDeps: {
    // Transforms add these imports, so the scan misses them and a late discovery reloads the page.
    include: ['react-native-svg', 'react/jsx-runtime', 'react/jsx-dev-runtime'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
}));
