const APP_ID = 'kz.botam.app';
const BACKGROUND_COLORS = { light: '#FFD9DF', dark: '#271A19' };

// iOS shows these on a phone whose language is neither of those in `locales`.
const PERMISSION_TEXTS = {
  location: 'Чтобы показать ближайшие комнаты матери и ребёнка и подсказать ваш район.',
  photos: 'Чтобы вы могли добавить фотографию комнаты матери и ребёнка.',
  camera: 'Чтобы вы могли сфотографировать комнату матери и ребёнка.',
};

function readApiUrl({ API_URL = '' }) {
  const apiUrl = API_URL.trim().replace(/\/+$/, '');
  if (!/^https?:\/\/./.test(apiUrl)) {
    throw new Error(`API_URL must be the server's address, such as https://api.example.kz (received "${API_URL}").`);
  }
  return apiUrl;
}

// The Firebase plugins fail without their configuration files.
function listFirebasePlugins({ GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST }) {
  const isConfigured = GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST;
  return isConfigured ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : [];
}

export default function createAppConfig() {
  const { env } = process;
  const apiUrl = readApiUrl(env);
  const buildNumber = env.BUILD_NUMBER || '1';
  const mapKeys = { android: env.GOOGLE_MAPS_ANDROID_KEY, ios: env.GOOGLE_MAPS_IOS_KEY };

  return {
    name: 'Botam',
    slug: 'botam',
    scheme: 'botam',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { kk: './locales/kk.json', ru: './locales/ru.json' },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber,
      googleServicesFile: env.GOOGLE_SERVICE_INFO_PLIST,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_ID,
      versionCode: Number(buildNumber),
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
      // A cloud backup would copy the session token and personal data out of Kazakhstan.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BACKGROUND_COLORS.light,
      },
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 180,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLORS.dark },
        },
      ],
      ['expo-localization', { supportedLocales: ['kk', 'ru'] }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: '#AB2F4C' }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.location,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: PERMISSION_TEXTS.photos,
          cameraPermission: PERMISSION_TEXTS.camera,
          microphonePermission: false,
        },
      ],
      'expo-background-task',
      ['react-native-maps', { androidGoogleMapsApiKey: mapKeys.android, iosGoogleMapsApiKey: mapKeys.ios }],
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
      './plugins/withFirebaseFromCocoaPods.cjs',
      ['./plugins/withAsyncStorageSize.cjs', { megabytes: 32 }],
      ...listFirebasePlugins(env),
    ],
    extra: {
      apiUrl,
      supportEmail: env.SUPPORT_EMAIL || `support@${new URL(apiUrl).hostname.replace(/^api\./, '')}`,
      mapPlatforms: Object.keys(mapKeys).filter((platform) => mapKeys[platform]),
    },
  };
}
