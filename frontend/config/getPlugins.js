/** The config plugins. Those that add a permission text keep the one that is already in ios.infoPlist. */
function getPlugins({ isProduction, googleMapsKeys, splashBackgroundColor }) {
  return [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: !isProduction }],
    [
      'expo-splash-screen',
      { image: './assets/app-icon/splash.png', imageWidth: 96, backgroundColor: splashBackgroundColor },
    ],
    // iOS 27 terminates an app that has not adopted the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Keeps the Android activity, and so the open screen, when the system language changes.
    'expo-localization',
    ['expo-audio', { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKeys.android, iosGoogleMapsApiKey: googleMapsKeys.ios }],
    './config/withAsyncStorageSize',
    './config/withBackupExclusion',
    './config/withoutMlKitTelemetry',
  ];
}

module.exports = { getPlugins };
