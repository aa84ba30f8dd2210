import { useStore } from 'zustand';
import { useServices } from '../../common/ServicesContext';

export function usePostcards(selector) {
  return useStore(useServices().postcards, selector);
}
