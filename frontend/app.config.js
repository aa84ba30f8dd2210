const { getPlugins } = require('./config/getPlugins');
const { readEnvironment } = require('./config/readEnvironment');
const { ios: permissionTexts } = require('./locales/en.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'org.meandros.guide';
const ICON_BACKGROUND_COLOR = '#1A1108';
const LOCALES = ['el', 'en', 'fr', 'de', 'es', 'it', 'ru', 'zh-Hans'];

// The project template and the libraries' manifests declare these, and the app uses none of them.
const BLOCKED_PERMISSIONS = ['ACCESS_WIFI_STATE', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'];

const REASON_CODES_BY_API_CATEGORY = {
  DiskSpace: ['E174.1', '85F4.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

module.exports = () => {
  const { isProduction, googleMapsKeys, easProjectId } = readEnvironment(process.env);

  return {
    name: 'Meandros',
    slug: 'meandros',
    version,
    scheme: 'guide',
    platforms: ['android', 'ios'],
    orientation: 'default',
    userInterfaceStyle: 'light',
    backgroundColor: '#F2ECE3',
    primaryColor: '#4C3100',
    icon: './assets/app-icon/icon.png',
    locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./locales/${locale}.json`])),
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
      adaptiveIcon: {
        foregroundImage: './assets/app-icon/adaptive-foreground.png',
        monochromeImage: './assets/app-icon/adaptive-monochrome.png',
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...permissionTexts,
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isProduction },
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(([category, reasonCodes]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasonCodes,
        })),
      },
    },
    plugins: getPlugins({ isProduction, googleMapsKeys, splashBackgroundColor: ICON_BACKGROUND_COLOR }),
    extra: {
      hasGoogleMapsKey: { android: Boolean(googleMapsKeys.android), ios: Boolean(googleMapsKeys.ios) },
      eas: { projectId: easProjectId },
    },
  };
};
