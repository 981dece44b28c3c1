// Expo configuration of the released app.
const { version } = require('./package.json');

const APPLICATION_ID = 'app.tallytag';
const BRAND_GREEN = '#27592D';

module.exports = {
  name: 'Tallytag',
  slug: 'tallytag',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { 'zh-Hant': './locales/zh-Hant/native.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_GREEN,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_GREEN },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tallytag turns the photos you choose into items you can price.',
        cameraPermission: 'Tallytag uses the camera to photograph items you want to price.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: { ios: ['en', 'zh-Hant'] } }],
    '@react-native-community/datetimepicker',
  ],
  extra: { rateUrlTemplate: process.env.RATE_URL_TEMPLATE ?? '' },
};
