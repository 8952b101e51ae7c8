const fs = require('node:fs');
const path = require('node:path');

const english = require('./locales/en.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.refocal';
// The background in theme.js, which Node cannot load.
const BACKGROUND_COLOR = '#0B0B0D';

const languageCodes = fs
  .readdirSync(path.join(__dirname, 'locales'))
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.basename(fileName, '.json'));

function getUsageDescriptions(languageCode) {
  const { permissions = english.permissions } = require(`./locales/${languageCode}.json`);
  return {
    NSLocalNetworkUsageDescription: permissions.localNetwork,
    NSPhotoLibraryAddUsageDescription: permissions.addToLibrary,
  };
}

const qualifyPermission = (name) => `android.permission.${name}`;

module.exports = {
  expo: {
    name: 'Refocal',
    slug: 'refocal',
    scheme: 'refocal',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      languageCodes.map((code) => [code, { ios: getUsageDescriptions(code) }]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: getUsageDescriptions('en'),
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      // Auto Backup holds 25 MB, less than two originals, so it could only restore a stale library.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      permissions: ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'].map(qualifyPermission),
      // Expo's template and libraries declare these.
      blockedPermissions: [
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'SYSTEM_ALERT_WINDOW',
      ].map(qualifyPermission),
    },
    plugins: [
      // Without the scene life cycle, an app built with Xcode 27 crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      // Without supportsRTL: on iOS that option resets I18nManager to the phone's language at launch.
      ['expo-localization', { supportedLocales: { ios: languageCodes } }],
      [
        'expo-media-library',
        {
          photosPermission: false,
          savePhotosPermission: english.permissions.addToLibrary,
          granularPermissions: [],
        },
      ],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 144, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-status-bar', { style: 'light' }],
    ],
  },
};
