import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'uk.wellies.app';
const BRAND_BACKGROUND_COLOR = '#96D2D3';
const BRAND_PRIMARY_COLOR = '#127A75';

const config: ExpoConfig = {
  name: 'Wellies',
  slug: 'wellies',
  scheme: 'wellies',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The native template requests it for the development overlay.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BACKGROUND_COLOR },
  },
  plugins: [
    'expo-background-task',
    'expo-font',
    'expo-sqlite',
    'expo-web-browser',
    // Android draws only the icon's outline, so the app icon would be a blank shape.
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_PRIMARY_COLOR }],
    // Its Android backup rules also keep the databases and photos out of cloud backups.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Wellies uses the camera so you can add photos to observations, messages and receipts.',
        photosPermission: 'Wellies uses the photos you choose for observations, messages and receipts.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_BACKGROUND_COLOR },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
