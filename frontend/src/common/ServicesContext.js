import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the object that createServices built, which also holds the adapters. */
export function useServices() {
  return useContext(ServicesContext);
}

export function useAdapters() {
  return useServices().adapters;
}
