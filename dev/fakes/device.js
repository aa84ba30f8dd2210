/** Fakes of the capabilities that give no result. deviceLog records the calls that tests assert on. */
export function createFakeDevice({ controls }) {
  const deviceLog = { announcements: [], isAwake: false, isMapAwake: false, settingsOpenCount: 0 };

  return {
    deviceLog,
    accessibility: {
      isScreenReaderEnabled: async () => controls.getState().isScreenReaderEnabled,
      announce: (message) => deviceLog.announcements.push(message),
    },
    haptics: { playTick: () => {}, playError: () => {} },
    keepAwake: {
      activate: async () => (deviceLog.isAwake = true),
      deactivate: async () => (deviceLog.isAwake = false),
    },
    mapKeepAwake: {
      activate: async () => (deviceLog.isMapAwake = true),
      deactivate: async () => (deviceLog.isMapAwake = false),
    },
    openSettings: async () => (deviceLog.settingsOpenCount += 1),
  };
}
