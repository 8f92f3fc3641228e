const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each directory may import those after it. */
const PURE_DIRECTORIES = [
  'spreadsheet',
  'paperwork',
  'timeline',
  'planning',
  'rehearsal',
  'edits',
  'schedule',
  'production',
  'format',
];
const LAYERS = [
  'app',
  'screens',
  'components',
  'commands',
  'ui',
  'store',
  'services.ts',
  ...PURE_DIRECTORIES,
];

/** Maps each directory of src/ to the others that it may import. */
const ALLOWED_IMPORTS = {
  ...Object.fromEntries(LAYERS.map((layer, index) => [layer, LAYERS.slice(index + 1)])),
  ui: [],
  device: ['services.ts', 'paperwork'],
};

const DEVICE_PACKAGES = {
  group: [
    '@react-native-async-storage/*',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-keep-awake',
    'expo-localization',
    'expo-print',
    'expo-sharing',
    'react-native-haptic-feedback',
  ],
  message: 'Only src/device may import this package. Use Services.',
};
const FRAMEWORK_PACKAGES = {
  group: ['react', 'react-*', '@react-*/*', '@reduxjs/*', 'expo', 'expo-*'],
  message: 'Pure directories may not import React or Redux.',
};
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  { ignores: ['build/', 'dev/dist/', 'android/', 'ios/', 'test-results/', '**/.expo/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
              target: `src/${directory}`,
              from: 'src',
              except: [directory, ...allowed],
            })),
            { target: ['src', 'index.tsx'], from: ['test', 'dev', 'scripts'] },
          ],
        },
      ],
      // The app makes no network call, and Hermes lacks the other globals.
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'window',
        'document',
        'localStorage',
        'crypto',
        'Buffer',
        'Worker',
        'WebAssembly',
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_PACKAGES] }] },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `src/${directory}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_PACKAGES, FRAMEWORK_PACKAGES] }] },
  },
]);
