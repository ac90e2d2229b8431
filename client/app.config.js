const PERMISSION_TEXTS_BY_LANGUAGE = require('./permission-texts.json');

const { env } = process;

const APPLICATION_ID = env.APPLICATION_ID ?? 'app.pushtalkwalkie';
const BRAND_COLOR = '#087a96';

// The dev workspace loads this file from its own directory, where relative paths would not resolve.
const resolveAsset = (fileName) => require.resolve(`./assets/${fileName}`);

const PERMISSION_TEXTS = PERMISSION_TEXTS_BY_LANGUAGE.en;

/** Returns one language's InfoPlist.strings. Android's permission prompts use the system's own words. */
function createIosLocale(texts) {
  return {
    ios: {
      NSBluetoothAlwaysUsageDescription: texts.bluetooth,
      NSLocalNetworkUsageDescription: texts.localNetwork,
      NSLocationAlwaysAndWhenInUseUsageDescription: texts.location,
      NSLocationAlwaysUsageDescription: texts.location,
      NSLocationWhenInUseUsageDescription: texts.location,
      NSMicrophoneUsageDescription: texts.microphone,
      NSPhotoLibraryUsageDescription: texts.photos,
    },
  };
}

module.exports = {
  name: 'Push Talk Walkie',
  slug: 'push-talk-walkie',
  scheme: 'pushtalkwalkie',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS_BY_LANGUAGE).map(([language, texts]) => [
      language,
      createIosLocale(texts),
    ]),
  ),
  web: { output: 'single', favicon: resolveAsset('favicon.png') },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSBluetoothAlwaysUsageDescription: PERMISSION_TEXTS.bluetooth,
      NSLocalNetworkUsageDescription: PERMISSION_TEXTS.localNetwork,
      UIBackgroundModes: ['bluetooth-central'],
    },
  },
  android: {
    package: APPLICATION_ID,
    // Without this file the app works, but Android issues no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('adaptive-icon-monochrome.png'),
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager schedules persisted jobs, which need RECEIVE_BOOT_COMPLETED.
    permissions: ['android.permission.RECORD_AUDIO', 'android.permission.RECEIVE_BOOT_COMPLETED'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    // `supportsRTL` stays unset: it would overwrite the direction that the app's language setting stores.
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS_BY_LANGUAGE) }],
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 120,
        backgroundColor: '#dee4e6',
        dark: { image: resolveAsset('splash-icon.png'), backgroundColor: '#12141b' },
      },
    ],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.photos,
        cameraPermission: false,
        // `false` would remove the microphone permission from the whole app.
        microphonePermission: PERMISSION_TEXTS.microphone,
      },
    ],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: resolveAsset('notification-icon.png'),
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysPermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.location,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission: PERMISSION_TEXTS.microphone,
        iosBackgroundMode: true,
        // notify-kit runs the only talk service.
        androidForegroundService: false,
        disableFFmpeg: true,
        // Its static libraries include a second libopus.
        disableStaticExternalLibs: true,
      },
    ],
    [
      'react-native-notify-kit',
      { android: { foregroundService: { types: ['microphone', 'mediaPlayback', 'connectedDevice'] } } },
    ],
    '@walkie/client/plugins/with-bluetooth',
    '@walkie/client/plugins/with-key-events',
    '@walkie/client/plugins/with-libopus-pod',
  ],
};
