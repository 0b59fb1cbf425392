import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'com.example.warrantygarage';

/** Expo's template and the libraries declare these. The last two come with the secure store's androidx.biometric. */
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'ACCESS_WIFI_STATE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** The image picker's camera needs this permission on Android 9 and older, and nothing needs it after that. */
const withStorageOnOldAndroidOnly: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== WRITE_STORAGE);
    const limited = {
      'android:name': WRITE_STORAGE,
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...others, { $: limited }];
    return mod;
  });

/** Sentry's Android library reports a frozen app by itself, past the filter that every other report goes through. */
const withoutFreezeReports: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, 'io.sentry.anr.enable', 'false');
    return mod;
  });

const config: ExpoConfig = {
  name: 'Warranty Garage',
  slug: 'warranty-garage',
  version: '0.1.0',
  scheme: 'warrantygarage',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#4f46e5',
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take a photo of a document, or of damage for a claim.',
        photosPermission: 'Choose a photo of a document, or of damage for a claim.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 120, backgroundColor: '#ffffff', dark: { backgroundColor: '#0a0f1e' } },
    ],
  ],
  extra: { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL, sentryDsn: process.env.SENTRY_DSN },
};

export default withoutFreezeReports(withStorageOnOldAndroidOnly(config));
