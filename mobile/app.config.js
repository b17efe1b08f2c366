const path = require('node:path');

const APPLICATION_ID = 'app.quibble.mobile';
const SCHEME = 'quibble';
const CAMERA_PERMISSION = 'Quibble uses the camera to add photos to your plays.';
const PHOTOS_PERMISSION = 'Quibble adds the photos that you choose to your plays.';
const MICROPHONE_PERMISSION = 'Quibble uses the microphone when you ask a rules question by voice.';
const RECOGNITION_PERMISSION = 'Quibble turns your spoken rules question into text.';
const DARK_BACKGROUND = '#16131F';
const LIGHT_BACKGROUND = '#F6F5FA';
const ALTERNATE_ICON_BACKGROUNDS = {
  Ember: '#7A2318',
  Meadow: '#14573F',
  Parchment: '#F3E7CC',
  Gold: '#F2B63C',
};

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
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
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
      ['expo-localization', { supportedLocales: ['en', 'de', 'fr', 'es'] }],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      // `microphonePermission: false` on either plugin would remove voice mode's permission too.
      ['expo-image-picker', { photosPermission: PHOTOS_PERMISSION }],
      ['expo-audio', { enableBackgroundPlayback: true, recordAudioAndroid: false }],
      [
        'expo-speech-recognition',
        {
          microphonePermission: MICROPHONE_PERMISSION,
          speechRecognitionPermission: RECOGNITION_PERMISSION,
        },
      ],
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
