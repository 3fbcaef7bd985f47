import type { ExpoConfig } from 'expo/config';

const NAME = 'فاحص الأنظمة';
const ID = 'app.osimagechecker';
const COVER = '#5C1030';

const uses = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

const config: ExpoConfig = {
  name: NAME,
  slug: 'os-image-checker',
  scheme: 'os-image-checker',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleDevelopmentRegion: 'ar',
      // A background session follows redirects by itself, and this is what keeps them on HTTPS.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: process.env.ALLOW_LOCAL_NETWORK === '1',
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        uses('DiskSpace', 'E174.1', '85F4.1'),
        uses('FileTimestamp', 'C617.1', '3B52.1'),
        uses('UserDefaults', 'CA92.1'),
        uses('SystemBootTime', '35F9.1'),
      ],
    },
  },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/seal.png',
      monochromeImage: './assets/seal.png',
      backgroundColor: COVER,
    },
    // Expo's template and libraries ask for these. The pickers need none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'ACCESS_WIFI_STATE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportsRTL: true, forcesRTL: true, supportedLocales: { ios: ['ar'] } }],
    ['expo-splash-screen', { image: './assets/seal.png', imageWidth: 240, backgroundColor: COVER }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
  ],
};

export default config;
