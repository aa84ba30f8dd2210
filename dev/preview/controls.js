import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { INITIAL_CONTROL_STATE } from '../fakes/controlState';
import { showQrCode } from '../fakes/qrCamera';

/** The state of the simulated phone. It survives a reload. */
export function createControls() {
  return createStore(persist(() => INITIAL_CONTROL_STATE, { name: 'dev-controls' }));
}

/** The object at window.devControls, used by the control panel and the browser tests. */
export function createDevControls({ controls, adapters }) {
  return {
    controls,
    adapters,
    setNetworkType: (networkType) => controls.setState({ networkType }),
    setPermission: (name, status) =>
      controls.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } })),
    setPosition: (position) => controls.setState({ position }),
    setLocationEnabled: (isLocationEnabled) => controls.setState({ isLocationEnabled }),
    setLiveMap: (liveMap) => controls.setState({ liveMap }),
    scanQrCode: (payload) => showQrCode(controls, payload),
    setFreeSpaceBytes: (freeSpaceBytes) => controls.setState({ freeSpaceBytes }),
    setScreenReaderEnabled: (isScreenReaderEnabled) => controls.setState({ isScreenReaderEnabled }),
    async resetApp() {
      await adapters.fileStorage.clear();
      localStorage.clear();
      window.location.replace('/');
    },
  };
}
