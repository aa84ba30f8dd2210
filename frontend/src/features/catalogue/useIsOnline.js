import { useStore } from 'zustand';
import { useServices } from '../../common/ServicesContext';

export function useIsOnline() {
  return useStore(useServices().connectivity, (state) => state.networkType !== 'none');
}
