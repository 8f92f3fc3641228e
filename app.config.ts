import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const APPLICATION_ID = 'app.quickchangeplanning.planner';
/** AsyncStorage's default of 6 MB holds only a few large productions. */
const ANDROID_STORAGE_MB = 200;
const UNUSED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const withStorageSize: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherItems = gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return {
      ...gradleConfig,
      modResults: [...otherItems, { type: 'property', key, value: String(ANDROID_STORAGE_MB) }],
    };
  });

const config: ExpoConfig = {
  name: 'Quick Change',
  slug: 'quick-change-planning',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ['android.permission.VIBRATE'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#6B2A5E',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#F7F3EE',
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#05070F' },
      },
    ],
  ],
};

export default withStorageSize(config);
