/** The state of the simulated phone, which the fakes read from a zustand store named controls. */
export const INITIAL_CONTROL_STATE = {
  networkType: 'wifi',
  freeSpaceBytes: 12_400_000_000,
  // 'granted', 'denied', 'blocked' (denied for good) or 'undetermined' (not yet asked).
  permissions: { camera: 'granted', location: 'granted', photos: 'granted' },
  position: null,
  isLocationEnabled: true,
  // 'unconfigured' (no API key), 'available' or 'failing' (the tiles never load).
  liveMap: 'unconfigured',
  qrCode: null,
  isScreenReaderEnabled: false,
};
