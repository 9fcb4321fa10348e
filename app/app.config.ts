import { common } from '@waste/core/texts/common';
import { widget } from '@waste/core/texts/widget';
import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.WASTE_APP_ID ?? 'de.wastecalendar.app';
const BLUE = '#0a5fd0';
const WIDGET = 'NextCollection';

// Without a server, an app from the store could not find any address.
if (process.env.EAS_BUILD && !/^https:\/\/(?!.*\.example$)/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL in eas.json to the https address of your server.');
}

const REASONS = {
  de: {
    NSCameraUsageDescription: 'Damit du deinen gedruckten Abfallkalender fotografieren kannst.',
    NSPhotoLibraryUsageDescription: 'Damit du ein Foto deines Abfallkalenders auswählen kannst.',
  },
  en: {
    NSCameraUsageDescription: 'So that you can photograph your printed collection calendar.',
    NSPhotoLibraryUsageDescription: 'So that you can choose a photo of your collection calendar.',
  },
};

const systemTexts = (language: 'de' | 'en'): object => ({
  ios: { CFBundleDisplayName: common[language].appName, ...REASONS[language] },
  android: {
    app_name: common[language].appName,
    widget_nextcollection_description: widget[language].description,
  },
});

const reasonsFor = (
  category: string,
  ...reasons: string[]
): { NSPrivacyAccessedAPIType: string; NSPrivacyAccessedAPITypeReasons: string[] } => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

/** The libraries' manifests ask for these, for remote push, icon badges and install tracking. */
const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: common.de.appName,
  slug: 'waste-calendar',
  version: '0.1.0',
  scheme: 'wastecalendar',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { de: systemTexts('de'), en: systemTexts('en') },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'de' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'de',
      CFBundleDocumentTypes: Object.entries({ iCalendar: 'com.apple.ical.ics', PDF: 'com.adobe.pdf' }).map(
        ([name, type]) => ({
          CFBundleTypeName: name,
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [type],
        }),
      ),
      // The app gets a copy, which it may read without asking.
      LSSupportsOpeningDocumentsInPlace: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      // Kept only for residents who sign in.
      NSPrivacyCollectedDataTypes: ['EmailAddress', 'PhysicalAddress', 'OtherUserContent'].map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: [
        reasonsFor('UserDefaults', 'CA92.1', '1C8F.1'),
        reasonsFor('FileTimestamp', 'C617.1', '3B52.1'),
        reasonsFor('SystemBootTime', '35F9.1'),
        reasonsFor('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/glyph-inset.png',
      monochromeImage: './assets/glyph-inset.png',
      backgroundColor: BLUE,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        data: ['text/calendar', 'application/ics', 'application/pdf'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },
  plugins: [
    ['expo-router', { root: './src/app', asyncRoutes: { web: true, default: false } }],
    [
      'expo-splash-screen',
      {
        image: './assets/glyph.png',
        imageWidth: 120,
        backgroundColor: BLUE,
        dark: { backgroundColor: '#000000' },
      },
    ],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    ['expo-notifications', { icon: './assets/glyph.png', color: BLUE, enableRemoteNotifications: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: REASONS.de.NSCameraUsageDescription,
        photosPermission: REASONS.de.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: WIDGET,
            displayName: widget.de.name,
            description: widget.de.description,
            ios: {
              supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular', 'accessoryInline'],
              initialLayout: './src/features/widget/IosWidget.tsx',
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: WIDGET,
            label: '@string/app_name',
            description: widget.de.description,
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // The shortest period that Android grants.
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
  ],
};

export default config;
