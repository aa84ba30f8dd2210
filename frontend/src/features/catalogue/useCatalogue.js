import { useStore } from 'zustand';
import { useServices } from '../../common/ServicesContext';

export function useCatalogue(selector) {
  return useStore(useServices().catalogue, selector);
}
