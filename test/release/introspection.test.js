import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import englishLocale from '../../frontend/locales/en.json';
import { dependencies, version } from '../../frontend/package.json';
import { PRODUCTION_ENV, ROOT_DIRECTORY, runExpo } from '../support/runExpo';

const USED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

function introspectConfig(env) {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], { env }));
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, android, manifest, application: manifest.application[0], infoPlist: ios.infoPlist };
}

const getName = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';
const findMapsKey = (application) =>
  application['meta-data'].find((element) => getName(element) === 'com.google.android.geo.API_KEY')?.$['android:value'];

async function readLibraryPermissions(packageNames) {
  const manifestPaths = packageNames
    .map((name) => path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const documents = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  return documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
}

describe('a production build', () => {
  let build;
  beforeAll(() => {
    build = introspectConfig(PRODUCTION_ENV);
  });

  test('has the name and the version of the app', () => {
    expect(build.infoPlist).toMatchObject({ CFBundleDisplayName: 'Meandros', CFBundleShortVersionString: version });
  });

  test('has the same identifier on both platforms', () => {
    expect([build.config.android.package, build.config.ios.bundleIdentifier]).toEqual([
      'org.meandros.guide',
      'org.meandros.guide',
    ]);
  });

  test('registers the guide scheme, and not that of the development client', () => {
    const intentData = build.application.activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);

    expect(intentData.map((element) => element.$['android:scheme'])).toEqual(['guide']);
    expect(build.infoPlist.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: ['guide', 'org.meandros.guide'] }]);
  });

  test('rotates and supports tablets', () => {
    expect(build.application.activity[0].$['android:screenOrientation']).toBe('unspecified');
    expect(build.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('keeps the light interface style on both platforms', () => {
    const style = build.android.strings.resources.string.find(({ $ }) => $.name.endsWith('user_interface_style'));

    expect([style._, build.infoPlist.UIUserInterfaceStyle]).toEqual(['light', 'Light']);
  });

  test('has no sitemap route', () => {
    expect(build.config.extra.router.sitemap).toBe(false);
  });

  test('has only the Android permissions in use after the library manifests are merged', async () => {
    const packageNames = [...build.config._internal.autolinkedModules, ...Object.keys(dependencies)];
    const elements = [...build.manifest['uses-permission'], ...(await readLibraryPermissions(packageNames))];
    const removedNames = elements.filter(isRemoved).map(getName);

    const mergedNames = new Set(elements.map(getName).filter((name) => !removedNames.includes(name)));

    expect([...mergedNames].sort()).toEqual(USED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`));
  });

  test('blocks the Android microphone permission for any library', () => {
    expect(build.manifest['uses-permission'].filter(isRemoved).map(getName)).toContain(
      'android.permission.RECORD_AUDIO',
    );
  });

  test('has only its own iOS permission texts', () => {
    // A build phase of expo-dev-launcher deletes this one outside the Debug configuration.
    const { NSLocalNetworkUsageDescription, ...infoPlist } = build.infoPlist;
    const usageEntries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageEntries)).toEqual(englishLocale.ios);
  });

  test.each(['Microphone', 'LocationAlways', 'LocationAlwaysAndWhenInUse'])('has no iOS %s permission', (name) => {
    expect(build.infoPlist).not.toHaveProperty(`NS${name}UsageDescription`);
  });

  test('runs in the background only for audio', () => {
    const serviceTypes = build.application.service.flatMap(({ $ }) => $['android:foregroundServiceType'] ?? []);

    expect(serviceTypes).toEqual(['mediaPlayback']);
    expect(build.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('disables Android backup', () => {
    expect(build.application.$['android:allowBackup']).toBe('false');
  });

  test('removes the telemetry transport of ML Kit', () => {
    const removedElements = [...build.application.service, ...build.application.receiver].filter(isRemoved);

    expect(removedElements.map(getName)).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test('allows no cleartext traffic', () => {
    expect(build.application.$).not.toHaveProperty('android:usesCleartextTraffic');
    expect(build.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('raises the size of the async-storage database', () => {
    expect(build.android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '256' }),
    );
  });

  test('passes each Google Maps key to its platform', () => {
    expect([findMapsKey(build.application), build.infoPlist.GMSApiKey]).toEqual(['android-maps-key', 'ios-maps-key']);
  });

  test('tells the app that it has Google Maps keys', () => {
    expect(build.config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: true });
  });
});

describe('a build with no environment', () => {
  let build;
  beforeAll(() => {
    build = introspectConfig({});
  });

  test('tells the app that it has no Google Maps keys', () => {
    expect(build.config.extra.hasGoogleMapsKey).toEqual({ android: false, ios: false });
  });

  test('lets iOS reach a content service on the local network', () => {
    expect(build.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  });
});

test('a production build without a content URL fails and names the variable', () => {
  expect(() => introspectConfig({ APP_VARIANT: 'production' })).toThrow('EXPO_PUBLIC_CONTENT_URL must be an https://');
});
