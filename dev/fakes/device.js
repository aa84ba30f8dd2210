/** Fakes of the capabilities that give no result: they only record what they were asked to do. */
export function createFakeDevice({ controls }) {
  const deviceLog = { announcements: [], hapticCount: 0, isAwake: false, isMapAwake: false, settingsOpenCount: 0 };
  const countHaptic = () => (deviceLog.hapticCount += 1);

  return {
    deviceLog,
    accessibility: {
      isScreenReaderEnabled: async () => controls.getState().isScreenReaderEnabled,
      announce: (message) => deviceLog.announcements.push(message),
    },
    haptics: { playTick: countHaptic, playError: countHaptic },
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
