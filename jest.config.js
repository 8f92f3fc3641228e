/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  'hucre',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

module.exports = {
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/src/**/*.test.ts', '<rootDir>/test/properties/*.test.ts'],
      transform: { '\\.m?[jt]s$': 'babel-jest' },
      transformIgnorePatterns,
      setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/phone/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns,
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/mockNativeModules.ts'],
    })),
  ],
};
