import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.gatepost';
const BRAND_COLOR = '#ed4b00';
const PHOTO_LIBRARY_PURPOSE =
  'Gatepost saves a guest pass to your photos when you choose Save Image.';

/** The host of the server's PUBLIC_URL. When set, pass links open the app. */
const appLinksHost = process.env.APP_LINKS_HOST;

function declareCollectedData(
  dataType: string,
  isLinked: boolean,
  purpose: 'AppFunctionality' | 'Analytics' = 'AppFunctionality',
) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [
      `NSPrivacyCollectedDataTypePurpose${purpose}`,
    ],
  };
}

function declareAccessedApi(category: string, reasons: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

const LINKED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress', // The unit.
  'UserID',
  'DeviceID', // The push token.
  'OtherUserContent', // Guest names and notes.
  'OtherDataTypes', // Gate events.
];

const config: ExpoConfig = {
  name: 'Gatepost',
  slug: 'gatepost',
  scheme: 'gatepost',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: appLinksHost ? [`applinks:${appLinksHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's Save Image action needs this key.
      NSPhotoLibraryAddUsageDescription: PHOTO_LIBRARY_PURPOSE,
      // App Store Connect requires this key because react-native-share links PHPhotoLibrary.
      NSPhotoLibraryUsageDescription: PHOTO_LIBRARY_PURPOSE,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        ...LINKED_DATA_TYPES.map((dataType) =>
          declareCollectedData(dataType, true),
        ),
        declareCollectedData('ProductInteraction', false, 'Analytics'),
        declareCollectedData('CrashData', false),
      ],
      NSPrivacyAccessedAPITypes: [
        declareAccessedApi('UserDefaults', ['CA92.1']),
        declareAccessedApi('FileTimestamp', ['C617.1', '0A2A.1', '3B52.1']),
        declareAccessedApi('SystemBootTime', ['35F9.1']),
        declareAccessedApi('DiskSpace', ['E174.1', '85F4.1']),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The cache holds pass codes, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The Expo template and libraries declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
    intentFilters: appLinksHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: appLinksHost, pathPrefix: '/p/' }],
          },
        ]
      : undefined,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission:
          'Gatepost uses the camera to scan the pairing code on a gate controller.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        defaultChannel: 'gate_activity',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#f6f7f9',
        dark: { backgroundColor: '#0c0d10' },
      },
    ],
    [
      './plugins/with-android-accent-color',
      { light: '#d43e00', dark: '#ff8a50' },
    ],
  ],
};

export default config;
