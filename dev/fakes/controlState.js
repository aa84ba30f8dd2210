/** The state of the simulated phone, which the fakes read from a zustand store named controls. */
export const INITIAL_CONTROL_STATE = {
  networkType: 'wifi',
  freeSpaceBytes: 12_400_000_000,
  permissions: { camera: 'granted', location: 'granted', photos: 'granted' },
  position: null,
  isScreenReaderEnabled: false,
};
