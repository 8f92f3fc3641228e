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

/** The files that other apps can open in this one: a backup, and each spreadsheet format. */
const DOCUMENT_TYPES = [
  { name: 'Backup', uti: 'public.json', mimeTypes: ['application/json'] },
  {
    name: 'CSV',
    uti: 'public.comma-separated-values-text',
    mimeTypes: ['text/csv', 'text/comma-separated-values', 'application/csv'],
  },
  { name: 'TSV', uti: 'public.tab-separated-values-text', mimeTypes: ['text/tab-separated-values'] },
  {
    name: 'XLSX',
    uti: 'org.openxmlformats.spreadsheetml.sheet',
    mimeTypes: ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  },
  { name: 'XLS', uti: 'com.microsoft.excel.xls', mimeTypes: ['application/vnd.ms-excel'] },
  {
    name: 'ODS',
    uti: 'org.oasis-open.opendocument.spreadsheet',
    mimeTypes: ['application/vnd.oasis.opendocument.spreadsheet'],
  },
];
/** Android's mail and chat apps give the last type to an attachment that they do not recognize. */
const ANDROID_MIME_TYPES = [
  ...DOCUMENT_TYPES.flatMap(({ mimeTypes }) => mimeTypes),
  'application/octet-stream',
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
  version: '2.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Applies to iPhones. `supportsTablet` gives iPads all four orientations under a key of their own.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      CFBundleDocumentTypes: DOCUMENT_TYPES.map(({ name, uti }) => ({
        CFBundleTypeName: name,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [uti],
      })),
      LSSupportsOpeningDocumentsInPlace: false,
    },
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
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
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
