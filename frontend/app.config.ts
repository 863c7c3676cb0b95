import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from './package.json';

// Expo evaluates this file without transpiling its imports, so it cannot read theme/tokens.ts.
const PRIMARY_COLOR = '#5D3EDA';
const PAGE_COLORS = { light: '#F7F6FC', dark: '#181727' };

const BUNDLE_ID = 'org.nipo.app';
/** 2.1.3 gives 20103. Android orders releases by this number, not by version. */
const VERSION_CODE = version.split('.').reduce((code, part) => code * 100 + Number(part), 0);

const FONT_PATHS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((weight) =>
  require.resolve(`@expo-google-fonts/poppins/${weight}/Poppins_${weight}.ttf`),
);

const API_URL = process.env.API_URL || undefined;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

if (process.env.NODE_ENV === 'production' && API_URL && !API_URL.startsWith('https://')) {
  throw new Error(`API_URL=${API_URL} must start with https:// in a release build`);
}

// Firebase's plugins abort prebuild when the platform's google-services file is missing.
const firebasePlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const releaseConfig: Partial<ExpoConfig> = {
  version,
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  android: {
    package: BUNDLE_ID,
    versionCode: VERSION_CODE,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The phone caches pupil data.
    allowBackup: false,
    // WorkManager reschedules the background task after a reboot.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    adaptiveIcon: {
      backgroundColor: PRIMARY_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
  },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Nipo connects to your school’s server on this network.',
    },
  },
  locales: {
    fr: {
      ios: {
        NSLocalNetworkUsageDescription: 'Nipo se connecte au serveur de votre école sur ce réseau.',
      },
    },
  },
  plugins: [
    './plugins/withConnectionPing',
    './plugins/withSkiaHeaderPaths',
    'expo-background-task',
    // Without the scene life cycle, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic', enableSceneSupport: true } }],
    ['expo-font', { fonts: FONT_PATHS }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'alerts' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: PAGE_COLORS.light,
        dark: { backgroundColor: PAGE_COLORS.dark },
      },
    ],
    ...firebasePlugins,
  ],
  extra: { apiUrl: API_URL },
};

/** config is the content of app.json, which the development entry also uses. */
export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, ...releaseConfig };
}
