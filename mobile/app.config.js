const path = require('node:path');
const PERMISSION_PROMPTS = require('./config/permissionPrompts.json');
const withoutBackgroundFetch = require('./config/withoutBackgroundFetch.js');

const APPLICATION_ID = 'app.quibble.mobile';
const SCHEME = 'quibble';
const DARK_BACKGROUND = '#16131F';
const LIGHT_BACKGROUND = '#F6F5FA';
const ALTERNATE_ICON_BACKGROUNDS = {
  Ember: '#7A2318',
  Meadow: '#14573F',
  Parchment: '#F3E7CC',
  Gold: '#F2B63C',
};

/** The template and libraries declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** The dev entry has another `projectRoot` and shares this config. */
module.exports = ({ projectRoot }) => {
  const resolveAsset = (fileName) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', fileName))}`;

  return {
    name: 'Quibble',
    slug: 'quibble',
    scheme: SCHEME,
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    locales: Object.fromEntries(
      Object.entries(PERMISSION_PROMPTS).map(([language, ios]) => [language, { ios }]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...PERMISSION_PROMPTS.en },
    },
    android: {
      package: APPLICATION_ID,
      // Auto Backup would restore only preferences, among them another phone's permission denials.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      // An alternate icon's activity alias inherits these filters, but not that of `scheme`.
      intentFilters: [
        { action: 'VIEW', category: ['BROWSABLE', 'DEFAULT'], data: [{ scheme: SCHEME }] },
      ],
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        monochromeImage: resolveAsset('monochrome-icon.png'),
        backgroundColor: '#241B3F',
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      // Soundtracks are FLAC, which Android decodes from API level 27.
      ['expo-build-properties', { android: { minSdkVersion: 27 } }],
      'expo-sqlite',
      'expo-apple-authentication',
      [
        'expo-alternate-app-icons',
        Object.entries(ALTERNATE_ICON_BACKGROUNDS).map(([name, backgroundColor]) => ({
          name,
          ios: resolveAsset(`icons/${name.toLowerCase()}.png`),
          android: {
            foregroundImage: resolveAsset(`icons/${name.toLowerCase()}-foreground.png`),
            backgroundColor,
          },
        })),
      ],
      'expo-background-task',
      withoutBackgroundFetch,
      // A right-to-left layout would mirror the first-player markers away from their fingers.
      [
        'expo-localization',
        { supportedLocales: Object.keys(PERMISSION_PROMPTS), supportsRTL: false },
      ],
      ['expo-camera', { recordAudioAndroid: false, barcodeScannerEnabled: false }],
      // `microphonePermission: false` on either plugin would remove voice mode's permission too.
      'expo-image-picker',
      ['expo-audio', { enableBackgroundPlayback: true, recordAudioAndroid: false }],
      'expo-speech-recognition',
      '@react-native-community/datetimepicker',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: resolveAsset('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
    ],
  };
};
