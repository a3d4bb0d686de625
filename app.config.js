const path = require('node:path');
const { version } = require('./package.json');

const BACKGROUND_COLOR = '#0A0A0F';
const ACCENT_COLOR = '#E6B47A';
const APP_ID = process.env.APP_ID ?? 'app.longhand.journal';

// Sign-in links open the app directly only from an https host that serves the association files.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

/** Expo resolves assets from the project root, which is `dev/` for the development entry. */
function getImagePath(projectRoot, name) {
  return path.relative(projectRoot, path.join(__dirname, 'assets/images', `${name}.png`));
}

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => ({
  name: 'Longhand',
  slug: 'longhand',
  scheme: 'longhand',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: getImagePath(projectRoot, 'icon'),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: false,
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: APP_ID,
    // A backup would restore the database without the key that opens it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getImagePath(projectRoot, 'adaptive-icon'),
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, path: '/auth/open' }],
    })),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-asset',
    'expo-font',
    'expo-localization',
    [
      'expo-notifications',
      { icon: getImagePath(projectRoot, 'notification-icon'), color: ACCENT_COLOR },
    ],
    'expo-secure-store',
    'expo-sqlite',
    'expo-system-ui',
    [
      'expo-splash-screen',
      {
        image: getImagePath(projectRoot, 'splash-icon'),
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Longhand uses the camera to photograph your journal pages.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Longhand adds the photos of journal pages that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Longhand uses Face ID to unlock your journal.' },
    ],
  ],
});
