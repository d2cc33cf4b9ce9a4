import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const ACCENT = '#5A48D6';
const APP_ID = 'app.darbak';
const ARABIC_NAME = 'دربك';
const FOREGROUND_LOCATION_TEXT = 'يستخدم دربك موقعك ليعرض الزحمة والأماكن من حولك، وليرشدك أثناء القيادة.';
const BACKGROUND_LOCATION_TEXT =
  'يستخدم دربك موقعك في الخلفية ليتعلّم أوقات خروجك على جهازك، وينبّهك إلى حال طريقك قبل أن تخرج.';
// Never shown. expo-location always links Core Motion, and App Store Connect rejects that without a text (ITMS-90683).
const MOTION_TEXT = 'تتضمن خدمة الموقع في دربك دعم بيانات الحركة، ولا يقرأ دربك هذه البيانات ولا يحفظها.';
/** Matches a share with any text or URL attachment. A dictionary rule would reject one that also has other types. */
const SHARE_ACTIVATION_RULE =
  'SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $attachment, ' +
  'ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "public.plain-text" OR ' +
  'ANY $attachment.registeredTypeIdentifiers UTI-EQUALS "public.url").@count > 0).@count > 0';

const [major, minor, patch] = version.split('.').map(Number);

const config: ExpoConfig = {
  // The native projects take their file names from this. `locales` gives the name on the home screen.
  name: 'Darbak',
  slug: 'darbak',
  scheme: 'darbak',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ar: { ios: { CFBundleDisplayName: ARABIC_NAME }, android: { app_name: ARABIC_NAME } } },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'ar',
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // Google Play refuses a release unless this is higher than the previous one's.
    versionCode: major * 10_000 + minor * 100 + patch,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        data: [{ scheme: 'geo' }, { scheme: 'google.navigation' }],
      },
    ],
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    '@rnmapbox/maps',
    'expo-background-task',
    ['expo-localization', { supportsRTL: true, forcesRTL: true, supportedLocales: ['ar'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: FOREGROUND_LOCATION_TEXT,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_TEXT,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    // Speech needs only iOS's audio session, not the microphone or Android's media service.
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        ios: { enabled: true, appGroupId: `group.${APP_ID}`, activationRule: SHARE_ACTIVATION_RULE },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: ACCENT }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

/** expo-notifications adds the entitlement for remote push, and every notification of this app is local. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** expo-sharing has no option for the extension's display name, which would be "expo-sharing-extension". */
const withShareExtensionName: ConfigPlugin = (baseConfig) =>
  withFinalizedMod(baseConfig, [
    'ios',
    (modConfig) => {
      const path = join(modConfig.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const plist = readFileSync(path, 'utf8');
      writeFileSync(path, plist.replace(/(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/, ARABIC_NAME));
      return modConfig;
    },
  ]);

export default withShareExtensionName(withoutPushEntitlement(config));
