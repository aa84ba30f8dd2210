import { useStore } from 'zustand';
import { useServices } from '../../common/ServicesContext';

export function useDownloads(selector) {
  return useStore(useServices().downloads, selector);
}
