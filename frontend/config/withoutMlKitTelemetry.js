const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

// With no backend to discover, the transport drops each event before it stores it or schedules an upload.
const COMPONENTS = [
  { tag: 'service', name: `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery` },
  { tag: 'service', name: `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService` },
  { tag: 'receiver', name: `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver` },
];

/** Removes the components that upload the usage diagnostics of ML Kit, the QR reader of expo-camera on Android. */
module.exports = function withoutMlKitTelemetry(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { tag, name } of COMPONENTS) {
      const otherElements = (application[tag] ?? []).filter((element) => element.$['android:name'] !== name);
      application[tag] = [...otherElements, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    }
    return modConfig;
  });
};
