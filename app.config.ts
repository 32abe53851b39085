import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { PRIVACY_MANIFEST } from './plugins/privacyManifest';
import { withIosSourceMap } from './plugins/withIosSourceMap';
import { palettes } from './src/constants/colors';

const APPLICATION_ID = 'app.stipple';
const CAMERA_PERMISSION =
  'Stipple uses the camera to scan your skin and to photograph your products.';

// Absolute, because the dev project reuses this config from another directory.
const resolveAsset = (fileName: string) => path.join(__dirname, 'assets', fileName);

const config: ExpoConfig = {
  name: 'Stipple',
  slug: 'stipple',
  version,
  scheme: ['stipple', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: palettes.light.background,
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: palettes.dark.background,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-status-bar',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    // A build made with Xcode 27 does not launch on iOS 27 without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Stipple opens only the photos that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: resolveAsset('notification-icon.png'), color: palettes.light.primary },
    ],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 160,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background },
      },
    ],
  ],
  extra: { apiUrl: process.env.PUBLIC_URL },
};

export default withIosSourceMap(config);
